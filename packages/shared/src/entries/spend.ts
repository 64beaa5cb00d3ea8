import { totalsByCurrency } from '../money';
import type { Entry } from './schemas';

/** Entries with no price add nothing. */
export const spendOn = (entries: readonly Entry[]) =>
  totalsByCurrency(
    entries.flatMap(({ unitCost, currency }) =>
      unitCost !== null && currency !== null ? { amount: unitCost, currency } : [],
    ),
  );
