import { type Day, daysBetween } from '../days';
import type { LimitChange } from './limit';
import type { Plan } from './schemas';

export interface DayCount {
  day: Day;
  count: number;
}

/** The days over their limit. Counts come in order of day, and a day without one is met. */
export function missedDays(changes: readonly LimitChange[], counts: readonly DayCount[]): Day[] {
  const missed: Day[] = [];
  let limit = Infinity;
  let next = 0;
  for (const { day, count } of counts) {
    for (let change = changes[next]; change && change.from <= day; change = changes[++next]) {
      limit = change.limit;
    }
    if (count > limit) missed.push(day);
  }
  return missed;
}

export interface GoalProgress {
  /** Met days in a row up to and including today, and 0 while today is over its limit. */
  streak: number;
  finishedDays: number;
  /** Of the finished days. */
  metDays: number;
  /** Null until a day has finished. */
  percentMet: number | null;
}

/** The days over their limit up to and including today. Nothing else about them matters. */
export interface Misses {
  count: number;
  last: Day | null;
}

/** Null when the goal has yet to start. */
export function progressAfter(
  plans: readonly Plan[],
  { count, last }: Misses,
  today: Day,
): GoalProgress | null {
  const start = plans[0]?.startDate;
  if (start === undefined || start > today) return null;
  const finishedDays = daysBetween(start, today);
  const metDays = finishedDays - count + (last === today ? 1 : 0);
  return {
    streak: last ? daysBetween(last, today) : finishedDays + 1,
    finishedDays,
    metDays,
    // Rounded down, so that 100% means every day.
    percentMet: finishedDays > 0 ? Math.floor((metDays * 100) / finishedDays) : null,
  };
}
