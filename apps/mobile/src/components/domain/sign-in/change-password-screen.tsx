import { changePassword, sendCode } from '@pouch/core/sign-in/by-email';
import { addressSchema } from '@pouch/shared/sign-in/schemas';
import { useState } from 'react';
import { goBack, Screen } from '~/components/layout/screen';
import { FormError } from '~/components/patterns/form';
import { Button } from '~/components/ui/button';
import { Text } from '~/components/ui/text';
import { showToast } from '~/components/ui/toast';
import { useAccount, useMe } from '~/hooks/use-account';
import { useForm } from '~/hooks/use-form';
import { client } from '~/lib/client';
import { NewPasswordForm } from './new-password-form';

export function ChangePasswordScreen() {
  const account = useAccount();
  const { email, hasPassword } = useMe();
  const [isSent, setSent] = useState(false);
  const request = useForm({
    schema: addressSchema,
    initialValues: { email },
    onSubmit: () => sendCode(client, email).then(() => setSent(true)),
  });

  async function save(change: { code: string; password: string }) {
    await changePassword(account, change);
    showToast('Password saved. Other devices are signed out.');
    goBack();
  }

  return (
    <Screen title={hasPassword ? 'Change password' : 'Set a password'}>
      {isSent ? (
        <NewPasswordForm email={email} submitLabel="Save password" onSubmit={save} />
      ) : (
        <>
          <Text tone="secondary">
            To make sure that it’s you, we’ll first email a code to{' '}
            <Text weight="medium">{email}</Text>
          </Text>
          <Text tone="secondary">A new password signs your other devices out.</Text>
          <FormError form={request} />
          <Button label="Email me a code" busy={request.busy} onPress={request.submit} />
        </>
      )}
    </Screen>
  );
}
