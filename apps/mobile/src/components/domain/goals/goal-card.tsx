import { daysBetween } from '@pouch/shared/days';
import { limitOn, nextLimitChange, runningGoal } from '@pouch/shared/goals/limit';
import type { Goal } from '@pouch/shared/goals/schemas';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { StatTile } from '~/components/patterns/stat-tile';
import { useDay, useMe } from '~/hooks/use-account';
import { formatDay, formatNumber } from '~/lib/format';
import { useGoalProgress } from './use-goal-progress';

const openGoals = () => router.push('/goals');

export function GoalCard() {
  const goal = runningGoal(useMe().goals);
  if (goal) return <RunningGoalCard goal={goal} />;
  return <StatTile label="Goal" value="None yet" detail="Set a daily limit" onPress={openGoals} />;
}

function RunningGoalCard({ goal }: { goal: Goal }) {
  const today = useDay();
  const { data: progress } = useGoalProgress(goal);
  const detail = useMemo(() => {
    const next = nextLimitChange(goal.plans, today);
    if (!next) return `Limit ${limitOn([goal], today)} a day`;
    const isThisWeek = daysBetween(today, next.from) < 7;
    return `Limit ${next.limit} from ${formatDay(next.from, isThisWeek ? 'weekday' : 'short')}`;
  }, [goal, today]);
  const waiting = progress === null ? 'Not started' : '…';
  return (
    <StatTile
      label="Goal"
      value={progress ? `${formatNumber(progress.streak)}-day streak` : waiting}
      detail={detail}
      onPress={openGoals}
    />
  );
}
