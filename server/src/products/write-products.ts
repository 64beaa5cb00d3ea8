import { ALL_DAYS } from '@pouch/shared/days';
import { ENTRY_PROBLEMS } from '@pouch/shared/entries/rules';
import type { PriceWrite, Suggestion } from '@pouch/shared/products/schemas';
import { isSameProduct } from '@pouch/shared/products/search';
import { and, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { loggedBetween } from '../entries/queries';
import { logEntries } from '../entries/tables';
import { Refusal } from '../http/refusal';
import { type Queries, withUserLocked } from '../profile/with-user-locked';
import { readCatalogue, readUnapproved } from './catalogue';
import { listedFor } from './queries';
import { products, userProducts } from './tables';

const MAX_UNAPPROVED_PRODUCTS = 50;

const ownRow = (userId: string, productId: string) =>
  and(eq(userProducts.userId, userId), eq(userProducts.productId, productId));

/** Makes a product one of the user's own. It stays theirs even if the operator delists it later. */
export async function keepProduct(tx: Queries, userId: string, productId: string, field?: string) {
  if (await tx.$count(userProducts, ownRow(userId, productId))) return;
  if (!(await tx.$count(products, and(eq(products.id, productId), listedFor(userId))))) {
    throw new Refusal(field ? 422 : 404, { ...ENTRY_PROBLEMS.unknownProduct, field });
  }
  await tx.insert(userProducts).values({ userId, productId }).onConflictDoNothing();
}

const NO_PRICE = { pricePerCan: null, pouchesPerCan: null, currency: null };

/** Null clears the price. Either way the product is then among the user's own. */
export const setPrice = (
  context: Context,
  userId: string,
  productId: string,
  price: PriceWrite | null,
) =>
  withUserLocked(context, userId, async (tx, user) => {
    await keepProduct(tx, userId, productId);
    await tx
      .update(userProducts)
      .set(price ? { ...price, currency: price.currency ?? user.currency } : NO_PRICE)
      .where(ownRow(userId, productId));
  });

/** A logged product stays, since its entries are shown by its name. */
export const dropProduct = (context: Context, userId: string, productId: string) =>
  withUserLocked(context, userId, async (tx, user) => {
    const [logged] = await tx
      .select({ id: logEntries.id })
      .from(logEntries)
      .where(and(loggedBetween(userId, ALL_DAYS), eq(logEntries.productId, productId)))
      .limit(1);
    if (logged) {
      const message = 'You have logged this product, so it stays in My Pouches.';
      throw new Refusal(409, { code: 'product_logged', message });
    }
    await tx.delete(userProducts).where(ownRow(userId, productId));
    if (user.defaultProductId === productId) {
      await tx.update(users).set({ defaultProductId: null }).where(eq(users.id, userId));
    }
  });

async function insertSuggestion(tx: Queries, userId: string, suggestion: Suggestion) {
  const [added] = await tx
    .insert(products)
    .values({ ...suggestion, flavour: suggestion.flavour || suggestion.name, createdBy: userId })
    .returning();
  if (!added) throw new Error('An insert always returns its row.');
  return added;
}

/** Adds a pending product, unless the user's catalogue has it already, so a retry is harmless. */
export async function suggestProduct(context: Context, userId: string, suggestion: Suggestion) {
  const approved = await readCatalogue(context);
  return withUserLocked(context, userId, async (tx) => {
    const unapproved = await readUnapproved(tx, userId);
    const existing = [...approved, ...unapproved].find((product) =>
      isSameProduct(product, suggestion),
    );
    if (!existing && unapproved.length >= MAX_UNAPPROVED_PRODUCTS) {
      throw new Refusal(409, {
        code: 'too_many_products',
        message: `You can have ${MAX_UNAPPROVED_PRODUCTS} products of your own. Add more once some are approved.`,
      });
    }
    const { id } = existing ?? (await insertSuggestion(tx, userId, suggestion));
    await keepProduct(tx, userId, id);
    return { productId: id, alreadyListed: existing !== undefined };
  });
}
