import type { RatingWrite } from '@pouch/shared/ratings/schemas';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { needsReview } from './note-filter';
import { ratingBy } from './queries';
import { noteReports, ratings } from './tables';

/** Replaces the user's rating. An unchanged note keeps its review and reports; a new one starts afresh. */
export async function rate(
  { db, now }: Context,
  userId: string,
  productId: string,
  { stars, note: typed }: RatingWrite,
) {
  const note = typed ?? '';
  const fresh = { stars, note, hidden: needsReview(note), createdAt: new Date(now()) };
  await db.transaction(async (tx) => {
    const [replaced] = await tx
      .insert(ratings)
      .values({ userId, productId, ...fresh })
      .onConflictDoUpdate({
        target: [ratings.userId, ratings.productId],
        set: { ...fresh, reviewed: false },
        setWhere: ne(ratings.note, note),
      })
      .returning({ id: ratings.id });
    if (replaced) await tx.delete(noteReports).where(eq(noteReports.ratingId, replaced.id));
    else await tx.update(ratings).set({ stars }).where(ratingBy(userId, productId));
  });
}

export const withdrawRating = ({ db }: Context, userId: string, productId: string) =>
  db.delete(ratings).where(ratingBy(userId, productId));

export async function reportNote(
  { db }: Context,
  reporterId: string,
  productId: string,
  ratingId: string,
) {
  const reportable = and(
    eq(ratings.id, ratingId),
    eq(ratings.productId, productId),
    ne(ratings.userId, reporterId),
    ne(ratings.note, ''),
  );
  await db.transaction(async (tx) => {
    // The lock keeps the author from withdrawing the rating between the two statements.
    const [note] = await tx
      .select({ id: ratings.id })
      .from(ratings)
      .where(reportable)
      .for('key share');
    if (!note)
      throw new Refusal(404, { code: 'unknown_note', message: 'That note is no longer there.' });
    await tx.insert(noteReports).values({ ratingId, userId: reporterId }).onConflictDoNothing();
  });
}
