import { DISCLAIMER } from '@pouch/shared/disclaimer';
import { router } from 'expo-router';
import Shield from 'lucide-react-native/icons/shield';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Screen } from '~/components/layout/screen';
import { Section } from '~/components/layout/section';
import { ListRow } from '~/components/patterns/list-row';
import { OfflineNotice } from '~/components/patterns/offline-notice';
import { RowGroup } from '~/components/patterns/row-group';
import { Text } from '~/components/ui/text';
import { ExportRow } from '../export/export-row';
import { NotificationSettings } from '../notifications/notification-settings';
import { SignInSettings } from '../sign-in/sign-in-settings';
import { PrivacySwitches } from './privacy-switches';
import { ProfileHeader } from './profile-header';
import { RegionSettings } from './region-settings';

export function SettingsScreen() {
  return (
    <Screen title="Settings" gap={24}>
      <OfflineNotice detail="Changes need a connection" />
      <ProfileHeader />
      <RowGroup>
        <ListRow
          icon={Sparkles}
          title="Manage subscription"
          onPress={() => router.push('/subscription')}
        />
      </RowGroup>
      <Section label="Privacy" note="Only friends you have accepted can ever see your use.">
        <PrivacySwitches />
      </Section>
      <NotificationSettings />
      <RegionSettings />
      <SignInSettings />
      <Section label="Your data">
        <RowGroup>
          <ExportRow />
          <ListRow icon={Shield} title="Privacy policy" onPress={() => router.push('/privacy')} />
          <ListRow
            icon={Trash2}
            tone="danger"
            title="Delete account"
            onPress={() => router.push('/delete-account')}
          />
        </RowGroup>
      </Section>
      <Text variant="caption" weight="regular" tone="muted" align="center">
        For adults. {DISCLAIMER}
      </Text>
    </Screen>
  );
}
