import { CODE_DIGITS, codeSchema, digitsOf } from '@pouch/shared/sign-in/schemas';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { FormError, FormField } from '~/components/patterns/form';
import { Button } from '~/components/ui/button';
import { Text } from '~/components/ui/text';
import { useForm } from '~/hooks/use-form';
import { codeField } from './field-hints';
import { ResendButton } from './resend-button';

const schema = z.object({ code: codeSchema });

/** A code that is pasted after a refused one takes its place. */
export function tidyCode(text: string) {
  const digits = digitsOf(text);
  return digits.length === 2 * CODE_DIGITS
    ? digits.slice(CODE_DIGITS)
    : digits.slice(0, CODE_DIGITS);
}

type Props = { email: string; onSubmit: (proof: { code: string }) => Promise<void> };

/** Submits itself on the last digit. */
export function CodeForm({ email, onSubmit }: Props) {
  const form = useForm({ schema, initialValues: { code: '' }, onSubmit });
  const { code } = form.values;
  const submit = useEffectEvent(form.submit);
  useEffect(() => {
    if (code.length === CODE_DIGITS) submit();
  }, [code]);

  return (
    <>
      <Text tone="secondary">
        Enter the {CODE_DIGITS}-digit code that we sent to <Text weight="medium">{email}</Text>
      </Text>
      <FormField
        form={form}
        name="code"
        {...codeField}
        autoFocus
        onChangeText={(text) => form.setValue('code', tidyCode(text))}
      />
      <FormError form={form} />
      <Button label="Continue" busy={form.busy} onPress={form.submit} />
      <ResendButton email={email} onSent={form.reset} />
    </>
  );
}
