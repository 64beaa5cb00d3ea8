import { View } from 'react-native';
import { Spinner } from '../ui/spinner';

export function LoadingState({ label }: { label?: string }) {
  return (
    <View className="grow items-center justify-center py-12">
      <Spinner label={label} />
    </View>
  );
}
