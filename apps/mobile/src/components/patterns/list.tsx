import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '../ui/divider';

const Gap = () => <View className="h-2.5" />;
const Line = () => <Divider />;

/** A list of any length, for a Page or Screen with `scroll={false}`. Cards get gaps, rows lines. */
export function List<Item>({ cards, ...props }: FlashListProps<Item> & { cards?: boolean }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      ItemSeparatorComponent={cards ? Gap : Line}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      // Otherwise a new first row is added out of sight, above the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottom + 24 }}
      {...props}
    />
  );
}
