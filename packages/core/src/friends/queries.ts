import { MINUTE_MS } from '@pouch/shared/days';
import { circleSchema, searchResultSchema } from '@pouch/shared/friends/schemas';
import { leaderboardsSchema } from '@pouch/shared/leaderboard/schemas';
import { queryOptions } from '@tanstack/react-query';
import type { Account } from '../account';
import { answer } from '../api/api';
import { TRANSIENT } from '../api/query-cache';

/** The socket says nothing when a friend's midnight passes. */
const WHILE_SHOWN = { refetchInterval: MINUTE_MS };

export const circleQuery = ({ api }: Account) =>
  queryOptions({
    queryKey: ['circle'],
    queryFn: () => answer(api.GET('/friends'), circleSchema),
    ...WHILE_SHOWN,
  });

export const leaderboardsQuery = ({ api }: Account) =>
  queryOptions({
    queryKey: ['leaderboards'],
    queryFn: () => answer(api.GET('/leaderboards'), leaderboardsSchema),
    ...WHILE_SHOWN,
  });

export const personQuery = ({ api }: Account, handle: string) =>
  queryOptions({
    queryKey: ['person', handle],
    queryFn: () =>
      answer(api.GET('/people', { params: { query: { handle } } }), searchResultSchema),
    ...TRANSIENT,
  });

/** Drops any read on its way, which may be older than the change, and reads again if it is shown. */
export async function reread({ queries }: Account, { queryKey }: { queryKey: unknown[] }) {
  await queries.cancelQueries({ queryKey });
  await queries.invalidateQueries({ queryKey });
}
