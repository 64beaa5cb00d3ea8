import { useMutation } from '@tanstack/react-query';
import CreditCard from 'lucide-react-native/icons/credit-card';
import History from 'lucide-react-native/icons/history';
import Smartphone from 'lucide-react-native/icons/smartphone';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { Screen } from '~/components/layout/screen';
import { Section } from '~/components/layout/section';
import { confirm } from '~/components/patterns/confirm';
import { ListRow } from '~/components/patterns/list-row';
import { Notice } from '~/components/patterns/notice';
import { OfflineNotice } from '~/components/patterns/offline-notice';
import { RowGroup } from '~/components/patterns/row-group';
import { Button } from '~/components/ui/button';
import { ErrorText } from '~/components/ui/error-text';
import { Text } from '~/components/ui/text';
import { useAccount, useMe } from '~/hooks/use-account';
import { client } from '~/lib/client';
import { messageOf } from '~/lib/message-of';
import { ExportRow } from '../export/export-row';

export function DeleteAccountScreen() {
  const { api } = useAccount();
  const { email } = useMe();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      await api.DELETE('/me');
      await client.forgetDeletedAccount();
    },
  });

  async function ask() {
    const isSure = await confirm({
      title: 'Delete your account?',
      message: `Everything kept for ${email} will be removed. This cannot be undone.`,
      confirmLabel: 'Delete everything',
      cancelLabel: 'Keep my account',
      danger: true,
    });
    if (isSure) mutate();
  }

  return (
    <Screen
      title="Delete account"
      gap={20}
      footer={
        <>
          {error && <ErrorText message={messageOf(error)} />}
          <Button
            variant="danger"
            label="Delete my account"
            busy={isPending}
            onPress={() => void ask()}
          />
        </>
      }
    >
      <OfflineNotice detail="Deleting needs a connection" />
      <Text tone="secondary">
        You are signed out and hidden from everyone at once, and your records are erased from the
        server within an hour.
      </Text>
      <Notice
        icon={CreditCard}
        tone="warning"
        message="This does not cancel a subscription. Cancel it in the App Store or Google Play first."
      />
      <Section label="What is deleted">
        <RowGroup>
          <ListRow icon={User} title="Your profile" detail="Address, handle and sign-in" />
          <ListRow
            icon={History}
            title="Your history"
            detail="Entries, prices, goals and insights"
          />
          <ListRow icon={Users} title="What others see" detail="Friendships, ratings and notes" />
          <ListRow
            icon={Smartphone}
            title="The copies on your phones"
            detail="Unsynced entries too. Other phones clear when they next connect"
          />
        </RowGroup>
      </Section>
      <Section label="Keep a copy">
        <RowGroup>
          <ExportRow />
        </RowGroup>
      </Section>
    </Screen>
  );
}
