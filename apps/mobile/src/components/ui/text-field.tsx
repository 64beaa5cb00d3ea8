import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { Field, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { Input, type InputProps } from './input';
import { Text } from './text';

export type TextFieldProps = FieldProps &
  Omit<InputProps, 'leading' | 'trailing'> & { prefix?: string; suffix?: string };

export function TextField({
  label,
  hint,
  error,
  prefix,
  suffix,
  secureTextEntry,
  ...props
}: TextFieldProps) {
  const [revealed, setRevealed] = useState(false);
  const revealButton = secureTextEntry && (
    <IconButton
      icon={revealed ? EyeOff : Eye}
      label={revealed ? 'Hide what you typed' : 'Show what you typed'}
      onPress={() => setRevealed(!revealed)}
    />
  );
  const unit = suffix ? (
    <Text tone="muted" className="pr-3">
      {suffix}
    </Text>
  ) : null;

  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !revealed}
        leading={prefix ? <Text tone="muted">{prefix}</Text> : null}
        trailing={revealButton || unit}
        {...props}
      />
    </Field>
  );
}
