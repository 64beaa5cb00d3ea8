import { ClockInput } from './clock-input';
import type { ClockInputProps } from './clock-input-props';
import { Field, type FieldProps } from './field';

type Props = FieldProps & Omit<ClockInputProps, 'mode'>;

function ClockField({ hint, error, ...input }: FieldProps & ClockInputProps) {
  return (
    <Field label={input.label} hint={hint} error={error}>
      <ClockInput {...input} />
    </Field>
  );
}

/** Its value is a day, such as `2026-09-15`. */
export function DateField(props: Props) {
  return <ClockField mode="date" {...props} />;
}

/** Its value is a 24-hour time, such as `20:05`. */
export function TimeField(props: Omit<Props, 'min' | 'max'>) {
  return <ClockField mode="time" {...props} />;
}
