import type { Day } from '@pouch/shared/days';
import { limitSpans } from '@pouch/shared/goals/limit';
import { progressAfter } from '@pouch/shared/goals/progress';
import type { Plan } from '@pouch/shared/goals/schemas';
import type { History } from '../entries/history';

/** One row comes back from SQLite, however many years the goal has run. */
export const readGoalProgress = async (history: History, plans: readonly Plan[], today: Day) =>
  progressAfter(plans, await history.daysOver(limitSpans(plans, today)), today);
