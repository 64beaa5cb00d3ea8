import { addDays, type Day, type DayRange, eachDay, weekdayOf } from '../days';
import { type DayUsage, excessOver, type LimitOn, usageLookup } from './usage';

/** Level 0 is for none, and these are the levels above it. */
export const SHADE_LEVELS = 5;

/** How many pouches each shade spans. The top 5% are left out, so one wild day dims no others. */
export function shadeStepOf(counts: readonly number[]): number {
  const sorted = counts.filter((count) => count > 0).sort((a, b) => a - b);
  const usualPeak = sorted[Math.floor((sorted.length - 1) * 0.95)] ?? 1;
  return Math.ceil(usualPeak / SHADE_LEVELS);
}

export const shadeOf = (count: number, step: number) =>
  Math.min(SHADE_LEVELS, Math.ceil(count / step));

/** A month is shaded against the two before it as well, so that cutting down looks darker. */
export const shadedRangeOf = ({ from, to }: DayRange): DayRange => ({
  from: addDays(from, -60),
  to,
});

export interface CalendarDay {
  day: Day;
  row: number;
  column: number;
  count: number;
  shade: number;
  over: number;
}

/** `firstWeekday` is 0 for Sunday. `totals` cover `shadedRangeOf(month)`. */
export function calendarOf(
  month: DayRange,
  totals: readonly DayUsage[],
  limitOn: LimitOn,
  firstWeekday: number,
) {
  const usageOn = usageLookup(totals);
  const step = shadeStepOf(totals.map(({ count }) => count));
  const blanks = (weekdayOf(month.from) - firstWeekday + 7) % 7;
  const days = eachDay(month).map((day, index): CalendarDay => {
    const { count } = usageOn(day);
    return {
      day,
      row: Math.floor((blanks + index) / 7),
      column: (blanks + index) % 7,
      count,
      shade: shadeOf(count, step),
      over: excessOver(count, limitOn(day)),
    };
  });
  return { days, step, rows: Math.ceil((blanks + days.length) / 7) };
}

/** One sample day for each weekday, in the order that the locale lists them. */
export function weekdaysFrom(firstWeekday: number): Day[] {
  const first = addDays('2023-01-01', firstWeekday);
  return eachDay({ from: first, to: addDays(first, 6) });
}
