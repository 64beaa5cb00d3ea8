import { isUnreachable } from '@pouch/core/api/api-error';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { useOnline } from '~/hooks/use-online';
import { messageOf } from '~/lib/message-of';
import { BlankState } from './blank-state';

type Props = { error: unknown; onRetry: () => unknown; title?: string };

export function ErrorState({ error, onRetry, title = 'This did not load' }: Props) {
  const isOffline = !useOnline() && isUnreachable(error);
  return (
    <View role="alert">
      <BlankState
        icon={isOffline ? WifiOff : CircleAlert}
        title={isOffline ? 'Offline' : title}
        line={messageOf(error)}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}
