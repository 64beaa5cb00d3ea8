import { changeProfile } from '@pouch/core/profile/writes';
import { useState } from 'react';
import { Screen } from '~/components/layout/screen';
import { SubmitButton } from '~/components/patterns/submit-button';
import { useAccount } from '~/hooks/use-account';
import { useDiscardGuard } from '~/hooks/use-discard-guard';
import { IdentityFields, useIdentityForm } from './identity-form';

export function ProfileScreen() {
  const account = useAccount();
  const [isSaved, setSaved] = useState(false);
  const form = useIdentityForm(async (identity) => {
    await changeProfile(account, identity);
    setSaved(true);
  });
  useDiscardGuard(form, isSaved);
  return (
    <Screen title="Profile" footer={<SubmitButton form={form} label="Save" />}>
      <IdentityFields form={form} />
    </Screen>
  );
}
