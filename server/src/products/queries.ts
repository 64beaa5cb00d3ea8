import type { CataloguePage, OwnProduct, Product } from '@pouch/shared/products/schemas';
import { foldText, matchesSearch } from '@pouch/shared/products/search';
import { count, desc, eq, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { products, userProducts } from './tables';

const MAX_SEARCH_RESULTS = 30;
const MAX_BRANDS = 20;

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
  // The brand FRE comes before everybody's Fresh Mint.
  const typed = `${foldText(text)} `;
  const isNamed = ({ brand }: Product) => Number(typed.startsWith(`${foldText(brand)} `));
  const found = listed.filter(matchesSearch(text)).sort((a, b) => isNamed(b) - isNamed(a));
  return { products: found.slice(0, MAX_SEARCH_RESULTS), more: found.length > MAX_SEARCH_RESULTS };
}

export async function readBrands({ db }: Context): Promise<string[]> {
  const rows = await db
    .select({ brand: products.brand })
    .from(products)
    .where(eq(products.status, 'approved'))
    .groupBy(products.brand)
    .orderBy(desc(count()), products.brand)
    .limit(MAX_BRANDS);
  return rows.map(({ brand }) => brand);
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
