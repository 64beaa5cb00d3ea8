import type { Person } from '@pouch/shared/friends/schemas';
import { Column } from '~/components/layout/stack';
import { Button } from '~/components/ui/button';
import { Sheet } from '~/components/ui/sheet';
import { Text } from '~/components/ui/text';
import { useFriendAction } from './use-friend-action';

/** What the user could end without blocking: a friendship, or a request of their own. */
export type Tie = 'friend' | 'request';

type Props = { open: boolean; person: Person; tie?: Tie; onClose: () => void };

/** Its row leaves the list when an action succeeds, and takes the sheet along. */
export function PersonSheet({ open, person, tie, onClose }: Props) {
  const action = useFriendAction(person);
  return (
    <Sheet open={open} title={person.displayName} onClose={onClose}>
      <Text tone="secondary">
        Blocking hides you and @{person.handle} from each other, and ends any friendship or request.
        They are not told.
      </Text>
      <Column gap={8}>
        {tie && (
          <Button
            variant="outline"
            label={tie === 'friend' ? 'Remove friend' : 'Withdraw request'}
            {...action('remove')}
          />
        )}
        <Button variant="danger" label="Block" {...action('block')} />
        <Button variant="quiet" label="Cancel" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
