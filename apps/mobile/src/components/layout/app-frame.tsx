import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Keeps the app a phone's width on a tablet or in a wide browser window. */
export function AppFrame({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1 items-center bg-page">
      <View className="w-full max-w-[520px] flex-1 web:overflow-clip">{children}</View>
    </View>
  );
}
