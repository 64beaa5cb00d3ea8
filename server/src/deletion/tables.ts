import { pgTable, text } from 'drizzle-orm/pg-core';

/** The SHA-256 of each deleted account's random id, so that a restored backup can lose it again. */
export const deletedAccounts = pgTable('deleted_accounts', { accountHash: text().primaryKey() });
