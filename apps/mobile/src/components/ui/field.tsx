import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorText } from './error-text';
import { Text } from './text';

export type FieldProps = { label: string; hint?: string; error?: string };

export const fieldSurface = 'min-h-12 rounded-md border bg-raised';

/** A label above any control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <Text variant="small" weight="medium" tone="secondary">
        {label}
      </Text>
      {children}
      {error ? <ErrorText message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" weight="regular" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
