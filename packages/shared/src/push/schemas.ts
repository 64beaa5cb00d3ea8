import { z } from 'zod';

const MAX_TOKEN_LENGTH = 1024;

export const PUSH_PLATFORMS = ['ios', 'android', 'web'] as const;

export const pushTokenSchema = z.object({
  token: z
    .string('The push token must be text.')
    .max(MAX_TOKEN_LENGTH, `A push token can have at most ${MAX_TOKEN_LENGTH} characters.`)
    .regex(/^[!-~]+$/, 'A push token is printable ASCII without spaces.'),
  platform: z.enum(PUSH_PLATFORMS, 'The platform must be ios, android or web.'),
});

export type PushToken = z.infer<typeof pushTokenSchema>;
