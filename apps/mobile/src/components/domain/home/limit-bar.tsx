import { cx } from 'class-variance-authority';
import { View } from 'react-native';

/** Past this, segments would be slivers, so each run of one colour becomes a single bar. */
const MOST_SEGMENTS = 24;

export function LimitBar({ count, limit }: { count: number; limit: number }) {
  const runs = [
    { size: Math.min(count, limit), fill: 'bg-primary' },
    { size: count - limit, fill: 'bg-warning' },
    { size: Math.max(limit - count, count === 0 ? 1 : 0), fill: 'bg-line' },
  ].filter(({ size }) => size > 0);
  const segments =
    Math.max(count, limit) > MOST_SEGMENTS
      ? runs
      : runs.flatMap(({ size, fill }) => Array.from({ length: size }, () => ({ size: 1, fill })));

  return (
    <View aria-hidden className="h-2 flex-row gap-1">
      {segments.map(({ size, fill }, position) => (
        <View key={position} className={cx('rounded-full', fill)} style={{ flex: size }} />
      ))}
    </View>
  );
}
