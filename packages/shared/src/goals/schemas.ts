import { z } from 'zod';
import { daySchema } from '../days';
import { wholeNumber } from '../typed-number';

export const GOAL_STATUSES = ['active', 'achieved', 'ended'] as const;

export const MILESTONE_KINDS = [
  'first_day_met',
  'streak_3',
  'streak_7',
  'streak_30',
  'target_lowered',
] as const;

export type MilestoneKind = (typeof MILESTONE_KINDS)[number];

const planSchema = z.object({
  startDate: z.string(),
  target: z.int(),
  stepDown: z.int().nullable(),
  stepEveryDays: z.int().nullable(),
});

/** The limit from a start date on. Editing a goal adds a plan, so earlier days keep theirs. */
export type Plan = z.infer<typeof planSchema>;

export const goalSchema = z
  .object({
    id: z.string(),
    type: z.literal('daily_limit'),
    status: z.enum(GOAL_STATUSES),
    plans: z.array(planSchema).describe('In order of start date.'),
    endedOn: z.string().nullable().describe('The first day without this goal.'),
    milestones: z.array(z.object({ kind: z.enum(MILESTONE_KINDS), reachedAt: z.string() })),
  })
  .meta({ id: 'Goal' });

export type Goal = z.infer<typeof goalSchema>;

export const targetSchema = wholeNumber('The daily limit', 0, 100);
export const stepDownSchema = wholeNumber('The step', 1, 100);
export const stepEveryDaysSchema = wholeNumber('Days between steps', 1, 365);

export const planWriteSchema = z
  .object({
    target: targetSchema,
    startDate: daySchema,
    stepDown: stepDownSchema.nullable().default(null),
    stepEveryDays: stepEveryDaysSchema.nullable().default(null),
  })
  .refine((plan) => (plan.stepDown === null) === (plan.stepEveryDays === null), {
    path: ['stepEveryDays'],
    error: 'A step-down plan needs both the step and the days between steps.',
  });
