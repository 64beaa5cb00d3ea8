import { addDays, type Day, type DayRange, daysBetween } from '../days';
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

export const runningGoal = (goals: readonly Goal[]) =>
  goals.find(({ endedOn }) => endedOn === null);

/** A limit, and the first day that it holds. */
export interface LimitChange {
  from: Day;
  limit: number;
}

/** Each day on which the limit changes, in order. Years of days need only these few dates. */
export function limitChanges(plans: readonly Plan[]): LimitChange[] {
  const changes: LimitChange[] = [];
  plans.forEach((plan, index) => {
    const supersededOn = plans[index + 1]?.startDate;
    let from = plan.startDate;
    while (supersededOn === undefined || from < supersededOn) {
      const limit = planLimitOn(plan, from);
      if (limit !== changes.at(-1)?.limit) changes.push({ from, limit });
      if (limit === 0 || !plan.stepDown || !plan.stepEveryDays) break;
      from = addDays(from, plan.stepEveryDays);
    }
  });
  return changes;
}

/** The day from which the limit stays at 0, if the plans get there. */
export function zeroDate(plans: readonly Plan[]): Day | undefined {
  const last = limitChanges(plans).at(-1);
  return last?.limit === 0 ? last.from : undefined;
}

/** An edit applies from its own start date, and drops what was scheduled but has not begun. */
export const editPlans = (plans: readonly Plan[], edit: Plan, today: Day): Plan[] => [
  ...plans.filter(({ startDate }) => startDate < edit.startDate && startDate <= today),
  edit,
];

export const nextLimitChange = (plans: readonly Plan[], today: Day) =>
  limitChanges(plans).find(({ from }) => from > today);

export type LimitSpan = DayRange & { limit: number };

/** The runs of days that share a limit, from the start up to today. */
export const limitSpans = (plans: readonly Plan[], today: Day): LimitSpan[] =>
  limitChanges(plans)
    .filter(({ from }) => from <= today)
    .map((change, index, all) => {
      const next = all[index + 1];
      return { ...change, to: next ? addDays(next.from, -1) : today };
    });
