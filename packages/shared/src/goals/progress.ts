import { type Day, daysBetween } from '../days';
import { type LimitChange, limitChanges } from './limit';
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

/** Takes the counts from the goal's start to today. Null when the goal has yet to start. */
export function goalProgress(
  plans: readonly Plan[],
  counts: readonly DayCount[],
  today: Day,
): GoalProgress | null {
  const start = plans[0]?.startDate;
  if (start === undefined || start > today) return null;
  const missed = missedDays(limitChanges(plans), counts).filter((day) => day <= today);
  const lastMissed = missed.at(-1);
  const finishedDays = daysBetween(start, today);
  const metDays = finishedDays - missed.length + (lastMissed === today ? 1 : 0);
  return {
    streak: lastMissed ? daysBetween(lastMissed, today) : finishedDays + 1,
    finishedDays,
    metDays,
    // Rounded down, so that 100% means every day.
    percentMet: finishedDays > 0 ? Math.floor((metDays * 100) / finishedDays) : null,
  };
}
