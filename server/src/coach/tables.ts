import { INSIGHT_KINDS } from '@pouch/shared/coach/schemas';
import { date, index, pgEnum, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { instant } from '../database/columns';

export const insightKind = pgEnum('insight_kind', INSIGHT_KINDS);

/** Only a user's latest set is kept. */
export const insights = pgTable(
  'insights',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    position: smallint().notNull(),
    kind: insightKind().notNull(),
    title: text().notNull(),
    text: text().notNull(),
    periodStart: date().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('insights_by_user').on(table.userId)],
);

/** The day that a user's insights were made for, and the refreshes used on their latest day. */
export const coachRuns = pgTable('coach_runs', {
  userId: owner().primaryKey(),
  madeFor: date().notNull(),
  refreshDay: date().notNull(),
  refreshes: smallint().notNull(),
});
