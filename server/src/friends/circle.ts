import {
  type Circle,
  type Friend,
  MAX_LISTED_REQUESTS,
  type Person,
} from '@pouch/shared/friends/schemas';
import { isHeardFrom } from '@pouch/shared/leaderboard/ranking';
import type { Context } from '../context';
import type { Statement } from '../database/database';
import { type Member, readMembers } from './members';

/**
 * $1 is the viewer. A block of someone who had already blocked the viewer holds, but is not listed
 * until theirs is lifted: listing it would show that the account still exists.
 */
const REQUESTS_AND_BLOCKS: Statement = {
  name: 'requests_and_blocks',
  text: `
    select list, id, handle, display_name as "displayName" from (
      (select 'incoming' as list, requester_id as id from friendships
        where addressee_id = $1::uuid and status = 'pending'
          and (select deleted_requested_at from users where users.id = requester_id) is null
        order by created_at, requester_id limit ${MAX_LISTED_REQUESTS})
      union all select 'sent', addressee_id from friendships
        where requester_id = $1::uuid and status <> 'accepted'
      union all select 'blocked', blocked_id from blocks own
        where blocker_id = $1::uuid and not exists (select from blocks theirs
          where theirs.blocker_id = own.blocked_id and theirs.blocked_id = $1::uuid
            and theirs.position < own.position)
    ) listed join users using (id)
    where deleted_requested_at is null
    order by lower(display_name), handle`,
};

export interface Contact extends Person {
  id: string;
  list: Exclude<keyof Circle, 'friends'>;
}

export const readContacts = ({ database }: Context, viewerId: string) =>
  database.run<Contact>(REQUESTS_AND_BLOCKS, [viewerId]);

export const personOf = ({ handle, displayName }: Person): Person => ({ handle, displayName });

function friendOf(member: Member): Friend {
  const { shares, use } = member;
  const todayCount = use.counts[use.today] ?? (isHeardFrom(use, use.today) ? 0 : null);
  return { ...personOf(member), shares, todayCount: shares ? todayCount : null };
}

export function circleOf(members: Member[], contacts: Contact[]): Circle {
  const listed = (name: Contact['list']) =>
    contacts.filter(({ list }) => list === name).map(personOf);
  return {
    friends: members.filter(({ isYou }) => !isYou).map(friendOf),
    incoming: listed('incoming'),
    sent: listed('sent'),
    blocked: listed('blocked'),
  };
}

export async function readCircle(context: Context, viewerId: string) {
  const parts = await Promise.all([
    readMembers(context, viewerId),
    readContacts(context, viewerId),
  ]);
  return circleOf(...parts);
}
