import { Stack } from 'expo-router';
import { stackOptions } from '~/styles/stack-options';

export default function MainLayout() {
  return <Stack screenOptions={stackOptions} />;
}
