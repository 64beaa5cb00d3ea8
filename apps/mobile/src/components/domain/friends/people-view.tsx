import { circleQuery } from '@pouch/core/friends/queries';
import type { Circle } from '@pouch/shared/friends/schemas';
import { tidyHandle } from '@pouch/shared/profile/schemas';
import { useQuery } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { BlankState } from '~/components/patterns/blank-state';
import { type Group, GroupedList } from '~/components/patterns/grouped-list';
import { Loaded } from '~/components/patterns/loaded';
import { SearchField } from '~/components/patterns/search-field';
import { useAccount, useMe } from '~/hooks/use-account';
import { BlockedRow, FriendRow, IncomingRow, SentRow } from './person-rows';
import { PrivacyOffer } from './privacy-offer';
import { SearchResult } from './search-result';

const groupsOf = ({ friends, incoming, sent, blocked }: Circle, ownHandle: string): Group[] => [
  {
    label: 'Requests',
    rows: incoming.map((person) => <IncomingRow key={person.handle} person={person} />),
  },
  {
    label: 'Friends',
    note: ownHandle,
    rows: friends.map((person) => <FriendRow key={person.handle} person={person} />),
  },
  {
    label: 'Sent requests',
    rows: sent.map((person) => <SentRow key={person.handle} person={person} />),
  },
  {
    label: 'Blocked',
    rows: blocked.map((person) => <BlockedRow key={person.handle} person={person} />),
  },
];

export function PeopleView({ active }: { active: boolean }) {
  const query = useQuery({ ...circleQuery(useAccount()), enabled: active });
  const ownHandle = `Your handle is @${useMe().profile?.handle}.`;
  const [text, setText] = useState('');
  const listed = tidyHandle(text) ? undefined : query.data;

  return (
    <GroupedList
      header={
        <>
          <SearchField label="Find by handle" value={text} onChangeText={setText} maxLength={40} />
          <Loaded query={query}>
            {(circle) =>
              listed ? (
                circle.friends.length > 0 && <PrivacyOffer />
              ) : (
                <SearchResult text={text} circle={circle} />
              )
            }
          </Loaded>
        </>
      }
      groups={listed ? groupsOf(listed, ownHandle) : []}
      footer={
        listed?.friends.length === 0 && (
          <BlankState
            icon={Users}
            title="No friends yet"
            line={`Find a friend by their handle, or let them find you. ${ownHandle}`}
          />
        )
      }
    />
  );
}
