import { type Day, daysBetween } from '../days';
import type { Goal, Plan } from './schemas';

export function planLimitOn({ startDate, target, stepDown, stepEveryDays }: Plan, day: Day) {
  if (!stepDown || !stepEveryDays) return target;
  return Math.max(0, target - stepDown * Math.floor(daysBetween(startDate, day) / stepEveryDays));
}

/** The day's limit, or null without one. Goals come oldest first, and the newest that applies wins. */
export function limitOn(goals: readonly Pick<Goal, 'plans' | 'endedOn'>[], day: Day) {
  let applying: Plan | undefined;
  for (const { plans, endedOn } of goals) {
    if (endedOn !== null && day >= endedOn) continue;
    for (const plan of plans) if (plan.startDate <= day) applying = plan;
  }
  return applying ? planLimitOn(applying, day) : null;
}
