import type { Day, DayRange } from '@pouch/shared/days';
import {
  type Changes,
  CHANGES_PAGE_ENTRIES,
  MAX_PAGE_ENTRIES,
} from '@pouch/shared/entries/schemas';
import { and, between, eq, gt, gte, isNull, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { accountDeleted } from '../http/refusal';
import { entryOfRow } from './stored-entry';
import { logEntries, syncEpoch } from './tables';

/** The filter for a user's entries, without tombstones, on these local days. */
export const loggedBetween = (userId: string, { from, to }: DayRange) =>
  and(
    eq(logEntries.userId, userId),
    between(logEntries.day, from, to),
    isNull(logEntries.deletedAt),
  );

export async function readEntryPage(
  { db }: Context,
  userId: string,
  range: DayRange,
  after?: readonly [day: Day, loggedAt: string, id: string],
) {
  const { day, loggedAt, id } = logEntries;
  const rows = await db
    .select()
    .from(logEntries)
    .where(
      and(
        loggedBetween(userId, range),
        after && gte(day, after[0]),
        after && sql`(${day}, ${loggedAt}, ${id}) > (${after[0]}, ${after[1]}, ${after[2]})`,
      ),
    )
    .orderBy(day, loggedAt, id)
    .limit(MAX_PAGE_ENTRIES + 1);
  const entries = rows.slice(0, MAX_PAGE_ENTRIES).map(entryOfRow);
  const last = rows.length > entries.length ? entries.at(-1) : undefined;
  return { entries, next: last && [last.day, last.loggedAt, last.id].join('_') };
}

export async function readChanges(
  { db, now, events }: Context,
  userId: string,
  cursor?: readonly [epoch: string, changeNumber: number],
): Promise<Changes> {
  const [head] = await db
    .select({ epoch: syncEpoch.epoch, counter: users.changeCounter })
    .from(users)
    .crossJoin(syncEpoch)
    .where(eq(users.id, userId));
  if (!head) throw accountDeleted();
  const isRestored = cursor !== undefined && cursor[0] !== head.epoch;
  const since = cursor && !isRestored ? cursor[1] : 0;
  const rows = await db
    .select()
    .from(logEntries)
    .where(and(eq(logEntries.userId, userId), gt(logEntries.changeNumber, since)))
    .orderBy(logEntries.changeNumber)
    .limit(CHANGES_PAGE_ENTRIES + 1);
  const page = rows.slice(0, CHANGES_PAGE_ENTRIES);
  const hasMore = rows.length > page.length;
  const reached = page.at(-1)?.changeNumber ?? since;
  // A phone pulls after it has sent everything, so the last page completes a sync.
  if (!hasMore && !isRestored) {
    await db
      .update(users)
      .set({ lastSyncedAt: new Date(now()) })
      .where(eq(users.id, userId));
    events.emit('progress-changed', userId);
  }
  return {
    entries: page.map(entryOfRow),
    cursor: `${head.epoch}_${reached}`,
    hasMore,
    epoch: head.epoch,
    progress: hasMore ? Math.min(1, reached / head.counter) : 1,
  };
}
