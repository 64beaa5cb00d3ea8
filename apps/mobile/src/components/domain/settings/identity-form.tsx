import { handleCheckQuery } from '@pouch/core/profile/queries';
import { HANDLE_TAKEN, handleSchema, identitySchema } from '@pouch/shared/profile/schemas';
import { useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { Column } from '~/components/layout/stack';
import { FormField } from '~/components/patterns/form';
import { TextField } from '~/components/ui/text-field';
import { useAccount, useMe } from '~/hooks/use-account';
import { useForm } from '~/hooks/use-form';
import { useSettled } from '~/hooks/use-settled';

const HANDLE_HINT = 'Friends find you by it. 3 to 20 letters, digits or _.';

export function useIdentityForm(save: (identity: z.infer<typeof identitySchema>) => Promise<void>) {
  const { profile } = useMe();
  return useForm({
    schema: identitySchema,
    initialValues: { displayName: profile?.displayName ?? '', handle: profile?.handle ?? '' },
    onSubmit: save,
  });
}

/** What to say of a handle while it is typed. Saving is what decides, so a failed check is silent. */
function useHandleVerdict(text: string): { hint?: string; error?: string } {
  const parsed = handleSchema.safeParse(text);
  const handle = parsed.data ?? '';
  const settled = useSettled(handle);
  const { profile } = useMe();
  const isNew = handle !== '' && handle !== profile?.handle;
  const { data: check } = useQuery({
    ...handleCheckQuery(useAccount(), settled),
    enabled: isNew && settled === handle,
  });
  if (parsed.error) {
    return { error: parsed.error.issues.find(({ code }) => code !== 'too_small')?.message };
  }
  if (!isNew || check?.handle !== handle) return {};
  return check.available ? { hint: `@${handle} is available.` } : { error: HANDLE_TAKEN.message };
}

export function IdentityFields({ form }: { form: ReturnType<typeof useIdentityForm> }) {
  const verdict = useHandleVerdict(form.values.handle);
  return (
    <Column gap={16}>
      <FormField
        form={form}
        name="displayName"
        label="Display name"
        autoCapitalize="words"
        autoComplete="given-name"
      />
      <TextField
        label="Handle"
        prefix="@"
        value={form.values.handle}
        // The field shows its own @.
        onChangeText={(text) => form.setValue('handle', text.replace(/^\s*@/, ''))}
        onSubmitEditing={form.submit}
        hint={verdict.hint ?? HANDLE_HINT}
        error={form.errorOf('handle') ?? verdict.error}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
    </Column>
  );
}
