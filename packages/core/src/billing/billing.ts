import type { Entitlement } from '@pouch/shared/billing/entitlement';
import type { Offer } from '@pouch/shared/billing/offers';
import { type QueryClient, queryOptions } from '@tanstack/react-query';
import { ApiError } from '../api/api-error';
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

/** When the server refuses a read for want of Premium, the phone's entitlement is out of date. */
export const recheckOnRefusal = (billing: Billing, queries: QueryClient) =>
  queries.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    const error: unknown = event.action.error;
    if (error instanceof ApiError && error.code === 'premium_required') {
      // The screen shows the refusal meanwhile, and its retry comes here again.
      billing.getEntitlement().catch(() => undefined);
    }
  });
