import { ratingActions } from '@pouch/core/ratings/queries';
import { MAX_NOTE_LENGTH, type OwnRating, ratingWriteSchema } from '@pouch/shared/ratings/schemas';
import { useMutation } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { Section } from '~/components/layout/section';
import { confirm } from '~/components/patterns/confirm';
import { FormField } from '~/components/patterns/form';
import { Notice } from '~/components/patterns/notice';
import { SubmitButton } from '~/components/patterns/submit-button';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { Field } from '~/components/ui/field';
import { showErrorToast, showToast } from '~/components/ui/toast';
import { useAccount } from '~/hooks/use-account';
import { useDiscardGuard } from '~/hooks/use-discard-guard';
import { useForm } from '~/hooks/use-form';
import { StarPicker } from './stars';

const WHY_HIDDEN = {
  in_review: 'Your note is hidden until it has been reviewed. Your stars count.',
  removed: 'Your note was taken down after review. Your stars count.',
};

const REMOVE = {
  title: 'Remove your rating?',
  message: 'Your stars and your note are deleted.',
  confirmLabel: 'Remove',
  danger: true,
};

export function RatingForm({ productId, own }: { productId: string; own: OwnRating | null }) {
  const { rate, withdraw } = ratingActions(useAccount(), productId);
  const form = useForm({
    schema: ratingWriteSchema,
    initialValues: { stars: own?.stars ?? 0, note: own?.note ?? '' },
    async onSubmit(rating) {
      await rate(rating);
      showToast('Rating saved');
    },
  });
  const removal = useMutation({
    mutationFn: withdraw,
    onError: ({ message }) => showErrorToast(message),
  });
  useDiscardGuard(form, false);
  const length = Array.from(form.values.note).length;

  return (
    <Section label="Your rating">
      <Card>
        <Field label="Stars" error={form.errorOf('stars')}>
          <StarPicker value={form.values.stars} onChange={(to) => form.setValue('stars', to)} />
        </Field>
        <FormField
          form={form}
          name="note"
          label="Note (optional)"
          hint={`${length} of ${MAX_NOTE_LENGTH}. Only friends see who wrote it.`}
          multiline
        />
        {own && own.noteStatus !== 'shown' && (
          <Notice icon={EyeOff} tone="warning" message={WHY_HIDDEN[own.noteStatus]} />
        )}
        {(!own || form.dirty) && <SubmitButton form={form} label="Save rating" />}
        {own && !form.dirty && (
          <Button
            variant="outline"
            label="Remove rating"
            busy={removal.isPending}
            onPress={() => void confirm(REMOVE).then((isSure) => isSure && removal.mutate())}
          />
        )}
      </Card>
    </Section>
  );
}
