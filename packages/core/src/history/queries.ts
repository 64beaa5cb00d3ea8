import { type Day, monthOf, timeOn, toInstant } from '@pouch/shared/days';
import { shadedRangeOf } from '@pouch/shared/history/calendar';
import type { Period } from '@pouch/shared/history/periods';
import { matchingDayOf, totalsRangeOf } from '@pouch/shared/history/records';
import { trendRangeOf, type TrendSpan, withRunUp } from '@pouch/shared/history/trend';
import type { Account } from '../account';
import { entryQuery } from '../entries/entry-query';

// Each result names what it is of: a screen shows the last one while the next is being read.

export const firstDayQuery = (account: Account) =>
  entryQuery(account, ['first day'], (history) => history.firstDay());

export const periodQuery = (account: Account, period: Period, today: Day, timezone: string) =>
  entryQuery(account, ['period', period, today, timezone], async (history) => {
    const matchingDay = matchingDayOf(period, today);
    const [firstDay, totals, pouches, pouchBefore, matchingDayPouches] = await Promise.all([
      history.firstDay(),
      history.dayTotals(totalsRangeOf(period)),
      history.entriesBetween(period),
      history.lastEntryBefore(toInstant(timeOn(period.from, timezone))),
      matchingDay ? history.entriesBetween({ from: matchingDay, to: matchingDay }) : [],
    ]);
    return { period, firstDay, totals, pouches, pouchBefore, matchingDayPouches };
  });

export const calendarQuery = (account: Account, day: Day) =>
  entryQuery(account, ['calendar', day], async (history) => {
    const [totals, entries] = await Promise.all([
      history.dayTotals(shadedRangeOf(monthOf(day))),
      history.entriesBetween({ from: day, to: day }),
    ]);
    return { day, totals, entries };
  });

/** Reads one row a day and no entries. Null until a tracked day has ended. */
export const trendQuery = (account: Account, span: TrendSpan, today: Day) =>
  entryQuery(account, ['trend', span, today], async (history) => {
    const firstDay = await history.firstDay();
    const range = trendRangeOf(span, firstDay, today);
    if (!range || !firstDay) return null;
    const [totals, hours] = await Promise.all([
      history.dayTotals(withRunUp(range, firstDay)),
      history.hourCounts(range),
    ]);
    return { range, firstDay, totals, hours };
  });
