import { colors } from '@pouch/shared/design/tokens';
import { DashPathEffect, Path } from '@shopify/react-native-skia';

const dashes = [4, 4];

export function LimitLine({ path, left }: { path: string; left: number }) {
  if (!path) return null;
  return (
    <Path
      path={path}
      transform={[{ translateX: left }]}
      style="stroke"
      strokeWidth={1.5}
      color={colors.limit}
    >
      <DashPathEffect intervals={dashes} />
    </Path>
  );
}
