import { signInByPassword } from '@pouch/core/sign-in/by-email';
import { passwordSignInSchema } from '@pouch/shared/sign-in/schemas';
import { router } from 'expo-router';
import { useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Screen } from '~/components/layout/screen';
import { Row } from '~/components/layout/stack';
import { FormError, FormField } from '~/components/patterns/form';
import { Button } from '~/components/ui/button';
import { useForm } from '~/hooks/use-form';
import { client } from '~/lib/client';
import { keepTyped, useAttempt } from './attempt';
import { passwordField, usernameField } from './field-hints';

export function PasswordSignInScreen() {
  const [{ typed }] = useState(useAttempt.getState);
  const form = useForm({
    schema: passwordSignInSchema,
    initialValues: { email: typed, password: '' },
    onSubmit: (proof) => signInByPassword(client, proof),
  });

  return (
    <Screen title="Sign in with a password">
      <FormField
        form={form}
        name="email"
        {...usernameField}
        autoFocus={!typed}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() =>
          form.values.password ? form.submit() : KeyboardController.setFocusTo('next')
        }
        onChangeText={keepTyped}
      />
      <FormField form={form} name="password" {...passwordField} autoFocus={Boolean(typed)} />
      <FormError form={form} />
      <Button label="Sign in" busy={form.busy} onPress={form.submit} />
      <Row justify="center" gap={0} wrap>
        <Button
          variant="quiet"
          size="small"
          label="Forgot password"
          onPress={() => router.navigate('/forgot-password')}
        />
        <Button
          variant="quiet"
          size="small"
          label="Create an account"
          onPress={() => router.navigate('/sign-up')}
        />
      </Row>
    </Screen>
  );
}
