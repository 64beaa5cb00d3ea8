import type { CataloguePage, Product } from '@pouch/shared/products/schemas';
import { foldText, matchesSearch } from '@pouch/shared/products/search';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database, Statement } from '../database/database';
import type { Queries } from '../profile/with-user-locked';
import { shelfOrder } from './queries';
import { products } from './tables';

const MAX_SEARCH_RESULTS = 30;
const MAX_BRANDS = 20;

/** Any write gives its row a new xmin, so this changes with the catalogue, also from a console. */
const READ_VERSION: Statement = {
  name: 'catalogue_version',
  text: `select concat(count(*), ' ', sum(xmin::text::bigint)) as version
    from products where status = 'approved'`,
};

const kept = new WeakMap<Database, { version: string | undefined; approved: Product[] }>();

/** The approved products in shelf order, read again only when one has changed. */
export async function readCatalogue({ database, db }: Context): Promise<readonly Product[]> {
  const [{ version } = {}] = await database.run<{ version?: string }>(READ_VERSION, []);
  const known = kept.get(database);
  if (known && known.version === version) return known.approved;
  const approved = await db
    .select()
    .from(products)
    .where(eq(products.status, 'approved'))
    .orderBy(...shelfOrder);
  kept.set(database, { version, approved });
  return approved;
}

/** The user's own suggestions that are not in the catalogue. */
export const readUnapproved = (db: Queries, userId: string) =>
  db
    .select()
    .from(products)
    .where(and(eq(products.createdBy, userId), ne(products.status, 'approved')))
    .orderBy(...shelfOrder);

/** Matched in memory, by the same function as on the phone. */
export async function searchCatalogue(
  context: Context,
  userId: string,
  text: string,
): Promise<CataloguePage> {
  const listed = await Promise.all([readUnapproved(context.db, userId), readCatalogue(context)]);
  const matches = listed.flatMap((part) => part.filter(matchesSearch(text)));
  // The brand FRE comes before everybody's Fresh Mint.
  const typed = `${foldText(text)} `;
  const brands = [...new Set(matches.map(({ brand }) => brand))];
  const named = new Set(brands.filter((brand) => typed.startsWith(`${foldText(brand)} `)));
  const found = matches.sort((a, b) => Number(named.has(b.brand)) - Number(named.has(a.brand)));
  return { products: found.slice(0, MAX_SEARCH_RESULTS), more: found.length > MAX_SEARCH_RESULTS };
}

/** Those with the most products, and in shelf order where they tie. */
export async function readBrands(context: Context): Promise<string[]> {
  const sizes = new Map<string, number>();
  for (const { brand } of await readCatalogue(context))
    sizes.set(brand, (sizes.get(brand) ?? 0) + 1);
  return [...sizes]
    .sort(([, a], [, b]) => b - a)
    .slice(0, MAX_BRANDS)
    .map(([brand]) => brand);
}
