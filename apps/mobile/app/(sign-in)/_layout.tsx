import { Stack } from 'expo-router';
import { stackOptions } from '~/styles/stack-options';

// Welcome lies under every other screen, also one that a link opens.
export const unstable_settings = { anchor: 'welcome' };

export default function SignInLayout() {
  return <Stack screenOptions={stackOptions} />;
}
