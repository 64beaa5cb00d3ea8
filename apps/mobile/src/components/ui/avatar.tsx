import { cx } from 'class-variance-authority';
import { View } from 'react-native';
import { Text } from './text';

/** `own` marks the signed-in user. */
export function Avatar({ name, own }: { name: string; own?: boolean }) {
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      className={cx(
        'h-9 w-9 items-center justify-center rounded-full',
        own ? 'bg-primary' : 'bg-line',
      )}
    >
      <Text variant="small" weight="bold" tone={own ? 'page' : 'primary'} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
