import type { CataloguePage, OwnProduct } from '@pouch/shared/products/schemas';
import { matchesSearch } from '@pouch/shared/products/search';
import { eq, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { products, userProducts } from './tables';

const MAX_SEARCH_RESULTS = 30;

const shelfOrder = [sql`lower(${products.brand})`, products.name, products.strengthMg];

/** The filter for a user's catalogue: what is approved, and their own suggestions. */
export const listedFor = (userId: string) =>
  or(eq(products.status, 'approved'), eq(products.createdBy, userId));

/** The catalogue is small and curated, so it is matched by the same function as on the phone. */
export async function searchCatalogue(
  { db }: Context,
  userId: string,
  text: string,
): Promise<CataloguePage> {
  const listed = await db
    .select()
    .from(products)
    .where(listedFor(userId))
    .orderBy(...shelfOrder);
  const found = listed.filter(matchesSearch(text));
  return { products: found.slice(0, MAX_SEARCH_RESULTS), more: found.length > MAX_SEARCH_RESULTS };
}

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
