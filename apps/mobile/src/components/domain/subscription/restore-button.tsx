import { useMutation } from '@tanstack/react-query';
import { Button } from '~/components/ui/button';
import { showErrorToast, showToast } from '~/components/ui/toast';
import { useAccount } from '~/hooks/use-account';
import { billingFor } from '~/lib/billing';

export function RestoreButton() {
  const { mutate, isPending } = useMutation({
    mutationFn: billingFor(useAccount()).restore,
    onSuccess: ({ premium }) =>
      showToast(premium ? 'Premium is active.' : 'This account has no subscription to restore.'),
    onError: ({ message }) => showErrorToast(message),
  });
  return (
    <Button variant="quiet" label="Restore purchases" busy={isPending} onPress={() => mutate()} />
  );
}
