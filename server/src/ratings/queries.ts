import { localDay } from '@pouch/shared/days';
import { ENTRY_PROBLEMS } from '@pouch/shared/entries/rules';
import type { Product } from '@pouch/shared/products/schemas';
import {
  type OwnRating,
  type ProductRatings,
  type RatingNote,
  RECENT_NOTES,
} from '@pouch/shared/ratings/schemas';
import { and, desc, eq, isNull, ne, notExists } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { areFriends } from '../friends/relations';
import { Refusal } from '../http/refusal';
import { searchCatalogue } from '../products/catalogue';
import { listedFor, readOwnProducts } from '../products/queries';
import { products } from '../products/tables';
import type { Caller } from '../sessions/sessions';
import { readAverages } from './averages';
import { noteReports, ratings } from './tables';

export const ratingBy = (userId: string, productId: string) =>
  and(eq(ratings.userId, userId), eq(ratings.productId, productId));

/** Joins a rating to its author, and drops it from the moment that they ask to be deleted. */
const livingAuthor = and(eq(users.id, ratings.userId), isNull(users.deletedRequestedAt));

export async function readListedProduct({ db }: Context, userId: string, productId: string) {
  const [product] = await db
    .select()
    .from(products)
    .where(and(eq(products.id, productId), listedFor(userId)));
  if (!product) throw new Refusal(404, ENTRY_PROBLEMS.unknownProduct);
  return product;
}

/** Before anything is typed, the user's own products come first: those are the ones to rate. */
export async function searchRatings(context: Context, userId: string, text: string) {
  const { products: found, more } = await searchCatalogue(context, userId, text);
  const own = text === '' ? await readOwnProducts(context, userId) : [];
  const first = own.filter(({ status }) => status === 'approved');
  const listed = [...first, ...found.filter(({ id }) => !first.some((used) => used.id === id))];
  return { products: listed.map(await readAverages(context, listed)), more };
}

async function readOwnRating(
  { db }: Context,
  userId: string,
  productId: string,
): Promise<OwnRating | null> {
  const [own] = await db.select().from(ratings).where(ratingBy(userId, productId));
  if (!own) return null;
  const whyHidden = own.reviewed ? 'removed' : 'in_review';
  return { stars: own.stars, note: own.note, noteStatus: own.hidden ? whyHidden : 'shown' };
}

/**
 * A block ends a friendship, and so takes the name off a note. The note itself stays: if it
 * vanished, anyone could learn who wrote it by blocking people in turn.
 */
async function readNotes(
  { db }: Context,
  reader: Caller,
  productId: string,
): Promise<RatingNote[]> {
  const reportedByReader = db
    .select()
    .from(noteReports)
    .where(and(eq(noteReports.ratingId, ratings.id), eq(noteReports.userId, reader.id)));
  const rows = await db
    .select({
      rating: ratings,
      handle: users.handle,
      displayName: users.displayName,
      isFriend: areFriends(reader.id, users.id),
    })
    .from(ratings)
    .innerJoin(users, livingAuthor)
    .where(
      and(
        eq(ratings.productId, productId),
        ne(ratings.userId, reader.id),
        ne(ratings.note, ''),
        eq(ratings.hidden, false),
        notExists(reportedByReader),
      ),
    )
    .orderBy(desc(ratings.createdAt), ratings.id)
    .limit(RECENT_NOTES);
  return rows.map(({ rating: { id, stars, note, createdAt }, handle, displayName, isFriend }) => ({
    id,
    stars,
    note,
    day: localDay(createdAt.getTime(), reader.timezone),
    author: isFriend && handle !== null ? { handle, displayName } : null,
  }));
}

export async function readProductRatings(
  context: Context,
  reader: Caller,
  product: Product,
): Promise<ProductRatings> {
  const [withAverage, own, notes] = await Promise.all([
    readAverages(context, [product]),
    readOwnRating(context, reader.id, product.id),
    readNotes(context, reader, product.id),
  ]);
  return { ...withAverage(product), own, notes };
}
