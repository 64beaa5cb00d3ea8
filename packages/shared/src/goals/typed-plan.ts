import { z } from 'zod';
import { type Day, daySchema } from '../days';
import { typed } from '../typed-number';
import { limitOn } from './limit';
import { type Goal, type Plan, stepDownSchema, stepEveryDaysSchema, targetSchema } from './schemas';
import { canStartOn, START_DATE_OUT_OF_RANGE } from './start-date';

export interface TypedPlan {
  target: string;
  startDate: Day;
  stepping: boolean;
  stepDown: string;
  stepEveryDays: string;
}

export function typedPlanSchema(today: Day): z.ZodType<Plan> {
  const level = z.object({
    target: typed(targetSchema),
    startDate: daySchema.refine((day) => canStartOn(day, today), START_DATE_OUT_OF_RANGE.message),
    stepping: z.literal(false),
  });
  const stepped = level.extend({
    stepping: z.literal(true),
    stepDown: typed(stepDownSchema),
    stepEveryDays: typed(stepEveryDaysSchema),
  });
  return z
    .discriminatedUnion('stepping', [level, stepped])
    .transform(({ stepping, ...plan }) => ({ stepDown: null, stepEveryDays: null, ...plan }));
}

/** An edit is offered from today at today's limit, or as it stands if it has yet to start. */
export function offeredPlan(goal: Goal | undefined, today: Day): TypedPlan {
  const begun = goal?.plans.filter(({ startDate }) => startDate <= today).at(-1);
  const plan = begun ?? goal?.plans[0];
  const startDate = plan && !begun ? plan.startDate : today;
  return {
    target: String((goal && limitOn([goal], startDate)) ?? ''),
    startDate,
    stepping: Boolean(plan?.stepDown),
    stepDown: String(plan?.stepDown ?? 1),
    stepEveryDays: String(plan?.stepEveryDays ?? 7),
  };
}
