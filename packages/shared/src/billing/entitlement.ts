import { z } from 'zod';

export const ENTITLEMENT_STATES = ['none', 'trial', 'active', 'grace', 'expired'] as const;

export const entitlementSchema = z
  .object({
    premium: z.boolean(),
    state: z.enum(ENTITLEMENT_STATES),
    expiresAt: z.string().nullable(),
    trialUsed: z.boolean(),
  })
  .meta({ id: 'Entitlement' });

export type Entitlement = z.infer<typeof entitlementSchema>;

export function isPremium(
  { state, expiresAt }: Pick<Entitlement, 'state' | 'expiresAt'>,
  now: number,
): boolean {
  if (state === 'grace') return true;
  const paidUp = expiresAt === null || Date.parse(expiresAt) > now;
  return (state === 'trial' || state === 'active') && paidUp;
}
