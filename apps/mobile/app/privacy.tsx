import { PrivacyScreen } from '~/components/domain/privacy/privacy-screen';

export default function PrivacyRoute() {
  return <PrivacyScreen />;
}
