import type { Form } from '~/hooks/use-form';
import { Button } from '../ui/button';
import { FormError } from './form';

type Props = { form: Pick<Form<object>, 'error' | 'busy' | 'submit'>; label: string };

/** A failed save is shown right above the button, where it cannot be scrolled out of sight. */
export function SubmitButton({ form, label }: Props) {
  return (
    <>
      <FormError form={form} />
      <Button label={label} busy={form.busy} onPress={form.submit} />
    </>
  );
}
