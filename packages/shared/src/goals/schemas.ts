import { z } from 'zod';

export const GOAL_STATUSES = ['active', 'achieved', 'ended'] as const;

export const MILESTONE_KINDS = [
  'first_day_met',
  'streak_3',
  'streak_7',
  'streak_30',
  'target_lowered',
] as const;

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
