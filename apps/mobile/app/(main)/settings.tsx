import { SettingsScreen } from '~/components/domain/settings/settings-screen';

export default function SettingsRoute() {
  return <SettingsScreen />;
}
