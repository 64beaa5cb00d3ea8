import { changeProfile } from '@pouch/core/profile/writes';
import type { ProfileChange } from '@pouch/shared/profile/schemas';
import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '~/components/ui/toast';
import { messageOf } from '~/lib/message-of';
import { useAccount, useMe } from './use-account';

/** A change shows at once. If the server does not take it, it goes back and a toast says why. */
export function useProfileChange() {
  const account = useAccount();
  const { profile } = useMe();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (change: ProfileChange) => changeProfile(account, change),
    onError: (error) => showErrorToast(messageOf(error)),
    // One at a time, so that quick changes reach the server in the order they were made.
    scope: { id: 'profile' },
  });
  return { profile: { ...profile, ...(isPending && variables) }, change: mutate };
}
