import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { Page, type PageProps } from './page';

type Props = PageProps & {
  /** A title or `onBack` gives the screen a header with a back button. */
  title?: string;
  onBack?: () => void;
  action?: ReactNode;
};

/** A screen that was opened by a link has nothing behind it, and goes Home. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({ title, onBack, action, ...page }: Props) {
  return (
    <ScreenFrame>
      {title || onBack ? (
        <View className="min-h-14 flex-row items-center gap-1 px-2">
          <IconButton
            icon={ChevronLeft}
            size={24}
            tone="primary"
            label="Back"
            onPress={onBack ?? goBack}
          />
          <View className="flex-1">
            {title ? (
              <Text role="heading" variant="subheading" numberOfLines={2}>
                {title}
              </Text>
            ) : null}
          </View>
          {action}
        </View>
      ) : (
        <View className="h-4" />
      )}
      <Page {...page} />
    </ScreenFrame>
  );
}

/** Keeps a screen clear of the status bar. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top }}>
      {children}
    </View>
  );
}
