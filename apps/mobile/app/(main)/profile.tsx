import { ProfileScreen } from '~/components/domain/settings/profile-screen';

export default function ProfileRoute() {
  return <ProfileScreen />;
}
