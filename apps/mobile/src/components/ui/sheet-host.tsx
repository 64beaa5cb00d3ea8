import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Lists a sheet as open while the caller is mounted. */
export function useOpenSheet(id: string) {
  useEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((open) => open !== id) }));
  }, [id]);
}

export function useIsTopSheet(id: string) {
  return useOpenSheets(({ ids }) => ids.at(-1) === id);
}

export const useHasOpenSheet = () => useOpenSheets(({ ids }) => ids.length > 0);

/** Draws sheets above its children, which screen readers and the Tab key then skip. */
export function SheetHost({ children }: { children: ReactNode }) {
  const covered = useHasOpenSheet();
  return (
    <BottomSheetModalProvider>
      <View className="flex-1" {...outOfReach(covered)}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

/** Props that hide a view from assistive technology. Only browsers read `inert`. */
export function outOfReach(hidden: boolean) {
  return { 'aria-hidden': hidden, inert: hidden };
}
