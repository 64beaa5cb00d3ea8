import {
  addDays,
  addMonths,
  type Day,
  type DayRange,
  daysBetween,
  HOUR_MS,
  monthOf,
  timeOn,
  weekEnding,
} from '../days';

export type PeriodKind = 'day' | 'week' | 'month';

export interface Period extends DayRange {
  kind: PeriodKind;
}

export const includesDay = ({ from, to }: DayRange, day: Day) => from <= day && day <= to;

/** Weeks are counted back from today, so that the current one ends today. */
export function periodAround(kind: PeriodKind, day: Day, today: Day): Period {
  if (kind === 'day') return { kind, from: day, to: day };
  if (kind === 'month') return { kind, ...monthOf(day) };
  const weeksBack = Math.floor(daysBetween(day, today) / 7);
  return { kind, ...weekEnding(addDays(today, -7 * weeksBack)) };
}

export const periodBefore = ({ kind, from }: Period): Period =>
  periodAround(kind, addDays(from, -1), addDays(from, -1));

/** The periods that paging can reach from this one: back to the first entry, on to today. */
export function neighboursOf(period: Period, firstDay: Day | null, today: Day) {
  return {
    previous: firstDay !== null && firstDay < period.from ? periodBefore(period) : undefined,
    next: period.to < today ? periodAround(period.kind, addDays(period.to, 1), today) : undefined,
  };
}

/** 24, but for the days on which the clocks change. */
export const hoursIn = (day: Day, timezone: string) =>
  (timeOn(addDays(day, 1), timezone) - timeOn(day, timezone)) / HOUR_MS;

/** The first day of each month that the range touches. */
export function eachMonth({ from, to }: DayRange): Day[] {
  const months: Day[] = [];
  for (let day = monthOf(from).from; day <= to; day = addMonths(day, 1)) months.push(day);
  return months;
}
