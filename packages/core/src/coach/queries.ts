import { coachSchema } from '@pouch/shared/coach/schemas';
import { queryOptions } from '@tanstack/react-query';
import type { Account } from '../account';
import { answer } from '../api/api';

export const coachQuery = ({ api }: Account) =>
  queryOptions({ queryKey: ['coach'], queryFn: () => answer(api.GET('/coach'), coachSchema) });

/** Syncs first, so that one of the day's few refreshes is not spent on old entries. */
export async function refreshCoach(account: Account) {
  const { queryKey } = coachQuery(account);
  await account.sync.run();
  const coach = await answer(account.api.POST('/coach/refresh'), coachSchema);
  await account.queries.cancelQueries({ queryKey });
  account.queries.setQueryData(queryKey, coach);
}
