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
  const latest = goal?.plans.at(-1);
  const startDate = latest && latest.startDate > today ? latest.startDate : today;
  return {
    target: String((goal && limitOn([goal], startDate)) ?? ''),
    startDate,
    stepping: Boolean(latest?.stepDown),
    stepDown: String(latest?.stepDown ?? 1),
    stepEveryDays: String(latest?.stepEveryDays ?? 7),
  };
}
