import type { entryQuery } from '@pouch/core/entries/entry-query';
import { keepPreviousData, useQueries, useQuery } from '@tanstack/react-query';

type EntryQuery<Data> = ReturnType<typeof entryQuery<Data>>;

/**
 * A read that never blanks the screen. Its neighbours are read behind it, so that paging has its
 * data at once. A hidden page reads once and then waits, so that it never slows logging on Home.
 */
export function useShownQuery<Data>(
  active: boolean,
  query: EntryQuery<Data>,
  neighbours: EntryQuery<Data>[] = [],
) {
  const shown = useQuery({
    ...query,
    placeholderData: keepPreviousData,
    enabled: ({ state }) => active || state.data === undefined,
  });
  const enabled = active && shown.isSuccess && !shown.isPlaceholderData;
  useQueries({
    queries: neighbours.map((neighbour) => ({ ...neighbour, enabled, notifyOnChangeProps: [] })),
  });
  return shown;
}
