import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

type Props = {
  label: string;
  /** What one step is, as in "Previous week". */
  unit: string;
  /** A direction without a handler is disabled. */
  onPrevious?: () => void;
  onNext?: () => void;
};

export function PeriodStepper({ label, unit, onPrevious, onNext }: Props) {
  return (
    <View className="-mx-3 flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        tone="primary"
        label={`Previous ${unit}`}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <Text role="heading" aria-live="polite" weight="semibold" align="center" grow>
        {label}
      </Text>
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
