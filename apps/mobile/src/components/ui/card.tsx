import { cx } from 'class-variance-authority';
import { View, type ViewProps } from 'react-native';

export const cardSurface = 'rounded-lg border border-line bg-card';

export function Card({ className, ...props }: ViewProps) {
  return <View className={cx(cardSurface, 'gap-3 p-4', className)} {...props} />;
}
