import { z } from 'zod';
import { personSchema } from '../friends/schemas';

const figuresSchema = z.object({
  count: z.int().describe('Pouches on the days that count.'),
  hasGoal: z.boolean(),
  percentUnder: z
    .int()
    .nullable()
    .describe('Negative when over the limit. Null without a goal, or when over a limit of 0.'),
});

const rowSchema = personSchema
  .extend({
    isYou: z.boolean(),
    rank: z.int().nullable().describe('Null for someone who has not synced in the period.'),
    figures: figuresSchema.nullable().describe('Null without a rank, or unless they share.'),
  })
  .meta({ id: 'LeaderboardRow' });

export type LeaderboardRow = z.infer<typeof rowSchema>;

export const leaderboardsSchema = z
  .object({ daily: z.array(rowSchema), weekly: z.array(rowSchema) })
  .meta({ id: 'Leaderboards' });

export type Leaderboards = z.infer<typeof leaderboardsSchema>;
export type LeaderboardPeriod = keyof Leaderboards;
