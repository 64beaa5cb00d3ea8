import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { instant } from '../database/columns';

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: owner(), expiresAt: instant().notNull() },
  (table) => [index('sessions_by_user').on(table.userId)],
);

/** Tied to no one: they let a deleted account's other phones learn that they must wipe themselves. */
export const deletedTokens = pgTable('deleted_tokens', { tokenHash: text().primaryKey() });
