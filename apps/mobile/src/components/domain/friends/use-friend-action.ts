import { actOnPerson, type FriendAction } from '@pouch/core/friends/actions';
import type { Person } from '@pouch/shared/friends/schemas';
import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '~/components/ui/toast';
import { useAccount } from '~/hooks/use-account';
import { messageOf } from '~/lib/message-of';

/** Gives the props of the button for an action. While one is under way, the others wait. */
export function useFriendAction({ handle }: Person) {
  const account = useAccount();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (action: FriendAction) => actOnPerson(account, action, handle),
    onError: (error) => showErrorToast(messageOf(error)),
  });
  return (action: FriendAction) => ({
    onPress: () => mutate(action),
    busy: isPending && variables === action,
    disabled: isPending && variables !== action,
  });
}
