import { type Day, type DayRange, eachDay } from '../days';
import { limitChanges } from './limit';
import { type DayCount, missedDays } from './progress';
import type { MilestoneKind, Plan } from './schemas';

/** The milestones that take a number of finished, met days in a row. */
export const STREAK_MILESTONES = [
  { kind: 'first_day_met', days: 1 },
  { kind: 'streak_3', days: 3 },
  { kind: 'streak_7', days: 7 },
  { kind: 'streak_30', days: 30 },
] as const;

export const MILESTONE_TITLES: Record<MilestoneKind, string> = {
  first_day_met: 'First day within your limit',
  streak_3: '3 days in a row',
  streak_7: '7 days in a row',
  streak_30: '30 days in a row',
  target_lowered: 'Limit lowered',
};

/** The first day, past or to come, whose limit is below that of the day before. */
export function firstLowering(plans: readonly Plan[]): Day | undefined {
  return limitChanges(plans).find(({ limit }, index, all) => limit < (all[index - 1]?.limit ?? 0))
    ?.from;
}

/** What these finished days of a goal earn: each milestone with its day, and being achieved. */
export function reviewDays(plans: readonly Plan[], counts: readonly DayCount[], range: DayRange) {
  const changes = limitChanges(plans);
  const missed = new Set(missedDays(changes, counts));
  const limitFrom = new Map(changes.map(({ from, limit }) => [from, limit]));
  const reached = new Map<MilestoneKind, Day>();
  let limit = changes.filter(({ from }) => from < range.from).at(-1)?.limit;
  let achieved = false;
  let streak = 0;
  for (const day of eachDay(range)) {
    limit = limitFrom.get(day) ?? limit;
    streak = limit === undefined || missed.has(day) ? 0 : streak + 1;
    if (streak > 0 && limit === 0) achieved = true;
    for (const { kind, days } of STREAK_MILESTONES) {
      if (streak === days && !reached.has(kind)) reached.set(kind, day);
    }
  }
  return { reached, achieved };
}
