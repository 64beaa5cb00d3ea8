import { entryQuery } from '@pouch/core/entries/entry-query';
import type { History } from '@pouch/core/entries/history';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from './use-account';

/** `key` must name everything that `read` depends on, besides the entries. */
export const useEntryQuery = <Data>(
  key: readonly unknown[],
  read: (history: History) => Promise<Data>,
) => useQuery(entryQuery(useAccount(), key, read));
