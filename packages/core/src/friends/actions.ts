import { circleSchema } from '@pouch/shared/friends/schemas';
import type { Account } from '../account';
import { answer, type Api } from '../api/api';
import { circleQuery, leaderboardsQuery, personQuery, reread } from './queries';

type Target = { params: { path: { handle: string } } };

const CALLS = {
  request: (api: Api, target: Target) => api.PUT('/friends/{handle}/request', target),
  accept: (api: Api, target: Target) => api.POST('/friends/{handle}/accept', target),
  decline: (api: Api, target: Target) => api.POST('/friends/{handle}/decline', target),
  remove: (api: Api, target: Target) => api.DELETE('/friends/{handle}', target),
  block: (api: Api, target: Target) => api.PUT('/blocks/{handle}', target),
  unblock: (api: Api, target: Target) => api.DELETE('/blocks/{handle}', target),
};

export type FriendAction = keyof typeof CALLS;

export async function actOnPerson(account: Account, action: FriendAction, handle: string) {
  const circle = circleQuery(account);
  try {
    const call = CALLS[action](account.api, { params: { path: { handle } } });
    const changed = await answer(call, circleSchema);
    await account.queries.cancelQueries({ queryKey: circle.queryKey });
    account.queries.setQueryData(circle.queryKey, changed);
  } catch (error) {
    // A refusal usually means that the screen was out of date.
    void reread(account, circle);
    throw error;
  } finally {
    void reread(account, leaderboardsQuery(account));
    void reread(account, personQuery(account, handle));
  }
}
