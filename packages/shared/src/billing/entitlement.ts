import { z } from 'zod';

export const ENTITLEMENT_STATES = ['none', 'trial', 'active', 'grace', 'expired'] as const;

export type EntitlementState = (typeof ENTITLEMENT_STATES)[number];

export const entitlementSchema = z
  .object({
    premium: z.boolean(),
    state: z.enum(ENTITLEMENT_STATES),
    expiresAt: z.string().nullable().describe('Null when access has no end date.'),
    trialUsed: z.boolean(),
  })
  .meta({ id: 'Entitlement' });

export type Entitlement = z.infer<typeof entitlementSchema>;

/** Grace is the time after a failed renewal, so it outlasts `expiresAt` until the store ends it. */
export function isPremium(
  { state, expiresAt }: Pick<Entitlement, 'state' | 'expiresAt'>,
  now: number,
): boolean {
  if (state === 'grace') return true;
  const paidUp = expiresAt === null || Date.parse(expiresAt) > now;
  return (state === 'trial' || state === 'active') && paidUp;
}

/** A stored entitlement as it stands now: a trial or plan runs out without anyone writing to it. */
export function entitlementAt(stored: Omit<Entitlement, 'premium'>, now: number): Entitlement {
  const premium = isPremium(stored, now);
  const state = premium || stored.state === 'none' ? stored.state : 'expired';
  return { premium, state, expiresAt: stored.expiresAt, trialUsed: stored.trialUsed };
}
