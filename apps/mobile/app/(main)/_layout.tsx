import { Stack } from 'expo-router';
import { EntrySheetHost } from '~/components/domain/entries/entry-sheet';
import { stackOptions } from '~/styles/stack-options';

export default function MainLayout() {
  return (
    <>
      <Stack screenOptions={stackOptions}>
        <Stack.Screen name="index" />
        <Stack.Screen name="paywall" options={{ presentation: 'modal' }} />
      </Stack>
      <EntrySheetHost />
    </>
  );
}
