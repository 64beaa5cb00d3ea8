import { leaderboardsQuery } from '@pouch/core/friends/queries';
import type { LeaderboardPeriod, LeaderboardRow } from '@pouch/shared/leaderboard/schemas';
import { useQuery } from '@tanstack/react-query';
import Trophy from 'lucide-react-native/icons/trophy';
import { BlankState } from '~/components/patterns/blank-state';
import { GroupedList } from '~/components/patterns/grouped-list';
import { ListRow } from '~/components/patterns/list-row';
import { Loaded } from '~/components/patterns/loaded';
import { Avatar } from '~/components/ui/avatar';
import { Text } from '~/components/ui/text';
import { useAccount, useMe } from '~/hooks/use-account';
import { describeStanding } from './standing';

const titles = { daily: 'Leaderboard · Today', weekly: 'Leaderboard · Last 7 days' };
const HOW_RANKED =
  'Ranked by how far each person is under their own limit, then by fewest pouches.';

type Props = { active: boolean; period: LeaderboardPeriod; onFindFriends: () => void };

export function LeaderboardView({ active, period, onFindFriends }: Props) {
  const query = useQuery({ ...leaderboardsQuery(useAccount()), enabled: active });
  const { profile } = useMe();
  const ownPrivacy = profile?.showOnLeaderboard ? '' : ' Only you can see your row.';
  const rows = query.data?.[period];

  return (
    <GroupedList
      header={<Loaded query={query}>{() => null}</Loaded>}
      groups={[
        {
          label: titles[period],
          note: HOW_RANKED + ownPrivacy,
          rows: rows?.map((row) => <StandingRow key={row.handle} row={row} />) ?? [],
        },
      ]}
      footer={
        rows?.every(({ isYou }) => isYou) && (
          <BlankState
            icon={Trophy}
            title="Only you so far"
            line="Friends are listed here once they choose to appear on leaderboards."
            action={{ label: 'Find friends', onPress: onFindFriends }}
          />
        )
      }
    />
  );
}

function StandingRow({ row }: { row: LeaderboardRow }) {
  const { rank, displayName, isYou } = row;
  return (
    <ListRow
      title={isYou ? `${displayName} (you)` : displayName}
      detail={describeStanding(row)}
      leading={
        <>
          <Text
            variant="strong"
            tone={isYou ? 'primary' : 'secondary'}
            align="center"
            className="min-w-5 shrink-0"
          >
            {rank ?? '–'}
          </Text>
          <Avatar name={displayName} own={isYou} />
        </>
      }
    />
  );
}
