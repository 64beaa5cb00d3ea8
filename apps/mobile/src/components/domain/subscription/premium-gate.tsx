import type { ReactNode } from 'react';
import { usePremium } from '~/hooks/use-premium';
import { Paywall } from './paywall';

/** Shows the Paywall in place of its children, which are then not mounted at all. */
export function PremiumGate({ children }: { children: ReactNode }) {
  return usePremium() ? children : <Paywall />;
}
