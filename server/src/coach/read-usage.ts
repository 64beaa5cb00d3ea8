import { DAYS_NEEDED } from '@pouch/shared/coach/schemas';
import { LONG_WINDOW_DAYS, type Usage, WINDOW_DAYS, windowStart } from '@pouch/shared/coach/usage';
import { addDays, type Day, eachDay } from '@pouch/shared/days';
import { and, count, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { loggedBetween } from '../entries/queries';
import { logEntries } from '../entries/tables';

/** The user's earliest days with an entry, as many as the coach needs. */
export async function readFirstDays({ db }: Context, userId: string): Promise<Day[]> {
  const rows = await db
    .selectDistinct({ day: logEntries.day })
    .from(logEntries)
    .where(and(eq(logEntries.userId, userId), isNull(logEntries.deletedAt)))
    .orderBy(logEntries.day)
    .limit(DAYS_NEEDED);
  return rows.map(({ day }) => day);
}

export async function readUsage(
  { db }: Context,
  userId: string,
  firstDay: Day,
  today: Day,
): Promise<Usage> {
  const from = windowStart(firstDay, today, LONG_WINDOW_DAYS);
  const recentFrom = windowStart(firstDay, today, WINDOW_DAYS);
  const [totals, hours] = await Promise.all([
    db
      .select({
        day: logEntries.day,
        count: count(),
        measured: count(logEntries.strengthMg),
        nicotineMg: sql`coalesce(sum(${logEntries.strengthMg}), 0)`.mapWith(Number),
      })
      .from(logEntries)
      .where(loggedBetween(userId, { from, to: today }))
      .groupBy(logEntries.day),
    db
      .select({ hour: logEntries.hour, count: count() })
      .from(logEntries)
      .where(loggedBetween(userId, { from: recentFrom, to: today }))
      .groupBy(logEntries.hour),
  ]);
  const byDay = new Map(totals.map((total) => [total.day, total]));
  const days = eachDay({ from, to: addDays(today, -1) }).map(
    (day) => byDay.get(day) ?? { day, count: 0, measured: 0, nicotineMg: 0 },
  );
  return { today, days: days.slice(-WINDOW_DAYS), earlier: days.slice(0, -WINDOW_DAYS), hours };
}
