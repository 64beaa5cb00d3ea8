import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { Icon } from './icon';
import { useHasOpenSheet } from './sheet-host';
import { Text } from './text';
import { Touchable } from './touchable';

const visibleMs = 5000;
const animation = { enter: FadeInDown.duration(160), exit: FadeOut.duration(120) };

// Clears the tallest footer in the app, so that no toast covers "Log pouch".
const footerClearance = 148;
const toastClearance = 72;

type Action = { label: string; onPress: () => void };
type Props = { message: string; action?: Action; failed?: boolean };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const hasOpenSheet = useHasOpenSheet();
  const { height, fontScale } = useWindowDimensions();
  // An open sheet's controls are at the bottom, so a toast moves up out of their way.
  const offset = hasOpenSheet
    ? height - insets.top - toastClearance * fontScale
    : insets.bottom + footerClearance;
  return (
    <Toaster
      theme="dark"
      position="bottom-center"
      offset={offset}
      duration={visibleMs}
      animation={animation}
      visibleToasts={1}
      swipeToDismissDirection="left"
    />
  );
}

export function showToast(message: string, action?: Action) {
  const id = present({
    message,
    action: action && {
      label: action.label,
      onPress: () => {
        toast.dismiss(id);
        action.onPress();
      },
    },
  });
}

export function showErrorToast(message: string) {
  present({ message, failed: true });
}

function present(props: Props) {
  AccessibilityInfo.announceForAccessibility(props.message);
  return toast.custom(<Toast {...props} />);
}

function Toast({ message, action, failed }: Props) {
  return (
    <View
      role={failed ? 'alert' : 'status'}
      className="mx-gutter min-h-12 flex-row items-center gap-2 rounded-lg border border-edge bg-line pl-4"
    >
      {failed && <Icon icon={CircleAlert} size={18} tone="danger" />}
      <Text variant="small" weight="medium" grow className="py-3 pr-2">
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} className="justify-center self-stretch px-4">
          <Text variant="small" weight="bold">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
