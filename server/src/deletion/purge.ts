import { and, eq, isNotNull, ne, notExists } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { products, userProducts } from '../products/tables';
import { closeAccount } from './close-account';

async function purgeAccount({ db }: Context, userId: string) {
  const usedByOthers = db
    .select()
    .from(userProducts)
    .where(and(eq(userProducts.productId, products.id), ne(userProducts.userId, userId)));
  const isOwnSuggestion = and(
    eq(products.createdBy, userId),
    ne(products.status, 'approved'),
    notExists(usedByOthers),
  );
  await db.transaction(async (tx) => {
    await tx.delete(products).where(isOwnSuggestion);
    // Every other row goes by cascade, and a product that stays loses its author.
    await tx.delete(users).where(eq(users.id, userId));
  });
}

/** Removes every account whose `deleted_requested_at` is set, by whomever. Gives their number. */
export async function purgeDeletedAccounts(context: Context): Promise<number> {
  const marked = await context.db
    .select({ id: users.id })
    .from(users)
    .where(isNotNull(users.deletedRequestedAt));
  for (const { id } of marked) {
    await closeAccount(context, id);
    await purgeAccount(context, id);
  }
  return marked.length;
}
