import { OnboardingScreen } from '~/components/domain/onboarding/onboarding-screen';

export default function OnboardingRoute() {
  return <OnboardingScreen />;
}
