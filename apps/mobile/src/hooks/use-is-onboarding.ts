import type { Account } from '@pouch/core/account';
import { useSyncExternalStore } from 'react';

const never = () => () => {};

export const useIsOnboarding = (account: Account | undefined) =>
  useSyncExternalStore(
    account?.me.subscribe ?? never,
    () => account?.me.getState().profile === null,
  );
