import { sendCode } from '@pouch/core/sign-in/by-email';
import { addressSchema } from '@pouch/shared/sign-in/schemas';
import { router } from 'expo-router';
import { useState } from 'react';
import { Screen } from '~/components/layout/screen';
import { FormError, FormField } from '~/components/patterns/form';
import { Button } from '~/components/ui/button';
import { Text } from '~/components/ui/text';
import { useForm } from '~/hooks/use-form';
import { client } from '~/lib/client';
import { keepTyped, type Purpose, useAttempt } from './attempt';
import { emailField } from './field-hints';

const WORDING: Record<Purpose, { title: string; lead: string }> = {
  'sign-in': {
    title: 'Continue with email',
    lead: 'We’ll email you a code that signs you in. If you’re new here, it makes your account.',
  },
  'sign-up': {
    title: 'Create an account',
    lead: 'We’ll email you a code to confirm your address. Then you choose a password.',
  },
  reset: {
    title: 'Forgot password',
    lead: 'We’ll email you a code to set a new password with. Your other devices will be signed out.',
  },
};

/** Asks where to send a code. Every purpose starts here, since none works without one. */
export function AddressScreen({ purpose }: { purpose: Purpose }) {
  const { title, lead } = WORDING[purpose];
  const [{ typed }] = useState(useAttempt.getState);
  const form = useForm({
    schema: addressSchema,
    initialValues: { email: typed },
    async onSubmit({ email }) {
      await sendCode(client, email);
      useAttempt.setState({ sent: { email, purpose } });
      router.push('/code');
    },
  });

  return (
    <Screen title={title}>
      <Text tone="secondary">{lead}</Text>
      <FormField
        form={form}
        name="email"
        {...emailField}
        autoFocus
        enterKeyHint="send"
        onChangeText={keepTyped}
      />
      <FormError form={form} />
      <Button label="Email me a code" busy={form.busy} onPress={form.submit} />
      {purpose === 'sign-in' && (
        <Button
          variant="quiet"
          label="Use a password instead"
          onPress={() => router.navigate('/email-password')}
        />
      )}
    </Screen>
  );
}
