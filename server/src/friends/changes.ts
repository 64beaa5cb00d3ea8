import { MAX_BLOCKED, MAX_FRIENDS } from '@pouch/shared/friends/schemas';
import { and, count, eq, isNull, or, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { Refusal } from '../http/refusal';
import type { Pair, PairChange } from './pair';
import { blockOf, friendshipOf } from './relations';
import { blocks, friendships } from './tables';

async function requireRoom({ tx, userId }: Pair) {
  const { requesterId, addresseeId, status } = friendships;
  const otherId = sql`case ${requesterId} when ${userId} then ${addresseeId} else ${requesterId} end`;
  const [taken] = await tx
    .select({ places: count() })
    .from(friendships)
    .innerJoin(users, and(eq(users.id, otherId), isNull(users.deletedRequestedAt)))
    .where(or(eq(requesterId, userId), and(eq(addresseeId, userId), eq(status, 'accepted'))));
  if (taken && taken.places >= MAX_FRIENDS) {
    const message = `You can have ${MAX_FRIENDS} friends and sent requests in all. Remove one first.`;
    throw new Refusal(409, { code: 'too_many_friends', message });
  }
}

const setStatus = ({ tx, userId, otherId }: Pair, status: 'accepted' | 'declined') =>
  tx.update(friendships).set({ status }).where(friendshipOf(userId, otherId));

export const acceptRequest: PairChange = async (pair) => {
  const { userId, otherId, friendship } = pair;
  if (pair.isHidden || friendship?.status === 'accepted') return [];
  if (friendship?.requesterId !== otherId) {
    throw new Refusal(409, { code: 'no_request', message: 'That request has been withdrawn.' });
  }
  await requireRoom(pair);
  await setStatus(pair, 'accepted');
  return [userId, otherId];
};

/** Asking someone who has already asked you accepts their request. */
export const sendRequest: PairChange = async (pair) => {
  const { tx, now, userId, otherId, friendship } = pair;
  if (pair.isHidden || friendship?.requesterId === userId) return [];
  if (pair.ownBlock) {
    throw new Refusal(409, { code: 'blocked_by_you', message: 'Unblock this person first.' });
  }
  if (friendship) return acceptRequest(pair);
  await requireRoom(pair);
  await tx
    .insert(friendships)
    .values({ requesterId: userId, addresseeId: otherId, status: 'pending', createdAt: now });
  return [userId, otherId];
};

export const declineRequest: PairChange = async (pair) => {
  const { userId, otherId, friendship } = pair;
  if (friendship?.requesterId !== otherId || friendship.status !== 'pending') return [];
  await setStatus(pair, 'declined');
  return [userId];
};

/** Ends a friendship, or a request in either direction. */
export const removeFriend: PairChange = async ({ tx, userId, otherId, friendship }) => {
  if (!friendship) return [];
  await tx.delete(friendships).where(friendshipOf(userId, otherId));
  return [userId, otherId];
};

/** It is stored even against a hidden user, so that it still holds when they lift their own. */
export const blockUser: PairChange = async (pair) => {
  const { tx, userId, otherId } = pair;
  if (pair.ownBlock) return [];
  if ((await tx.$count(blocks, eq(blocks.blockerId, userId))) >= MAX_BLOCKED) {
    if (pair.isHidden) return [];
    const message = `You can block ${MAX_BLOCKED} people. Unblock one first.`;
    throw new Refusal(409, { code: 'too_many_blocked', message });
  }
  await tx.insert(blocks).values({ blockerId: userId, blockedId: otherId });
  return [userId, ...(await removeFriend(pair))];
};

export const unblockUser: PairChange = async ({ tx, userId, otherId, isHidden }) => {
  if (isHidden) return [];
  await tx.delete(blocks).where(blockOf(userId, otherId));
  return [userId];
};
