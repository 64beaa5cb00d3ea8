import type { Friend, Person } from '@pouch/shared/friends/schemas';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { Grid } from '~/components/layout/grid';
import { Column } from '~/components/layout/stack';
import { ListRow } from '~/components/patterns/list-row';
import { Avatar } from '~/components/ui/avatar';
import { Button } from '~/components/ui/button';
import { formatNumber } from '~/lib/format';
import { PersonSheet, type Tie } from './person-sheet';
import { useFriendAction } from './use-friend-action';

type Props = { person: Person };

const contentOf = ({ displayName, handle }: Person) => ({
  title: displayName,
  detail: `@${handle}`,
  leading: <Avatar name={displayName} />,
});

type PersonRowProps = Props & { value?: string; tie?: Tie; children?: ReactNode };

/** Buttons go beneath a row, so that the name has room. */
function Actions({ children }: { children: ReactNode }) {
  return (
    <Column className="pb-3">
      <Grid narrowest={100}>{children}</Grid>
    </Column>
  );
}

/** Opens the person's sheet. Its children are buttons. */
function PersonRow({ person, value, tie, children }: PersonRowProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow {...contentOf(person)} value={value} onPress={() => setOpen(true)} />
      {children ? <Actions>{children}</Actions> : null}
      <PersonSheet open={open} person={person} tie={tie} onClose={() => setOpen(false)} />
    </>
  );
}

function todayOf({ shares, todayCount }: Friend) {
  if (!shares) return 'Private';
  return todayCount === null ? 'No data' : `${formatNumber(todayCount)} today`;
}

export function FriendRow({ person }: { person: Friend }) {
  return <PersonRow person={person} value={todayOf(person)} tie="friend" />;
}

export function SentRow({ person }: Props) {
  return <PersonRow person={person} value="Waiting" tie="request" />;
}

export function IncomingRow({ person }: Props) {
  const action = useFriendAction(person);
  const name = person.displayName;
  return (
    <PersonRow person={person}>
      <Button size="small" label="Accept" aria-label={`Accept ${name}`} {...action('accept')} />
      <Button
        size="small"
        variant="outline"
        label="Decline"
        aria-label={`Decline ${name}`}
        {...action('decline')}
      />
    </PersonRow>
  );
}

export function StrangerRow({ person }: Props) {
  const action = useFriendAction(person);
  return (
    <PersonRow person={person}>
      <Button size="small" icon={UserPlus} label="Send request" {...action('request')} />
    </PersonRow>
  );
}

export function BlockedRow({ person }: Props) {
  const action = useFriendAction(person);
  return (
    <>
      <ListRow {...contentOf(person)} />
      <Actions>
        <Button
          size="small"
          variant="outline"
          label="Unblock"
          aria-label={`Unblock ${person.displayName}`}
          {...action('unblock')}
        />
      </Actions>
    </>
  );
}
