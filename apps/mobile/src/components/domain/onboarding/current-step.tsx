import { goToStep } from '@pouch/core/profile/onboarding';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAccount, useMe } from '~/hooks/use-account';
import { useOnboardingStep } from '~/hooks/use-is-onboarding';
import { GoalStep } from './goal-step';
import { ProductStep } from './product-step';
import { ProfileStep } from './profile-step';

export function CurrentStep() {
  const account = useAccount();
  const { entitlement } = useMe();
  const step = useOnboardingStep(account);
  const afterLeaving = useRef(() => {});
  // The offer opens over Home, whose routes exist only once this screen has gone.
  useEffect(() => () => afterLeaving.current(), []);

  function finish() {
    if (!entitlement.premium) afterLeaving.current = () => router.push('/paywall');
    goToStep(account, null);
  }

  if (step === 'profile') return <ProfileStep />;
  if (step === 'product') return <ProductStep />;
  return step && <GoalStep onDone={finish} />;
}
