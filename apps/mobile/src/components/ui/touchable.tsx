import { cx } from 'class-variance-authority';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control but Button: a full-size target that dims while it is pressed. */
export function Touchable({ className, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={cx('min-h-touch min-w-touch active:opacity-60', className)}
      {...props}
    />
  );
}
