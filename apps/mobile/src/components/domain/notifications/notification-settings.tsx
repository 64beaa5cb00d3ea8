import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Send from 'lucide-react-native/icons/send';
import { useStore } from 'zustand';
import { Section } from '~/components/layout/section';
import { ListRow, SwitchRow } from '~/components/patterns/list-row';
import { RowGroup } from '~/components/patterns/row-group';
import { ErrorText } from '~/components/ui/error-text';
import { useAccount } from '~/hooks/use-account';
import { openSystemSettings } from '~/lib/notices';
import { notifications, push } from '~/lib/push';

const testMessage = { title: 'Test message', body: 'Notifications are working.' };

export function NotificationSettings() {
  const account = useAccount();
  const status = useStore(notifications.status);
  const turn = useMutation({ mutationFn: (on: boolean) => notifications.turn(account, on) });

  return (
    <Section label="Notifications">
      <RowGroup>
        <SwitchRow
          icon={Bell}
          title="Notifications"
          detail="Milestones and friend requests"
          value={turn.isPending ? turn.variables : status === 'on'}
          onChange={turn.mutate}
        />
        {status === 'refused' && (
          <ListRow
            icon={BellOff}
            title="Enable in system settings"
            detail="Notifications are blocked. Allow them there, then turn this on again."
            onPress={openSystemSettings}
          />
        )}
        {status === 'on' && (
          <ListRow icon={Send} title="Send a test message" onPress={() => push.fire(testMessage)} />
        )}
      </RowGroup>
      {turn.error && <ErrorText message={turn.error.message} />}
    </Section>
  );
}
