import { View } from 'react-native';
import { Text } from './text';

export function Divider({ label }: { label?: string }) {
  if (!label) return <View className="h-px bg-line" />;
  return (
    <View className="flex-row items-center gap-2">
      <View className="h-px flex-1 bg-edge" />
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View className="h-px flex-1 bg-edge" />
    </View>
  );
}
