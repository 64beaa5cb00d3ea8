import { addDays, type Day, type DayRange, daysBetween } from '../days';
import { includesDay, type Period, periodBefore } from './periods';
import type { DayUsage, Pouch } from './usage';

/** All that the figures of one period need. Its size does not depend on the length of the history. */
export interface PeriodRecords {
  period: Period;
  firstDay: Day | null;
  /** Of the days that `totalsRangeOf` names. */
  totals: DayUsage[];
  /** The period's own, oldest first. */
  pouches: Pouch[];
  /** The last one before the period. */
  pouchBefore: Pouch | null;
  /** Of the day that `matchingDayOf` names. */
  matchingDayPouches: Pouch[];
}

export interface Present {
  now: number;
  today: Day;
  timezone: string;
}

/** One day has no average of its own, so it is shown beside that of the 7 days before. */
export const averagedRangeOf = ({ kind, from, to }: Period): DayRange =>
  kind === 'day' ? { from: addDays(from, -7), to: addDays(from, -1) } : { from, to };

export const totalsRangeOf = (period: Period): DayRange => ({
  from: period.kind === 'day' ? averagedRangeOf(period).from : periodBefore(period).from,
  to: period.to,
});

/** The day that is as far into the period before as today is into this one, if there is one. */
export function matchingDayOf(period: Period, today: Day): Day | null {
  if (!includesDay(period, today)) return null;
  const day = addDays(periodBefore(period).from, daysBetween(period.from, today));
  return day < period.from ? day : null;
}

/** From the first entry to today. A day outside it is unknown, which is not the same as 0. */
export const isTracked = (day: Day, firstDay: Day | null, today: Day) =>
  firstDay !== null && firstDay <= day && day <= today;
