import type { Space } from '@pouch/shared/design/tokens';
import { cva, cx, type VariantProps } from 'class-variance-authority';
import { View, type ViewProps } from 'react-native';

const flex = cva('', {
  variants: {
    align: {
      start: 'items-start',
      center: 'items-center',
      end: 'items-end',
      baseline: 'items-baseline',
      stretch: 'items-stretch',
    },
    justify: { center: 'justify-center', end: 'justify-end', between: 'justify-between' },
    grow: { true: 'flex-1' },
    wrap: { true: 'flex-wrap' },
  },
});

type Props = ViewProps & VariantProps<typeof flex> & { gap?: Space };

/** Children from top to bottom. */
export function Column({
  gap = 12,
  align,
  justify,
  grow,
  wrap,
  className,
  style,
  ...props
}: Props) {
  return (
    <View
      className={flex({ align, justify, grow, wrap, className })}
      style={[{ gap }, style]}
      {...props}
    />
  );
}

/** Children side by side. */
export function Row({ gap = 8, align = 'center', className, ...props }: Props) {
  return <Column gap={gap} align={align} className={cx('flex-row', className)} {...props} />;
}
