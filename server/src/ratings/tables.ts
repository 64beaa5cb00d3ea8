import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { instant } from '../database/columns';
import { products } from '../products/tables';

/** A note that is `hidden` waits for the operator until it is `reviewed`; its stars count anyway. */
export const ratings = pgTable(
  'ratings',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: 'cascade' }),
    stars: smallint().notNull(),
    note: text().notNull().default(''),
    hidden: boolean().notNull().default(false),
    reviewed: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('one_rating_per_product').on(table.userId, table.productId),
    index('ratings_by_product').on(table.productId, table.createdAt),
  ],
);

/** `userId` is the reporter, who no longer sees the note. */
export const noteReports = pgTable(
  'note_reports',
  {
    ratingId: uuid()
      .notNull()
      .references(() => ratings.id, { onDelete: 'cascade' }),
    userId: owner(),
  },
  (table) => [
    primaryKey({ columns: [table.ratingId, table.userId] }),
    index('reports_by_user').on(table.userId),
  ],
);

/** Kept by the trigger `count_rating`, so that an average never reads a product's ratings. */
export const ratingTotals = pgTable('rating_totals', {
  productId: uuid()
    .primaryKey()
    .references(() => products.id, { onDelete: 'cascade' }),
  count: integer().notNull(),
  stars: integer().notNull(),
});
