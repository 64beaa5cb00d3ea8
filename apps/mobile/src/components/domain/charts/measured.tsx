import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

type Props = { height: number; children: (width: number) => ReactNode };

/** Holds its height from the first frame, and fills it once the width is known. */
export function Measured({ height, children }: Props) {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="measured"
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && children(width)}
    </View>
  );
}
