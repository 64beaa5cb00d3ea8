import { CODE_DIGITS, passwordChangeSchema } from '@pouch/shared/sign-in/schemas';
import { FormError, FormField } from '~/components/patterns/form';
import { Button } from '~/components/ui/button';
import { Text } from '~/components/ui/text';
import { TextField } from '~/components/ui/text-field';
import { useForm } from '~/hooks/use-form';
import { tidyCode } from './code-form';
import { codeField, newPasswordField, usernameField } from './field-hints';
import { ResendButton } from './resend-button';

type Props = {
  email: string;
  submitLabel: string;
  onSubmit: (change: { code: string; password: string }) => Promise<void>;
};

/** The code and the password go together, so neither waits on the server for the other. */
export function NewPasswordForm({ email, submitLabel, onSubmit }: Props) {
  const form = useForm({
    schema: passwordChangeSchema,
    initialValues: { code: '', password: '' },
    onSubmit,
  });

  return (
    <>
      <Text tone="secondary">
        Enter the {CODE_DIGITS}-digit code that we emailed you, and choose a password.
      </Text>
      <TextField {...usernameField} value={email} readOnly />
      <FormField
        form={form}
        name="code"
        {...codeField}
        autoFocus
        onChangeText={(text) => form.setValue('code', tidyCode(text))}
      />
      <FormField form={form} name="password" {...newPasswordField} />
      <FormError form={form} />
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
      <ResendButton email={email} onSent={() => form.setValue('code', '')} />
    </>
  );
}
