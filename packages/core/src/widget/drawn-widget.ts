import type { Day } from '@pouch/shared/days';
import { z } from 'zod';
import type { Account, AccountService } from '../account';
import type { Client } from '../client';
import { newEntryId } from '../entries/entry-id';
import { followWidgetState, readWidgetState } from './widget-state';

const clickSchema = z.object({ userId: z.string(), entryId: z.string() });

export interface WidgetFace {
  day: Day;
  count: number;
  /**
   * What a tap hands back. Android repeats a tap whose process was killed, so the entry's id is
   * chosen when the button is drawn and the repeat finds its entry already there.
   */
  click: z.infer<typeof clickSchema>;
}

/** Draws every placed widget, each with a face of its own. Null is the signed-out face. */
type DrawAll = (nextFace: () => WidgetFace | null) => Promise<void>;

async function facesOf(account: Account): Promise<() => WidgetFace> {
  const { userId, day, count } = await readWidgetState(account);
  return () => ({ day, count, click: { userId, entryId: newEntryId(account.device.randomBytes) } });
}

/** The app's side of the Android widget, which is a picture that the app draws. */
export const drawnWidget = (drawAll: DrawAll): AccountService => ({
  open: (account) => ({
    stop: followWidgetState(account, async () => drawAll(await facesOf(account))),
  }),
  clear: () => drawAll(() => null),
});

/** Answers a tap, which carries `click`, or the system's request for a fresh picture. */
export async function answerWidget(
  client: Client,
  click: unknown,
  draw: (face: WidgetFace | null) => void,
) {
  const account = await client.start();
  if (!account) return draw(null);
  const tapped = clickSchema.safeParse(click).data;
  if (tapped?.userId === account.id) {
    const { at, timezone, frozen } = await readWidgetState(account);
    await account.logbook.takeIn([{ id: tapped.entryId, at, timezone, ...frozen }]);
  }
  draw((await facesOf(account))());
  // Android keeps the process alive until this returns.
  if (tapped) await account.sync.run();
}
