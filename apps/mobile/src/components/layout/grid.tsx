import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const narrowestCell = 130;

/** Two equal columns, or one when the text is too large for two. */
export function Grid({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.map(children, (child) =>
        child ? (
          <View className="grow basis-2/5" style={{ minWidth: narrowestCell * fontScale }}>
            {child}
          </View>
        ) : null,
      )}
    </View>
  );
}
