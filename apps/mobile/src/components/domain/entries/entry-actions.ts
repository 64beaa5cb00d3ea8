import type { Account } from '@pouch/core/account';
import { ApiError } from '@pouch/core/api/api-error';
import type { EntryChoices } from '@pouch/core/entries/logbook';
import { confirm } from '~/components/patterns/confirm';
import { showErrorToast, showToast } from '~/components/ui/toast';

const NOT_SAVED = 'That could not be saved. Free some space on this phone and try again.';

/** A broken rule speaks for itself. Anything else came from the phone's storage. */
export const saveFailure = (error: unknown) =>
  error instanceof ApiError ? error : new Error(NOT_SAVED);

export const reportSaveFailure = (error: unknown) => showErrorToast(saveFailure(error).message);

const offerUndo = (message: string, undo: () => Promise<void>) =>
  showToast(message, { label: 'Undo', onPress: () => void undo().catch(reportSaveFailure) });

export async function logPouch({ logbook }: Account, choices?: EntryChoices) {
  const { id } = await logbook.add(choices);
  offerUndo('Pouch logged', () => logbook.remove(id));
}

export async function quickLog(account: Account) {
  if (account.logbook.isRepeatTap()) {
    const message = 'You logged a pouch a moment ago.';
    if (!(await confirm({ title: 'Log another?', message, confirmLabel: 'Log another' }))) return;
  }
  await logPouch(account).catch(reportSaveFailure);
}

export const deleteEntry = ({ logbook }: Account, id: string) =>
  logbook
    .remove(id)
    .then(() => offerUndo('Entry deleted', () => logbook.restore(id)), reportSaveFailure);
