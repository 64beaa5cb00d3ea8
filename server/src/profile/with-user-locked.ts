import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { accountDeleted } from '../http/refusal';

export type Queries = Context['db'];

/** A transaction that waits for the user's other writes, and cannot outlive their deletion. */
export const withUserLocked = <Result>(
  { db }: Context,
  userId: string,
  work: (tx: Queries, user: typeof users.$inferSelect) => Promise<Result>,
) =>
  db.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    if (!user || user.deletedRequestedAt) throw accountDeleted();
    return work(tx, user);
  });
