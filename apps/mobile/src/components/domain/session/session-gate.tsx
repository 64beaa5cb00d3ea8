import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Screen } from '~/components/layout/screen';
import { ErrorState } from '~/components/patterns/error-state';
import { useSession } from '~/hooks/use-account';
import { useIsOnboarding } from '~/hooks/use-is-onboarding';
import { client } from '~/lib/client';
import { stackOptions } from '~/styles/stack-options';

function Unavailable({ error }: { error: unknown }) {
  // Expo Router hides the splash only when a Stack mounts.
  useEffect(hideSplash, []);
  return (
    <Screen>
      <ErrorState title="The app could not open" error={error} onRetry={client.start} />
    </Screen>
  );
}

/** Decides which screens exist, from what the phone has stored. It never waits for the network. */
export function SessionGate() {
  const session = useSession();
  const account = session.status === 'signed-in' ? session.account : undefined;
  const isOnboarding = useIsOnboarding(account);

  if (session.status === 'starting') return null;
  if (session.status === 'unavailable') return <Unavailable error={session.error} />;
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Protected guard={account !== undefined && !isOnboarding}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={isOnboarding}>
        <Stack.Screen name="(onboarding)" />
      </Stack.Protected>
      <Stack.Protected guard={account === undefined}>
        <Stack.Screen name="(sign-in)" />
      </Stack.Protected>
    </Stack>
  );
}
