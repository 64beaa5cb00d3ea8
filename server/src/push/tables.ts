import { PUSH_PLATFORMS } from '@pouch/shared/push/schemas';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { sessions } from '../sessions/tables';

/** A token belongs to the session that saved it, so every way of signing out removes it. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    platform: text({ enum: PUSH_PLATFORMS }).notNull(),
    userId: owner(),
    sessionHash: text()
      .notNull()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
  },
  (table) => [
    index('push_tokens_by_user').on(table.userId),
    index('push_tokens_by_session').on(table.sessionHash),
  ],
);
