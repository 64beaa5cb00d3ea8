import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppFrame } from '~/components/layout/app-frame';
import { ConfirmHost } from '~/components/patterns/confirm';
import { SheetHost } from '~/components/ui/sheet-host';
import { ToastHost } from '~/components/ui/toast';
import { client } from '~/lib/client';
import { fontFiles } from '~/styles/font-files';

/** Expo Router provides the safe area. A context that sheets need goes outside SheetHost. */
export function Providers({ children }: { children: ReactNode }) {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  if (!fontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      {/* Preloading would open the keyboard unseen at each launch, and Home has no field. */}
      <KeyboardProvider preload={false}>
        <StatusBar style="light" />
        <QueryClientProvider client={client.queries}>
          <AppFrame>
            <SheetHost>
              {children}
              <ConfirmHost />
            </SheetHost>
            <ToastHost />
          </AppFrame>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
