import { Stack } from 'expo-router';
import { EntrySheetHost } from '~/components/domain/entries/entry-sheet';
import { trialOfferOptions } from '~/components/domain/subscription/trial-offer';
import { stackOptions } from '~/styles/stack-options';

export default function MainLayout() {
  return (
    <>
      <Stack screenOptions={stackOptions}>
        <Stack.Screen name="index" />
        <Stack.Screen name="paywall" options={trialOfferOptions} />
      </Stack>
      <EntrySheetHost />
    </>
  );
}
