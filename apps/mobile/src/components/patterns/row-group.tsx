import { cx } from 'class-variance-authority';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { cardSurface } from '../ui/card';

/** A card of rows with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View className={cx(cardSurface, 'px-4')}>
      {Children.map(Children.toArray(children), (row, position) => (
        <View className={position > 0 ? 'border-t border-line' : ''}>{row}</View>
      ))}
    </View>
  );
}
