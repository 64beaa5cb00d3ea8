import type { Entitlement } from '@pouch/shared/billing/entitlement';
import type { Offer } from '@pouch/shared/billing/offers';
import { queryOptions } from '@tanstack/react-query';
import { TRANSIENT } from '../api/query-cache';

/** A store. Each call that gives an entitlement also leaves it in the account's `me`. */
export interface Billing {
  getOffers: () => Promise<Offer[]>;
  purchase: (offerId: string) => Promise<Entitlement>;
  /** Finds what this account has bought before, such as on another phone. */
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
}

/** What is on offer depends on what is held, so a change of entitlement asks again. */
export const offersQuery = (billing: Billing, { state, trialUsed }: Entitlement) =>
  queryOptions({
    queryKey: ['offers', state, trialUsed],
    queryFn: () => billing.getOffers(),
    ...TRANSIENT,
  });
