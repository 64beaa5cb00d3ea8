import { z } from 'zod';
import { timezoneSchema } from '../days';
import { currencySchema } from '../money';
import { idSchema, lineOfText } from '../text';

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

const HANDLE_LENGTH = 'A handle has 3 to 20 characters.';

export const HANDLE_TAKEN = {
  code: 'handle_taken',
  message: 'That handle is taken. Try another.',
  field: 'handle',
};

/** ` @Ann_1` is `ann_1`. */
export const tidyHandle = (text: string) => text.trim().replace(/^@/, '').toLowerCase();

export const handleSchema = z
  .string('Choose a handle.')
  .overwrite(tidyHandle)
  .regex(/^[a-z0-9_]*$/, 'A handle can have only the letters a to z, digits and _.')
  .min(3, HANDLE_LENGTH)
  .max(20, HANDLE_LENGTH);

export const identitySchema = z.object({
  displayName: lineOfText('Your name', 40).regex(/[^\s\p{Cf}]/u, 'Enter your name.'),
  handle: handleSchema,
});

export const profileWriteSchema = identitySchema.extend({
  currency: currencySchema,
  timezone: timezoneSchema,
  timezonePinned: z.boolean().optional(),
  shareWithFriends: z.boolean().optional(),
  showOnLeaderboard: z.boolean().optional(),
  defaultProductId: idSchema.nullish(),
});

export type ProfileWrite = z.infer<typeof profileWriteSchema>;

export const profileChangeSchema = profileWriteSchema.partial();

export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const handleCheckSchema = z.object({ handle: z.string(), available: z.boolean() });
