import { z } from 'zod';
import { entitlementSchema } from './billing/entitlement';
import { goalSchema } from './goals/schemas';
import { ownProductSchema } from './products/schemas';
import { profileSchema } from './profile/schemas';

/** All of an account but its entries. The phone keeps it, and each write to a part returns the whole. */
export const meSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    hasPassword: z.boolean(),
    profile: profileSchema.nullable().describe('Null before onboarding.'),
    goals: z.array(goalSchema).describe('Oldest first. Only the last can still be running.'),
    products: z.array(ownProductSchema),
    entitlement: entitlementSchema,
  })
  .meta({ id: 'Me' });

export type Me = z.infer<typeof meSchema>;
