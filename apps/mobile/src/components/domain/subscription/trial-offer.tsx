import { useEffect } from 'react';
import { goBack } from '~/components/layout/screen';
import { Button } from '~/components/ui/button';
import { Sheet } from '~/components/ui/sheet';
import { usePremium } from '~/hooks/use-premium';
import { PAYWALL_TITLE, PaywallBody } from './paywall';

/** Leaves Home in view. A contained screen stays below the sheet on iOS; a modal would cover it. */
export const trialOfferOptions = {
  presentation: 'containedTransparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

/** Follows onboarding, and leaves by itself once an offer is taken. */
export function TrialOffer() {
  const isPremium = usePremium();
  useEffect(() => {
    if (isPremium) goBack();
  }, [isPremium]);
  return (
    <Sheet open title={PAYWALL_TITLE} onClose={goBack}>
      <PaywallBody />
      <Button variant="outline" label="Not now" onPress={goBack} />
    </Sheet>
  );
}
