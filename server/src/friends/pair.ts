import { and, eq, isNull, or } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { blockOf, friendshipOf } from './relations';
import { blocks, friendships } from './tables';

/** The caller and one other user, while nothing else can change what is between them. */
export interface Pair {
  tx: Context['db'];
  now: Date;
  userId: string;
  otherId: string;
  friendship: typeof friendships.$inferSelect | undefined;
  ownBlock: boolean;
  /** The other user blocked first, so to the caller they do not exist. */
  isHidden: boolean;
}

/** Gives the users whose lists it changed. */
export type PairChange = (pair: Pair) => Promise<string[]>;

const nobodyThere = () =>
  new Refusal(404, { code: 'unknown_handle', message: 'Nobody has that handle.', field: 'handle' });

async function lockPair(tx: Context['db'], userId: string, handle: string) {
  // Locking in the order of ids lets two people act on each other at once without a deadlock.
  const parties = await tx
    .select({ id: users.id, handle: users.handle })
    .from(users)
    .where(
      and(isNull(users.deletedRequestedAt), or(eq(users.id, userId), eq(users.handle, handle))),
    )
    .orderBy(users.id)
    .for('no key update');
  if (!parties.find(({ id }) => id === userId)?.handle) {
    throw new Refusal(409, { code: 'no_profile', message: 'Choose your own handle first.' });
  }
  const otherId = parties.find((party) => party.handle === handle)?.id;
  if (!otherId) throw nobodyThere();
  if (otherId === userId) {
    const message = 'That is your own handle.';
    throw new Refusal(422, { code: 'own_handle', message, field: 'handle' });
  }
  const [friendship] = await tx.select().from(friendships).where(friendshipOf(userId, otherId));
  const blockers = await tx
    .select({ id: blocks.blockerId })
    .from(blocks)
    .where(or(blockOf(userId, otherId), blockOf(otherId, userId)))
    .orderBy(blocks.position);
  const ownBlock = blockers.some(({ id }) => id === userId);
  return { userId, otherId, friendship, ownBlock, isHidden: blockers[0]?.id === otherId };
}

/** Runs a change. Someone who has blocked the caller is answered for as if there were nobody. */
export async function changePair(
  { db, now, events }: Context,
  userId: string,
  handle: string,
  change: PairChange,
) {
  const { isHidden, changed } = await db.transaction(async (tx) => {
    const pair = { tx, now: new Date(now()), ...(await lockPair(tx, userId, handle)) };
    return { isHidden: pair.isHidden, changed: await change(pair) };
  });
  if (isHidden) throw nobodyThere();
  for (const id of changed) events.emit('friends-changed', id);
}
