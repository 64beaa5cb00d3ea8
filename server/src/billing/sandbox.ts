import type { Entitlement, EntitlementState } from '@pouch/shared/billing/entitlement';
import type { Offer } from '@pouch/shared/billing/offers';
import { DAY_MS } from '@pouch/shared/days';
import { eq, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { readEntitlement } from './queries';
import { entitlements } from './tables';

const sandboxOffer = (id: string, title: string, days: number, amount: string): Offer => ({
  id,
  kind: amount === '0' ? 'trial' : 'plan',
  title,
  days,
  price: { amount, currency: 'USD' },
  sandbox: true,
});

const TRIAL = sandboxOffer('trial', 'Free trial', 7, '0');
const MONTHLY = sandboxOffer('monthly', 'Monthly', 30, '3.99');
const OFFERS = [TRIAL, MONTHLY, sandboxOffer('yearly', 'Yearly', 365, '24.99')];

const DAYS_LEFT_IN = { none: null, trial: TRIAL.days, active: MONTHLY.days, grace: 0, expired: 0 };

const trialUsed = () =>
  new Refusal(409, { code: 'trial_used', message: 'This account has already had its free trial.' });

const alreadySubscribed = () =>
  new Refusal(409, { code: 'already_subscribed', message: 'This account already has Premium.' });

export const offersFor = ({ premium, trialUsed }: Entitlement) =>
  OFFERS.filter((offer) => offer !== TRIAL || !(premium || trialUsed));

export async function purchase(context: Context, userId: string, offerId: string) {
  const offer = OFFERS.find(({ id }) => id === offerId);
  if (!offer) {
    throw new Refusal(404, { code: 'unknown_offer', message: 'That plan is not on sale.' });
  }
  const held = await readEntitlement(context, userId);
  const isTrial = offer === TRIAL;
  if (isTrial && held.trialUsed) throw trialUsed();
  // A purchase replaces the end date, which could shorten access that is already held.
  if (isTrial ? held.premium : held.state === 'active') throw alreadySubscribed();

  // Checked again on the locked row, where only one of several parallel requests can pass.
  const onlyIf = isTrial ? eq(entitlements.trialUsed, false) : undefined;
  const written = await write(context, userId, isTrial ? 'trial' : 'active', offer.days, onlyIf);
  if (written.length === 0) throw trialUsed();
}

/** Stands in for what a store does by itself: a failed renewal, an expiry, a refund. */
export const simulate = (context: Context, userId: string, state: EntitlementState) =>
  write(context, userId, state, DAYS_LEFT_IN[state]);

function write(
  { db, now }: Context,
  userId: string,
  state: EntitlementState,
  daysLeft: number | null,
  onlyIf?: SQL,
) {
  const change = {
    state,
    expiresAt: daysLeft === null ? null : new Date(now() + daysLeft * DAY_MS),
    ...(state === 'trial' && { trialUsed: true }),
  };
  return db
    .insert(entitlements)
    .values({ userId, ...change })
    .onConflictDoUpdate({ target: entitlements.userId, set: change, setWhere: onlyIf })
    .returning();
}
