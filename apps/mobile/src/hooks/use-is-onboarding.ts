import type { Account } from '@pouch/core/account';
import { onboardingStep, watchOnboarding } from '@pouch/core/profile/onboarding';
import { useCallback, useSyncExternalStore } from 'react';

export function useOnboardingStep(account: Account | undefined) {
  const watch = useCallback(
    (notify: () => void) => (account ? watchOnboarding(account, notify) : () => {}),
    [account],
  );
  return useSyncExternalStore(watch, () => (account ? onboardingStep(account) : null));
}

export const useIsOnboarding = (account: Account | undefined) =>
  useOnboardingStep(account) !== null;
