import { cx } from 'class-variance-authority';
import { Icon, type Glyph } from './icon';
import type { Tone } from './text';
import { Touchable } from './touchable';

type Props = {
  icon: Glyph;
  label: string;
  onPress: () => void;
  tone?: Tone;
  size?: number;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, tone, size, disabled }: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={cx('items-center justify-center', disabled && 'opacity-30')}
    >
      <Icon icon={icon} tone={tone} size={size} />
    </Touchable>
  );
}
