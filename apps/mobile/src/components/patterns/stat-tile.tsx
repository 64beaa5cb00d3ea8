import { cx } from 'class-variance-authority';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { cardSurface } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text, type Tone } from '../ui/text';
import { Touchable } from '../ui/touchable';

const tile = cx(cardSurface, 'grow gap-0.5 px-4 py-3.5');

type Props = { label: string; value: string; detail?: string; tone?: Tone; onPress?: () => void };

export function StatTile({ label, value, detail, tone, onPress }: Props) {
  const name = [label, value, detail].filter(Boolean).join(', ');
  const content = (
    <>
      <View className="mb-0.5 flex-row items-center">
        <Text variant="label" grow>
          {label}
        </Text>
        {onPress && <Icon icon={ChevronRight} size={14} tone="muted" />}
      </View>
      <Text variant="subheading" tone={tone}>
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" weight="regular" tone="muted" numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
    </>
  );

  return onPress ? (
    <Touchable aria-label={name} onPress={() => onPress()} className={tile}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={name} className={tile}>
      {content}
    </View>
  );
}
