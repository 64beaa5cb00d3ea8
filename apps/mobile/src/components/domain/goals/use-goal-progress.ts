import { readGoalProgress } from '@pouch/core/goals/read-progress';
import type { Goal } from '@pouch/shared/goals/schemas';
import { useDay } from '~/hooks/use-account';
import { useEntryQuery } from '~/hooks/use-entry-query';

/** Its data is null until the goal starts. */
export function useGoalProgress({ plans }: Goal) {
  const today = useDay();
  return useEntryQuery(['goal-progress', plans, today], (history) =>
    readGoalProgress(history, plans, today),
  );
}
