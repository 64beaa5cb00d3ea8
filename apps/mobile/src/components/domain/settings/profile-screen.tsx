import { changeProfile } from '@pouch/core/profile/writes';
import { Screen } from '~/components/layout/screen';
import { Button } from '~/components/ui/button';
import { useAccount } from '~/hooks/use-account';
import { useDiscardGuard } from '~/hooks/use-discard-guard';
import { IdentityFields, useIdentityForm } from './identity-form';

export function ProfileScreen() {
  const account = useAccount();
  const form = useIdentityForm(async (identity) => {
    await changeProfile(account, identity);
    leave();
  });
  const leave: () => void = useDiscardGuard(form.dirty);
  return (
    <Screen title="Profile" footer={<Button label="Save" busy={form.busy} onPress={form.submit} />}>
      <IdentityFields form={form} />
    </Screen>
  );
}
