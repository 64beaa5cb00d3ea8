import '~/styles/globals.css';
import type { ErrorBoundaryProps } from 'expo-router';
import { CrashScreen } from '~/components/domain/session/crash-screen';
import { SessionGate } from '~/components/domain/session/session-gate';
import { client } from '~/lib/client';
import { Providers } from '~/providers';

// The database opens while the fonts load.
void client.start();

export default function RootLayout() {
  return (
    <Providers>
      <SessionGate />
    </Providers>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <Providers>
      <CrashScreen retry={retry} />
    </Providers>
  );
}
