import { entryQuery } from '@pouch/core/entries/entry-query';
import type { History } from '@pouch/core/entries/history';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAccount } from './use-account';

interface Options {
  /** A hidden screen turns this off, so that it does not read again on every tap. */
  enabled?: boolean;
  /** Shows the last key's data until the new key's has been read. */
  keepPrevious?: boolean;
}

/** `key` must name everything that `read` depends on, besides the entries. */
export const useEntryQuery = <Data>(
  key: readonly unknown[],
  read: (history: History) => Promise<Data>,
  { enabled, keepPrevious }: Options = {},
) =>
  useQuery({
    ...entryQuery(useAccount(), key, read),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
