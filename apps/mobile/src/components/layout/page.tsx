import { gutter, type Space } from '@pouch/shared/design/tokens';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export type PageProps = {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard and the home bar. */
  footer?: ReactNode;
  gap?: Space;
  /** Turn off when the child is a List, which scrolls by itself. */
  scroll?: boolean;
};

/** Everything below a header: scrolling content within the gutter, and a footer. */
export function Page({ children, footer, gap = 16, scroll = true }: PageProps) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const content = { flexGrow: 1, gap, paddingHorizontal: gutter, paddingTop: 4 };

  return (
    <View className="flex-1">
      {scroll ? (
        <KeyboardAwareScrollView
          // A browser's keyboard can scroll only what it can focus.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          bottomOffset={footerHeight + 48}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ ...content, paddingBottom: footer ? 12 : bottom + 24 }}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1" style={content}>
          {children}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            className="gap-2 bg-page px-gutter pt-2"
            style={{ paddingBottom: bottom + 16 }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottom)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
