import { z } from 'zod';

export const DAYS_NEEDED = 7;
export const DAILY_REFRESHES = 3;
export const REFRESH_LIMIT_MESSAGE = `You have used today's ${DAILY_REFRESHES} refreshes. You can refresh again tomorrow.`;

export const INSIGHT_KINDS = ['trend', 'peak_time', 'suggestion', 'milestone'] as const;

const insightSchema = z
  .object({
    id: z.string(),
    kind: z.enum(INSIGHT_KINDS),
    title: z.string(),
    text: z.string().describe('Times of day, here and in the title, are written as 13:00.'),
    periodStart: z.string().describe('The first day that its figures cover.'),
    createdAt: z.string(),
    disclaimer: z.string(),
  })
  .meta({ id: 'Insight' });

export type Insight = z.infer<typeof insightSchema>;

/** An insight before it is stored. */
export type Finding = Pick<Insight, 'kind' | 'title' | 'text' | 'periodStart'>;

export const coachSchema = z
  .object({
    daysMissing: z.int().describe('How many more days need an entry before there are insights.'),
    insights: z.array(insightSchema),
    day: z.string().describe("The user's day, to which `refreshesLeft` applies."),
    refreshesLeft: z.int(),
  })
  .meta({ id: 'Coach' });

export type Coach = z.infer<typeof coachSchema>;
