import { recheckOnRefusal } from '@pouch/core/billing/billing';
import { type ReactNode, useEffect } from 'react';
import { useAccount } from '~/hooks/use-account';
import { usePremium } from '~/hooks/use-premium';
import { billingFor } from '~/lib/billing';
import { Paywall } from './paywall';

/** Shows the Paywall in place of its children, which are then not mounted at all. */
export function PremiumGate({ children }: { children: ReactNode }) {
  const account = useAccount();
  useEffect(() => recheckOnRefusal(billingFor(account), account.queries), [account]);
  return usePremium() ? children : <Paywall />;
}
