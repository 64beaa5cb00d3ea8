import { z } from 'zod';
import { personSchema } from '../friends/schemas';

export const REALTIME_PATH = '/realtime';

/** The one message that a client sends. It carries the token, which keeps that out of URLs and logs. */
export const greetingSchema = z.object({ token: z.string() });

export const realtimeMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['ready', 'friends-changed', 'leaderboard-changed']) }),
  z.object({ type: z.literal('friend-request'), from: personSchema }),
]);

export type RealtimeMessage = z.infer<typeof realtimeMessageSchema>;

/** Why the server closed a socket: 4000 plus the HTTP status of the same meaning. */
export const CLOSE_CODES = {
  badMessage: 4400,
  signedOut: 4401,
  premiumRequired: 4402,
  noGreeting: 4408,
  tooManySockets: 4429,
  unavailable: 4503,
} as const;

/** Gives undefined for text that is not JSON of this shape. */
export function parseFrame<Shape>(schema: z.ZodType<Shape>, text: string): Shape | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
