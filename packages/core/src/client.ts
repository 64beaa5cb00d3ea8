import { meSchema } from '@pouch/shared/me';
import { createStore } from 'zustand/vanilla';
import type { Account, AccountService } from './account';
import { answer, createApi, requireSecureAddress } from './api/api';
import { createQueryClient } from './api/query-cache';
import type { Device, Sqlite } from './device';
import { type OpenAccount, openAccount } from './session/open-account';
import {
  keepOnlyUnsynced,
  readOpenAccount,
  saveMe,
  suspendAccounts,
  wipeAccount,
} from './storage/account-records';
import { type Database, prepareDatabase } from './storage/database';
import { createTurns } from './storage/turns';

export const TOKEN_KEY = 'session-token';

/** `refused`: the server no longer accepts the token. */
type Ending = 'signed-out' | 'refused' | 'deleted';

export type Session =
  | { status: 'starting' }
  | { status: 'unavailable'; error: unknown }
  | { status: 'signed-out'; reason: Ending | null }
  | { status: 'signed-in'; account: Account };

const CLEAR_STORED: Record<Ending, (database: Database, key: number) => Promise<unknown>> = {
  'signed-out': keepOnlyUnsynced,
  refused: suspendAccounts,
  deleted: wipeAccount,
};

/** The app without its screens: who is signed in, and what each way of leaving removes. */
export function createClient(device: Device, services: AccountService[] = []) {
  const session = createStore<Session>(() => ({ status: 'starting' }));
  const queries = createQueryClient();
  const takeTurn = createTurns();
  let sqlite: Sqlite | undefined;
  let database: Database | undefined;
  let current: OpenAccount | undefined;

  // Opened once, even if preparing it fails: on Android a second handle shares the first one's
  // connection, which closes when either is collected.
  const stored = async () =>
    (database ??= await prepareDatabase((sqlite ??= await device.openDatabase())));

  /** The one place that clears the phone. A feature that keeps something joins as a service. */
  async function becomeSignedOut(reason: Ending | null) {
    device.cache.clear();
    // One failure must not keep the others from clearing, and the next launch tries again.
    await Promise.allSettled([
      device.secrets.remove(TOKEN_KEY),
      ...services.map(async (service) => service.clear?.()),
    ]);
    session.setState({ status: 'signed-out', reason }, true);
  }

  async function resume() {
    const record = await readOpenAccount(await stored());
    // A keychain outlives an uninstall, so a token counts only beside its account's record.
    if (!record) return becomeSignedOut(null);
    const token = (await device.secrets.get(TOKEN_KEY)) ?? '';
    const opened: OpenAccount = await openAccount({
      device,
      database: await stored(),
      queries,
      services,
      record,
      token,
      onRefused({ code }) {
        // If the phone cannot be cleared now, the next refusal comes here again.
        end(opened, code === 'account_deleted' ? 'deleted' : 'refused').catch(() => undefined);
      },
    });
    // A restored backup has no token. Its account still opens, to take in the widget's taps.
    if (!token) return leave(opened, 'refused').finally(opened.close);
    current = opened;
    session.setState({ status: 'signed-in', account: opened.account }, true);
    void opened.account.refresh();
  }

  async function leave(opened: OpenAccount, ending: Ending) {
    if (ending !== 'deleted') await opened.collect();
    opened.close();
    current = undefined;
    try {
      await CLEAR_STORED[ending](await stored(), opened.key);
    } catch (error) {
      session.setState({ status: 'unavailable', error }, true);
      throw error;
    }
    await becomeSignedOut(ending);
  }

  const end = (opened: OpenAccount | undefined, ending: Ending) =>
    takeTurn(async () => {
      if (opened && opened === current) await leave(opened, ending);
    });

  return {
    device,
    session,
    queries,
    /** For calls that need no session. */
    api: createApi(device),

    /** Opens the stored account, if any. Safe to call again, which retries after `unavailable`. */
    start: () =>
      takeTurn(async () => {
        const { status } = session.getState();
        try {
          requireSecureAddress(device.serverUrl);
          if (status === 'starting' || status === 'unavailable') await resume();
        } catch (error) {
          session.setState({ status: 'unavailable', error }, true);
        }
        return current?.account;
      }),

    /** Opens the token's account. */
    signIn: (token: string) =>
      takeTurn(async () => {
        if (current) throw new Error('Sign out first.');
        const me = await answer(createApi(device, { token }).GET('/me'), meSchema);
        // In this order, no crash leaves one account's record beside another's token.
        await suspendAccounts(await stored());
        await device.secrets.set(TOKEN_KEY, token);
        await saveMe(await stored(), me);
        await resume();
      }),

    /** Clears the phone but for unsynced entries. The account's `api` can still end the session. */
    signOut: () => end(current, 'signed-out'),

    /** Wipes the phone, once the server has confirmed the deletion. */
    forgetDeletedAccount: () => end(current, 'deleted'),

    /** Stops all work and keeps everything, as when the process ends. */
    stop() {
      current?.close();
      current = undefined;
    },
  };
}

export type Client = ReturnType<typeof createClient>;
