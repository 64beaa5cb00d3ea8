import { type Day, DAY_MS, type DayRange, eachDay, MINUTE_MS, wallClockAt, zoneOf } from '../days';
import { periodBefore } from './periods';
import { isTracked, matchingDayOf, type PeriodRecords, type Present } from './records';
import { amountOf, type Measure, sumUsage, usageLookup, usageOf } from './usage';

export interface Change {
  /** -0.25 is a quarter less. Null for a rise from nothing, which has no percentage. */
  ratio: number | null;
  /** The period is still running, and was compared with the same part of the one before. */
  partial: boolean;
  /** The two parts differ in length, so their amounts per day were compared. */
  perDay: boolean;
}

export function ratioOfChange(before: number, after: number): number | null {
  if (before > 0) return after / before - 1;
  return after === 0 ? 0 : null;
}

/** How much of the day a wall clock shows as gone, to the end of the current minute. */
function shareOfDay(time: number, timezone: string): number {
  const minutes = Math.floor(wallClockAt(time, timezone).getTime() / MINUTE_MS);
  return ((minutes % 1440) + 1) * (MINUTE_MS / DAY_MS);
}

/** Null when nothing was tracked in the matching part of the period before. */
export function changeOf(
  { period, firstDay, totals, matchingDayPouches }: PeriodRecords,
  measure: Measure,
  { now, today, timezone }: Present,
): Change | null {
  const usageOn = usageLookup(totals);
  const trackedIn = (range: DayRange) =>
    eachDay(range).filter((day) => isTracked(day, firstDay, today));
  const elapsed = shareOfDay(now, timezone);
  const lengthOf = (days: Day[], partDay: Day | null) =>
    days.reduce((length, day) => length + (day === partDay ? elapsed : 1), 0);

  const matchingDay = matchingDayOf(period, today);
  const previous = periodBefore(period);
  const daysBefore = trackedIn({ from: previous.from, to: matchingDay ?? previous.to });
  if (daysBefore.length === 0) return null;
  const days = trackedIn(period);

  const untilNow = matchingDayPouches.filter(
    (pouch) => shareOfDay(Date.parse(pouch.loggedAt), zoneOf(pouch)) <= elapsed,
  );
  const wholeDays = daysBefore.filter((day) => day !== matchingDay);
  const before = amountOf(sumUsage([...wholeDays.map(usageOn), ...untilNow.map(usageOf)]), measure);
  const after = amountOf(sumUsage(days.map(usageOn)), measure);

  const scale = lengthOf(days, today) / lengthOf(daysBefore, matchingDay);
  // The morning of a first day says nothing about a rate per day.
  if (scale !== 1 && wholeDays.length === 0) return null;
  return {
    ratio: ratioOfChange(before * scale, after),
    partial: matchingDay !== null,
    perDay: scale !== 1,
  };
}
