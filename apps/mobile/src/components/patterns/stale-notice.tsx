import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useOnline } from '~/hooks/use-online';
import { Notice } from './notice';
import { OfflineNotice } from './offline-notice';

/** Goes above cached data. A phone can have a network and still not reach the server. */
export function StaleNotice({ error }: { error: unknown }) {
  return useOnline() && error ? (
    <Notice icon={CloudOff} tone="warning" message="Not updated · Showing what was last loaded" />
  ) : (
    <OfflineNotice />
  );
}
