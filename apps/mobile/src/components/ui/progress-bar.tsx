import { cx } from 'class-variance-authority';
import { View } from 'react-native';

const fills = { primary: 'bg-primary', good: 'bg-good', warning: 'bg-warning' };

type Props = { label: string; value: number; max: number; tone?: keyof typeof fills };

export function ProgressBar({ label, value, max, tone = 'primary' }: Props) {
  const shown = Math.min(Math.max(value, 0), max);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={max > 0 ? Math.round((shown / max) * 100) : 0}
      className="h-1 overflow-hidden rounded-full bg-line"
    >
      <View
        className={cx('h-full rounded-full', fills[tone])}
        style={{ width: `${max > 0 ? (shown / max) * 100 : 0}%` }}
      />
    </View>
  );
}
