import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CloseGuardContext, createCloseGuard } from './close-guard';
import { IconButton } from './icon-button';
import { onBack } from './on-back';
import { outOfReach, useIsTopSheet, useOpenSheet } from './sheet-host';
import { Text } from './text';

const slide = { duration: 220, easing: Easing.out(Easing.cubic) };

type Props = {
  title: string;
  onClose: () => void;
  /** Keeps the full height, for content that changes size, such as search results. */
  tall?: boolean;
  children: ReactNode;
};

/** Children are mounted anew each time it opens, outside the caller's React contexts. */
export function Sheet({ open, ...props }: Props & { open: boolean }) {
  return open ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, tall, children }: Props) {
  const id = useId();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  const [guard] = useState(createCloseGuard);
  const isGuarded = useStore(guard, ({ mayClose }) => mayClose !== undefined);
  useOpenSheet(id);

  function askToClose() {
    const { mayClose } = guard.getState();
    if (mayClose) void mayClose().then((isSure) => isSure && onClose());
    else onClose();
  }

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    return () => Keyboard.dismiss();
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      // Unmounting slides the sheet away and then reports a dismissal, which the caller knows of.
      onDismiss={() => modal.current && onClose()}
      stackBehavior="push"
      enableDynamicSizing={!tall}
      snapPoints={tall ? fullHeight : undefined}
      topInset={insets.top + 24}
      animationConfigs={slide}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      // By default the whole sheet is one slider to a screen reader, which hides its controls.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={Container}
      enablePanDownToClose={!isGuarded}
      backdropComponent={
        isGuarded ? (props) => <Backdrop {...props} onPress={askToClose} /> : Backdrop
      }
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetBody id={id} title={title} onClose={askToClose}>
          <CloseGuardContext value={guard}>{children}</CloseGuardContext>
        </SheetBody>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const fullHeight = ['100%'];

function SheetBody({ id, title, onClose, children }: Props & { id: string }) {
  const insets = useSafeAreaInsets();
  const onTop = useIsTopSheet(id);
  useEffect(() => (onTop ? onBack(onClose) : undefined), [onTop, onClose]);

  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="gap-4 px-gutter"
      style={{ paddingBottom: insets.bottom + 20 }}
      {...outOfReach(!onTop)}
    >
      <View className="-mb-2 -mr-3 flex-row items-center">
        <Text role="heading" variant="subheading" grow>
          {title}
        </Text>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

// Without the clip, a browser scrolls this box to reach a focused field while the sheet slides in.
function Container({ children }: PropsWithChildren) {
  return (
    <View pointerEvents="box-none" className="absolute inset-0 web:[&>div]:!overflow-clip">
      {children}
    </View>
  );
}

/** A press closes the sheet, unless `onPress` takes it. */
function Backdrop(props: BottomSheetBackdropProps & { onPress?: () => void }) {
  return (
    <BottomSheetBackdrop
      {...props}
      pressBehavior={props.onPress ? 0 : 'close'}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-sheet border-t border-line bg-card" />;
}

function Handle() {
  return <View className="my-2 h-1 w-9 self-center rounded-full bg-edge" />;
}
