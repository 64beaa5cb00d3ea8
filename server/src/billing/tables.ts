import { ENTITLEMENT_STATES } from '@pouch/shared/billing/entitlement';
import { boolean, pgEnum, pgTable } from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { instant } from '../database/columns';

export const entitlementState = pgEnum('entitlement_state', ENTITLEMENT_STATES);

export const entitlements = pgTable('entitlements', {
  userId: owner().primaryKey(),
  state: entitlementState().notNull(),
  expiresAt: instant(),
  trialUsed: boolean().notNull().default(false),
});
