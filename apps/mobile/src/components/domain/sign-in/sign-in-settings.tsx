import { signOut, signOutEverywhere } from '@pouch/core/sign-in/sign-out';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import { Section } from '~/components/layout/section';
import { confirm } from '~/components/patterns/confirm';
import { ListRow } from '~/components/patterns/list-row';
import { RowGroup } from '~/components/patterns/row-group';
import { showErrorToast } from '~/components/ui/toast';
import { useAccount, useMe } from '~/hooks/use-account';
import { client } from '~/lib/client';
import { messageOf } from '~/lib/message-of';

const HERE = {
  label: 'Sign out',
  message: 'Your history comes back when you sign in again.',
  leave: signOut,
};

const EVERYWHERE = {
  label: 'Sign out everywhere',
  message: 'This signs out every device, this one too.',
  leave: signOutEverywhere,
};

function warnOfUnsynced(count: number) {
  const [subject, pronoun] =
    count === 1 ? ['1 entry has', 'It'] : [`${count} entries have`, 'They'];
  return `${subject} not synced yet. ${pronoun} will wait on this phone until you sign in here again.`;
}

export function SignInSettings() {
  const account = useAccount();
  const { email, hasPassword } = useMe();
  const [isLeaving, setLeaving] = useState(false);

  async function ask({ label, message, leave }: typeof HERE) {
    try {
      const waiting = await account.sync.countWaiting();
      const isSure = await confirm({
        title: `${label}?`,
        message: waiting > 0 ? `${warnOfUnsynced(waiting)} ${message}` : message,
        confirmLabel: label,
        danger: waiting > 0,
      });
      setLeaving(isSure);
      if (isSure) await leave(client, account);
    } catch (error) {
      setLeaving(false);
      showErrorToast(messageOf(error));
    }
  }

  return (
    <Section label="Sign-in" note={`Signed in as ${email}`}>
      <RowGroup>
        <ListRow
          icon={KeyRound}
          title={hasPassword ? 'Change password' : 'Set a password'}
          onPress={() => router.push('/password')}
        />
        <ListRow
          icon={LogOut}
          title={HERE.label}
          disabled={isLeaving}
          onPress={() => void ask(HERE)}
        />
        <ListRow
          icon={MonitorSmartphone}
          title={EVERYWHERE.label}
          disabled={isLeaving}
          onPress={() => void ask(EVERYWHERE)}
        />
      </RowGroup>
    </Section>
  );
}
