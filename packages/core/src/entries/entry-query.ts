import { queryOptions } from '@tanstack/react-query';
import type { Account } from '../account';
import { ENTRIES_KEY, TRANSIENT } from '../api/query-cache';
import type { History } from './history';

/** A read of the phone's own entries. It stays fresh until an entry changes. */
export const entryQuery = <Data>(
  account: Account,
  key: readonly unknown[],
  read: (history: History) => Promise<Data>,
) =>
  queryOptions({
    ...TRANSIENT,
    queryKey: [ENTRIES_KEY, ...key],
    queryFn: () => read(account.history),
    staleTime: Infinity,
  });
