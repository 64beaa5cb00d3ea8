import { useEffect } from 'react';
import { goBack, Screen } from '~/components/layout/screen';
import { Button } from '~/components/ui/button';
import { usePremium } from '~/hooks/use-premium';
import { Paywall } from './paywall';

/** Follows onboarding, and leaves by itself once an offer is taken. */
export function TrialOffer() {
  const isPremium = usePremium();
  useEffect(() => {
    if (isPremium) goBack();
  }, [isPremium]);
  return (
    <Screen footer={<Button variant="outline" label="Not now" onPress={goBack} />}>
      <Paywall />
    </Screen>
  );
}
