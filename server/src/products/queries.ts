import type { OwnProduct } from '@pouch/shared/products/schemas';
import { eq, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { products, userProducts } from './tables';

export const shelfOrder = [sql`lower(${products.brand})`, products.name, products.strengthMg];

/** The filter for a user's catalogue: what is approved, and their own suggestions. */
export const listedFor = (userId: string) =>
  or(eq(products.status, 'approved'), eq(products.createdBy, userId));

export async function readOwnProducts({ db }: Context, userId: string): Promise<OwnProduct[]> {
  const rows = await db
    .select({ product: products, own: userProducts })
    .from(userProducts)
    .innerJoin(products, eq(products.id, userProducts.productId))
    .where(eq(userProducts.userId, userId))
    .orderBy(...shelfOrder);
  return rows.map(({ product, own: { pricePerCan, pouchesPerCan, currency } }) => ({
    ...product,
    price:
      pricePerCan && pouchesPerCan && currency ? { pricePerCan, pouchesPerCan, currency } : null,
  }));
}
