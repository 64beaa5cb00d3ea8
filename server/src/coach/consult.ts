import { findInsights } from '@pouch/shared/coach/insights';
import {
  type Coach,
  DAILY_REFRESHES,
  DAYS_NEEDED,
  REFRESH_LIMIT_MESSAGE,
} from '@pouch/shared/coach/schemas';
import { addDays, localDay } from '@pouch/shared/days';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { readGoals } from '../goals/queries';
import { Refusal } from '../http/refusal';
import type { Caller } from '../sessions/sessions';
import { readFirstDays, readUsage } from './read-usage';
import { readInsights, readLastRun, replaceInsights } from './store';

/** The day of the last sync. Entries of later days may wait on a phone, and would read as a fall. */
async function readSyncedDay({ db, now }: Context, { id, timezone }: Caller) {
  const [user] = await db.select({ at: users.lastSyncedAt }).from(users).where(eq(users.id, id));
  const syncedDay = localDay(user?.at?.getTime() ?? now(), timezone);
  // Before any sync no milestone has been awarded, so the first one must outdate these insights.
  return { syncedDay, madeFor: user?.at ? syncedDay : addDays(syncedDay, -1) };
}

/** Insights are made anew on each day's first read, which is free, and on a refresh, which is counted. */
export async function consultCoach(
  context: Context,
  caller: Caller,
  { isRefresh }: { isRefresh: boolean },
): Promise<Coach> {
  const userId = caller.id;
  const today = localDay(context.now(), caller.timezone);
  const [firstDays, { syncedDay, madeFor }, lastRun] = await Promise.all([
    readFirstDays(context, userId),
    readSyncedDay(context, caller),
    readLastRun(context, userId),
  ]);
  const [firstDay = today] = firstDays;
  const daysMissing = DAYS_NEEDED - firstDays.length;
  const isOutOfDate = !lastRun || lastRun.madeFor < madeFor;

  if (daysMissing === 0 && (isRefresh || isOutOfDate)) {
    const [usage, goals] = await Promise.all([
      readUsage(context, userId, firstDay, syncedDay),
      readGoals(context, userId),
    ]);
    const run = { userId, today, madeFor, isRefresh };
    const replaced = await replaceInsights(context, run, findInsights(usage, goals));
    if (isRefresh && !replaced) {
      throw new Refusal(429, { code: 'refresh_limit', message: REFRESH_LIMIT_MESSAGE });
    }
  }

  const counted = isRefresh ? await readLastRun(context, userId) : lastRun;
  const used = counted && counted.refreshDay >= today ? counted.refreshes : 0;
  return {
    daysMissing,
    insights: daysMissing === 0 ? await readInsights(context, userId) : [],
    day: today,
    refreshesLeft: DAILY_REFRESHES - used,
  };
}
