import { Stack } from 'expo-router';
import { stackOptions } from '~/styles/stack-options';

export default function OnboardingLayout() {
  return <Stack screenOptions={stackOptions} />;
}
