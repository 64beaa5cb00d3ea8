import { cx } from 'class-variance-authority';
import { View } from 'react-native';
import { Icon, type Glyph } from '../ui/icon';
import { Text } from '../ui/text';

const grounds = {
  secondary: 'bg-raised',
  good: 'bg-good/10',
  warning: 'bg-warning/10',
  danger: 'bg-danger/10',
};

type Props = { message: string; icon?: Glyph; tone?: keyof typeof grounds };

export function Notice({ message, icon, tone = 'secondary' }: Props) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={cx('flex-row items-center gap-2.5 rounded-md px-3 py-2.5', grounds[tone])}
    >
      {icon && <Icon icon={icon} size={16} tone={tone} />}
      <Text variant="small" tone={tone} grow>
        {message}
      </Text>
    </View>
  );
}
