import { ENTRY_SOURCES } from '@pouch/shared/entries/schemas';
import {
  bigint,
  date,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { instant, milligrams, money } from '../database/columns';

export const entrySource = pgEnum('entry_source', ENTRY_SOURCES);

/** An id is unique within its account only, so knowing another user's id reaches nothing. */
export const logEntries = pgTable(
  'log_entries',
  {
    userId: owner(),
    id: uuid().notNull(),
    changeNumber: bigint({ mode: 'number' }).notNull(),
    loggedAt: instant().notNull(),
    day: date().notNull(),
    hour: smallint().notNull(),
    timezone: text().notNull(),
    source: entrySource().notNull(),
    productId: uuid(),
    strengthMg: milligrams(),
    unitCost: money(),
    currency: text(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('entries_by_change').on(table.userId, table.changeNumber),
    index('entries_by_day').on(table.userId, table.day),
  ],
);

/** One row. Restoring a backup renews it, which tells phones to send everything again. */
export const syncEpoch = pgTable('sync_epoch', { epoch: uuid().primaryKey().defaultRandom() });
