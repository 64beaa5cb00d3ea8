import { APP_RETURN_ADDRESS, GOOGLE_RETURN_PATH } from '@pouch/shared/sign-in/schemas';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

export const returnAddress = () => APP_RETURN_ADDRESS;

/** Shows Google's page in the system's browser. Unless it is dismissed, the return route opens. */
export async function openGooglePage(url: string) {
  const result = await openAuthSessionAsync(url, APP_RETURN_ADDRESS);
  // Android delivers the address as a link, which the router follows itself.
  if (result.type !== 'success' || Platform.OS === 'android') return;
  const code = new URL(result.url).searchParams.get('code');
  if (code) router.push({ pathname: GOOGLE_RETURN_PATH, params: { code } });
}
