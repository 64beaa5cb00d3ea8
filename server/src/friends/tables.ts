import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { instant } from '../database/columns';

/** To its sender, a declined request still looks pending. */
export const friendshipStatus = pgEnum('friendship_status', ['pending', 'accepted', 'declined']);

export const friendships = pgTable(
  'friendships',
  {
    id: uuid().primaryKey().defaultRandom(),
    requesterId: owner(),
    addresseeId: owner(),
    status: friendshipStatus().notNull(),
    createdAt: instant().notNull(),
  },
  ({ requesterId, addresseeId }) => [
    uniqueIndex('one_friendship_a_pair').on(
      sql`least(${requesterId}, ${addresseeId})`,
      sql`greatest(${requesterId}, ${addresseeId})`,
    ),
    index('friendships_by_requester').on(requesterId),
    index('friendships_by_addressee').on(addresseeId),
    check('friendship_of_two', sql`${requesterId} <> ${addresseeId}`),
  ],
);

/** Apart from friendships, because two people can each block the other and lift only their own. */
export const blocks = pgTable(
  'blocks',
  {
    blockerId: owner(),
    blockedId: owner(),
    position: integer().generatedAlwaysAsIdentity(),
  },
  ({ blockerId, blockedId }) => [
    primaryKey({ columns: [blockerId, blockedId] }),
    index('blocks_by_blocked').on(blockedId),
  ],
);
