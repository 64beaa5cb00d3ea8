import { and, eq, isNull, or, sql, type SQLWrapper } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { blocks, friendships } from './tables';

/** A user's id, or a column that holds one. */
type Party = string | SQLWrapper;

export const friendshipOf = (one: Party, other: Party) =>
  or(
    and(eq(friendships.requesterId, one), eq(friendships.addresseeId, other)),
    and(eq(friendships.requesterId, other), eq(friendships.addresseeId, one)),
  );

/** The condition that two users are accepted friends. A block ends a friendship. */
export const areFriends = (one: Party, other: Party) =>
  sql<boolean>`exists (select from ${friendships}
    where ${friendshipOf(one, other)} and ${eq(friendships.status, 'accepted')})`;

export const blockOf = (blocker: Party, blocked: Party) =>
  and(eq(blocks.blockerId, blocker), eq(blocks.blockedId, blocked));

const hasBlocked = (blocker: Party, blocked: Party) =>
  sql`exists (select from ${blocks} where ${blockOf(blocker, blocked)})`;

/** The filter for rows of `users` that exist for this viewer: not deleted, and no block either way. */
export const visibleTo = (viewerId: string) =>
  sql<boolean>`(${isNull(users.deletedRequestedAt)}
    and not ${hasBlocked(viewerId, users.id)} and not ${hasBlocked(users.id, viewerId)})`;
