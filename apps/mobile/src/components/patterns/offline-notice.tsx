import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useOnline } from '~/hooks/use-online';
import { Notice } from './notice';

/** Shows itself only while the device has no network. */
export function OfflineNotice({ detail }: { detail: string }) {
  return useOnline() ? null : (
    <Notice icon={WifiOff} tone="warning" message={`Offline · ${detail}`} />
  );
}
