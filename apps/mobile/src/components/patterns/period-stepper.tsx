import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

type Props = {
  label: string;
  /** What one step is, as in "Previous week". */
  unit: string;
  onPick: () => void;
  /** A direction without a handler is disabled. */
  onPrevious?: () => void;
  onNext?: () => void;
  onToday?: () => void;
};

/** The arrows keep their place whatever else shows, so that they can be tapped without looking. */
export function PeriodStepper({ label, unit, onPick, onPrevious, onNext, onToday }: Props) {
  return (
    <View className="-mr-3 flex-row items-center">
      <View className="flex-1 items-start">
        <Touchable
          aria-label={`${label}, choose a month`}
          onPress={onPick}
          className="max-w-full flex-row items-center gap-1"
        >
          <Text aria-live="polite" weight="semibold">
            {label}
          </Text>
          <Icon icon={ChevronDown} size={16} tone="muted" />
        </Touchable>
      </View>
      {onToday && (
        <Touchable onPress={onToday} className="items-end justify-center">
          <Text variant="small" weight="medium" tone="secondary">
            Today
          </Text>
        </Touchable>
      )}
      <IconButton
        icon={ChevronLeft}
        tone="primary"
        label={`Previous ${unit}`}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <IconButton
        icon={ChevronRight}
        tone="primary"
        label={`Next ${unit}`}
        disabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  );
}
