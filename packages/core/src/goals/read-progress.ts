import type { Day } from '@pouch/shared/days';
import { goalProgress } from '@pouch/shared/goals/progress';
import type { Plan } from '@pouch/shared/goals/schemas';
import type { History } from '../entries/history';

export const readGoalProgress = async (history: History, plans: readonly Plan[], today: Day) =>
  goalProgress(
    plans,
    await history.dayTotals({ from: plans[0]?.startDate ?? today, to: today }),
    today,
  );
