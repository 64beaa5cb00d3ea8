import { cx } from 'class-variance-authority';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = {
  label: string;
  onPress: () => void;
  /** Makes the chip one choice among several. Without it, the chip is a button. */
  selected?: boolean;
  icon?: Glyph;
  'aria-label'?: string;
};

export function Chip({ label, onPress, selected, icon, 'aria-label': name }: Props) {
  const tone = selected === false ? 'secondary' : 'primary';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={name}
      onPress={() => onPress()}
      className="max-w-full shrink justify-center py-1"
    >
      <View
        className={cx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-sheet border px-3.5 py-1',
          selected ? 'border-muted bg-edge' : 'border-edge',
        )}
      >
        <Text
          variant="small"
          weight="medium"
          tone={tone}
          numberOfLines={selected === undefined ? 1 : undefined}
        >
          {label}
        </Text>
        {icon && <Icon icon={icon} size={14} />}
      </View>
    </Touchable>
  );
}
