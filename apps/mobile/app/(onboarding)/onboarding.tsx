import { CurrentStep } from '~/components/domain/onboarding/current-step';

export default function OnboardingRoute() {
  return <CurrentStep />;
}
