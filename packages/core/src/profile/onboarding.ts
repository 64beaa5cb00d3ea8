import type { Account } from '../account';

export const ONBOARDING_STEPS = ['profile', 'product', 'goal'] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

const STEP_KEY = 'onboarding-step';
const watchers = new Set<() => void>();

/** The step to show, or null when done. Only the first is required, so only this phone resumes. */
export function onboardingStep({ me, device }: Account): OnboardingStep | null {
  if (me.getState().profile === null) return 'profile';
  const stored = device.cache.getItem(STEP_KEY);
  return ONBOARDING_STEPS.find((step) => step === stored) ?? null;
}

export function goToStep({ device }: Account, step: OnboardingStep | null) {
  if (step) device.cache.setItem(STEP_KEY, step);
  else device.cache.removeItem(STEP_KEY);
  watchers.forEach((notify) => notify());
}

export function watchOnboarding(account: Account, notify: () => void) {
  const stopWatchingMe = account.me.subscribe(notify);
  watchers.add(notify);
  return () => {
    stopWatchingMe();
    watchers.delete(notify);
  };
}
