import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/text';

type Props = { label?: string; action?: ReactNode; note?: string; children: ReactNode };

export function Section({ label, action, note, children }: Props) {
  return (
    <View className="gap-2">
      {label ? (
        <View className="flex-row items-center gap-2">
          <Text role="heading" variant="label" grow>
            {label}
          </Text>
          {action}
        </View>
      ) : null}
      {children}
      {note ? (
        <Text variant="caption" weight="regular" tone="muted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
