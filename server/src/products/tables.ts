import { PRODUCT_STATUSES } from '@pouch/shared/products/schemas';
import { index, pgEnum, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { owner, users } from '../accounts/tables';
import { milligrams, money } from '../database/columns';

export const productStatus = pgEnum('product_status', PRODUCT_STATUSES);

export const products = pgTable(
  'products',
  {
    id: uuid().primaryKey().defaultRandom(),
    brand: text().notNull(),
    name: text().notNull(),
    flavour: text().notNull(),
    strengthMg: milligrams().notNull(),
    pouchesPerCan: smallint(),
    status: productStatus().notNull().default('pending'),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [index('products_by_author').on(table.createdBy)],
);

/** Logging a product adds its row here, without a price. The three price columns are set together. */
export const userProducts = pgTable(
  'user_products',
  {
    userId: owner(),
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: 'cascade' }),
    pricePerCan: money(),
    pouchesPerCan: smallint(),
    currency: text(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.productId] })],
);
