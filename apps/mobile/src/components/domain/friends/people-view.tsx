import { circleQuery } from '@pouch/core/friends/queries';
import type { Circle } from '@pouch/shared/friends/schemas';
import { tidyHandle } from '@pouch/shared/profile/schemas';
import { useQuery } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { Section } from '~/components/layout/section';
import { BlankState } from '~/components/patterns/blank-state';
import { Loaded } from '~/components/patterns/loaded';
import { RowGroup } from '~/components/patterns/row-group';
import { SearchField } from '~/components/patterns/search-field';
import { useAccount, useMe } from '~/hooks/use-account';
import { BlockedRow, FriendRow, IncomingRow, SentRow } from './person-rows';
import { PrivacyOffer } from './privacy-offer';
import { SearchResult } from './search-result';

export function PeopleView({ active }: { active: boolean }) {
  const query = useQuery({ ...circleQuery(useAccount()), enabled: active });
  const [text, setText] = useState('');
  return (
    <>
      <SearchField label="Find by handle" value={text} onChangeText={setText} maxLength={40} />
      <Loaded query={query}>
        {(circle) =>
          tidyHandle(text) ? <SearchResult text={text} circle={circle} /> : <Lists {...circle} />
        }
      </Loaded>
    </>
  );
}

function Lists({ friends, incoming, sent, blocked }: Circle) {
  const { profile } = useMe();
  const ownHandle = `Your handle is @${profile?.handle}.`;
  return (
    <>
      <Group label="Requests">
        {incoming.map((person) => (
          <IncomingRow key={person.handle} person={person} />
        ))}
      </Group>
      {friends.length > 0 ? (
        <PrivacyOffer />
      ) : (
        <BlankState
          icon={Users}
          title="No friends yet"
          line={`Find a friend by their handle, or let them find you. ${ownHandle}`}
        />
      )}
      <Group label="Friends" note={ownHandle}>
        {friends.map((friend) => (
          <FriendRow key={friend.handle} person={friend} />
        ))}
      </Group>
      <Group label="Sent requests">
        {sent.map((person) => (
          <SentRow key={person.handle} person={person} />
        ))}
      </Group>
      <Group label="Blocked">
        {blocked.map((person) => (
          <BlockedRow key={person.handle} person={person} />
        ))}
      </Group>
    </>
  );
}

function Group({ children, ...section }: { label: string; note?: string; children: ReactNode[] }) {
  if (children.length === 0) return null;
  return (
    <Section {...section}>
      <RowGroup>{children}</RowGroup>
    </Section>
  );
}
