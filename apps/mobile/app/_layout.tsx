import '~/styles/globals.css';
import { Stack } from 'expo-router';
import { Providers } from '~/providers';
import { stackOptions } from '~/styles/stack-options';

export default function RootLayout() {
  return (
    <Providers>
      <Stack screenOptions={stackOptions} />
    </Providers>
  );
}
