import { personQuery } from '@pouch/core/friends/queries';
import type { Circle, Person } from '@pouch/shared/friends/schemas';
import { handleSchema, tidyHandle } from '@pouch/shared/profile/schemas';
import { useQuery } from '@tanstack/react-query';
import UserSearch from 'lucide-react-native/icons/user-search';
import { BlankState } from '~/components/patterns/blank-state';
import { LoadingState } from '~/components/patterns/loading-state';
import { Loaded } from '~/components/patterns/loaded';
import { RowGroup } from '~/components/patterns/row-group';
import { Text } from '~/components/ui/text';
import { useAccount, useMe } from '~/hooks/use-account';
import { useSettled } from '~/hooks/use-settled';
import { BlockedRow, FriendRow, IncomingRow, SentRow, StrangerRow } from './person-rows';

/** The row of someone who is on a list already, which needs no connection. */
function knownRow({ friends, incoming, sent, blocked }: Circle, handle: string) {
  const isThem = (person: Person) => person.handle === handle;
  const friend = friends.find(isThem);
  if (friend) return <FriendRow person={friend} />;
  for (const [list, Row] of [
    [incoming, IncomingRow],
    [sent, SentRow],
    [blocked, BlockedRow],
  ] as const) {
    const person = list.find(isThem);
    if (person) return <Row person={person} />;
  }
  return undefined;
}

export function SearchResult({ text, circle }: { text: string; circle: Circle }) {
  const { profile } = useMe();
  const handle = tidyHandle(text);
  const settled = useSettled(handle);
  const problem = handleSchema.safeParse(text).error?.issues[0]?.message;
  const hint = handle === profile?.handle ? 'That is your own handle.' : problem;
  if (hint) {
    return (
      <Text role="status" variant="small" tone="secondary">
        {hint}
      </Text>
    );
  }
  const row = knownRow(circle, handle);
  if (row) return <RowGroup>{row}</RowGroup>;
  return settled === handle ? <Lookup handle={handle} /> : <LoadingState />;
}

function Lookup({ handle }: { handle: string }) {
  const query = useQuery(personQuery(useAccount(), handle));
  return (
    <Loaded query={query}>
      {({ person }) =>
        person ? (
          <RowGroup>
            <StrangerRow person={person} />
          </RowGroup>
        ) : (
          <BlankState
            icon={UserSearch}
            title={`Nobody is @${handle}`}
            line="Only a whole handle finds someone. Your friend can see theirs in Settings."
          />
        )
      }
    </Loaded>
  );
}
