import { cx } from 'class-variance-authority';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';

const grounds = {
  secondary: 'bg-raised',
  good: 'bg-good/15',
  warning: 'bg-warning/15',
  danger: 'bg-danger/15',
};

type Props = { label: string; tone?: keyof typeof grounds; icon?: Glyph };

export function Badge({ label, tone = 'secondary', icon }: Props) {
  return (
    <View
      className={cx('shrink flex-row items-center gap-1 rounded-full px-2.5 py-1', grounds[tone])}
    >
      {icon && <Icon icon={icon} size={12} tone={tone} />}
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
