import { isPremium } from '@pouch/shared/billing/entitlement';
import { useStore } from 'zustand';
import { useAccount } from './use-account';

/** From the phone's own copy, so that it holds offline and still ends on time. */
export function usePremium(): boolean {
  const { me, device } = useAccount();
  return useStore(me, ({ entitlement }) => isPremium(entitlement, device.now()));
}
