import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { messageOf } from '~/lib/message-of';
import { BlankState } from './blank-state';

type Props = { error: unknown; onRetry: () => unknown; title?: string };

export function ErrorState({ error, onRetry, title = 'This did not load' }: Props) {
  return (
    <View role="alert">
      <BlankState
        icon={CircleAlert}
        title={title}
        line={messageOf(error)}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}
