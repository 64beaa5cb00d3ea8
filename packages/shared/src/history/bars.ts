import { type Day, eachDay } from '../days';
import { isTracked, type PeriodRecords } from './records';
import {
  excessOver,
  type LimitOn,
  type Pouch,
  sumUsage,
  type Usage,
  usageLookup,
  usageOf,
} from './usage';

export interface UsageBar {
  day: Day;
  /** Set when the bar is one hour of the day. */
  hour: number | null;
  usage: Usage;
  /** Null for an hour: a limit belongs to a whole day. */
  limit: number | null;
  /** How many of its pouches came after the day's limit was used up. */
  over: number;
  tracked: boolean;
}

/** By the hour on the clock, so the hour that a change of clocks repeats holds both. */
export function hourlyUsage(pouches: readonly Pouch[]): Usage[] {
  const hours = Array.from({ length: 24 }, (): Usage[] => []);
  for (const pouch of pouches) hours[pouch.hour]?.push(usageOf(pouch));
  return hours.map(sumUsage);
}

export function barsOf(records: PeriodRecords, limitOn: LimitOn, today: Day): UsageBar[] {
  const { period, firstDay } = records;
  if (period.kind === 'day') {
    const day = period.from;
    const [limit, tracked] = [limitOn(day), isTracked(day, firstDay, today)];
    let soFar = 0;
    return hourlyUsage(records.pouches).map((usage, hour) => {
      soFar += usage.count;
      const over = Math.min(usage.count, excessOver(soFar, limit));
      return { day, hour, usage, limit: null, over, tracked };
    });
  }
  const usageOn = usageLookup(records.totals);
  return eachDay(period).map((day) => {
    const [usage, limit] = [usageOn(day), limitOn(day)];
    const tracked = usage.count > 0 || isTracked(day, firstDay, today);
    return { day, hour: null, usage, limit, over: excessOver(usage.count, limit), tracked };
  });
}
