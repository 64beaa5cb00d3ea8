import { z } from 'zod';

export const profileSchema = z
  .object({
    handle: z.string(),
    displayName: z.string(),
    currency: z.string(),
    timezone: z.string(),
    timezonePinned: z.boolean().describe('When false, the zone follows the phone.'),
    shareWithFriends: z.boolean(),
    showOnLeaderboard: z.boolean(),
    defaultProductId: z.string().nullable(),
  })
  .meta({ id: 'Profile' });

export type Profile = z.infer<typeof profileSchema>;
