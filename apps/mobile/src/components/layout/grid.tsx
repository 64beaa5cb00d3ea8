import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTextScale } from '../ui/text-scale';

type Props = {
  children: ReactNode;
  /** The least width of a cell, at the usual text size. */
  narrowest?: number;
};

/** Two equal columns, or one when the text is too large for two. */
export function Grid({ children, narrowest = 130 }: Props) {
  const textScale = useTextScale();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.map(children, (child) =>
        child ? (
          <View className="grow basis-2/5" style={{ minWidth: narrowest * textScale }}>
            {child}
          </View>
        ) : null,
      )}
    </View>
  );
}
