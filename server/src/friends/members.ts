import { addDays, localDay } from '@pouch/shared/days';
import type { Person } from '@pouch/shared/friends/schemas';
import type { RecentUse } from '@pouch/shared/leaderboard/ranking';
import type { Context } from '../context';
import type { Statement } from '../database/database';

/**
 * $1 is the viewer, and $2 a day early enough to cover the last week in every zone. The work is one
 * index range for each friend, however much else is stored. Private friends' entries are not read.
 */
const FRIENDS_AND_SELF: Statement = {
  name: 'friends_and_self',
  text: `
    select id, handle, display_name as "displayName", timezone, last_synced_at as "lastSyncedAt",
      share_with_friends as shares, show_on_leaderboard as appears,
      (select json_object_agg(day, count) from (
        select day, count(*) from log_entries
        where is_shown and user_id = users.id and day >= $2::date and deleted_at is null
        group by day) days) as counts,
      (select json_agg(json_build_object('plans', plans, 'endedOn', ended_on) order by position)
        from goals
        where is_shown and user_id = users.id and (ended_on is null or ended_on > $2::date)) as goals
    from users,
      lateral (select id = $1::uuid or share_with_friends or show_on_leaderboard as is_shown) privacy
    where deleted_requested_at is null and handle is not null and id = any(array(
      select $1::uuid
      union all select addressee_id from friendships where requester_id = $1::uuid and status = 'accepted'
      union all select requester_id from friendships where addressee_id = $1::uuid and status = 'accepted'))
    order by lower(display_name), handle`,
};

interface Identity extends Person {
  id: string;
  shares: boolean;
  appears: boolean;
}

interface Row extends Identity {
  timezone: string;
  lastSyncedAt: Date | null;
  counts: RecentUse['counts'] | null;
  goals: RecentUse['goals'] | null;
}

export interface Member extends Identity {
  isYou: boolean;
  use: RecentUse;
}

/** The viewer and their accepted friends, by name. This is the only reader of another user's use. */
export async function readMembers({ database, now }: Context, viewerId: string): Promise<Member[]> {
  const time = now();
  const since = addDays(localDay(time, 'UTC'), -7);
  const rows = await database.run<Row>(FRIENDS_AND_SELF, [viewerId, since]);
  return rows.map(({ timezone, lastSyncedAt, counts, goals, ...identity }) => ({
    ...identity,
    isYou: identity.id === viewerId,
    use: {
      today: localDay(time, timezone),
      lastSyncedOn: lastSyncedAt && localDay(lastSyncedAt.getTime(), timezone),
      counts: counts ?? {},
      goals: goals ?? [],
    },
  }));
}
