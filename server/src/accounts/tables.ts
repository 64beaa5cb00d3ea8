import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

/** The address, Google identity and handle are null once deletion frees them. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().unique(),
    googleSubject: text().unique('users_google_subject_unique'),
    passwordHash: text(),
    handle: text().unique(),
    displayName: text().notNull().default(''),
    currency: text().notNull().default('USD'),
    timezone: text().notNull().default('UTC'),
    timezonePinned: boolean().notNull().default(false),
    shareWithFriends: boolean().notNull().default(false),
    showOnLeaderboard: boolean().notNull().default(false),
    defaultProductId: uuid(),
    changeCounter: bigint({ mode: 'number' }).notNull().default(0),
    lastSyncedAt: instant(),
    createdAt: instant().notNull().defaultNow(),
    deletedRequestedAt: instant(),
  },
  (table) => [
    index('users_awaiting_purge')
      .on(table.deletedRequestedAt)
      .where(sql`${table.deletedRequestedAt} is not null`),
  ],
);

/** A column that ties a row to a user, so that purging the user takes the row along. */
export const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
