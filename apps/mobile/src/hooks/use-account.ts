import type { Account } from '@pouch/core/account';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { client } from '~/lib/client';

// A screen or sheet that is on its way out may render once more, so the last account stays here.
const latest = createStore<Account | undefined>(() => undefined);

function keepAccount() {
  const session = client.session.getState();
  if (session.status === 'signed-in') latest.setState(session.account, true);
}
keepAccount();
client.session.subscribe(keepAccount);

export const useSession = () => useStore(client.session);

/** For screens behind the sign-in gate. */
export function useAccount(): Account {
  const account = useStore(latest);
  if (!account) throw new Error('This screen needs a signed-in account.');
  return account;
}

export const useMe = () => useStore(useAccount().me);

/** Renders again on every entry of today. For the date alone, see `useDay`. */
export const useToday = () => useStore(useAccount().today);

export const useDay = () => useStore(useAccount().today, ({ day }) => day);

export const useTimezone = () => useStore(useAccount().today, ({ timezone }) => timezone);

export const useSyncStatus = () => useStore(useAccount().sync.status);
