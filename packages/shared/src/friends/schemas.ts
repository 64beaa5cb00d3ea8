import { z } from 'zod';

/** Counts the requests that a user has sent as well, so that accepting one cannot exceed it. */
export const MAX_FRIENDS = 200;
export const MAX_BLOCKED = 500;
/** The oldest are listed, and the others move up as those are answered. */
export const MAX_LISTED_REQUESTS = 100;

/** All that one user learns of another without being their friend. */
export const personSchema = z
  .object({ handle: z.string(), displayName: z.string() })
  .meta({ id: 'Person' });

export type Person = z.infer<typeof personSchema>;

const friendSchema = personSchema.extend({
  shares: z.boolean(),
  todayCount: z.int().nullable().describe('Null unless they share and have been heard from today.'),
});

export type Friend = z.infer<typeof friendSchema>;

export const circleSchema = z
  .object({
    friends: z.array(friendSchema),
    incoming: z.array(personSchema).describe('Requests that wait for your answer.'),
    sent: z.array(personSchema).describe('Your requests that have not been accepted.'),
    blocked: z.array(personSchema),
  })
  .meta({ id: 'Circle' });

/** Everyone whom a user has to do with. Each write to it answers with the whole. */
export type Circle = z.infer<typeof circleSchema>;

export const searchResultSchema = z.object({ person: personSchema.nullable() });
