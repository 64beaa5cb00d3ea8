import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { Form } from '~/hooks/use-form';
import { TextField, type TextFieldProps } from '../ui/text-field';
import { Notice } from './notice';

type Props<Name extends string> = Omit<TextFieldProps, 'value' | 'error'> & {
  name: Name;
  form: NoInfer<
    Pick<Form<Record<Name, string>>, 'values' | 'errorOf' | 'submit'> & {
      setValue: (name: Name, text: string) => void;
    }
  >;
};

/** A text field bound to one of a form's values. The return key submits the form. */
export function FormField<Name extends string>({
  form,
  name,
  onChangeText,
  ...props
}: Props<Name>) {
  return (
    <TextField
      value={form.values[name]}
      error={form.errorOf(name)}
      onChangeText={(text) => {
        form.setValue(name, text);
        onChangeText?.(text);
      }}
      onSubmitEditing={props.multiline ? undefined : form.submit}
      {...props}
    />
  );
}

/** Why the last submit failed, when no one field is at fault. */
export function FormError({ form }: { form: { error?: string } }) {
  return form.error ? <Notice icon={CircleAlert} tone="danger" message={form.error} /> : null;
}
