import { endGoal } from '@pouch/core/goals/writes';
import { runningGoal } from '@pouch/shared/goals/limit';
import type { Goal } from '@pouch/shared/goals/schemas';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import { useEffect } from 'react';
import { Screen } from '~/components/layout/screen';
import { Column } from '~/components/layout/stack';
import { BlankState } from '~/components/patterns/blank-state';
import { confirm } from '~/components/patterns/confirm';
import { Button } from '~/components/ui/button';
import { showErrorToast } from '~/components/ui/toast';
import { useAccount, useMe } from '~/hooks/use-account';
import { messageOf } from '~/lib/message-of';
import { GoalDashboard } from './goal-dashboard';

const END_GOAL = {
  title: 'End this goal?',
  message: 'There is no limit from today. Earlier days keep theirs in your history.',
  confirmLabel: 'End goal',
  danger: true,
};

const startNew = () => router.push('/new-goal');

function EndGoalButton({ goal }: { goal: Goal }) {
  const account = useAccount();
  const ending = useMutation({
    mutationFn: () => endGoal(account, goal),
    onError: (error) => showErrorToast(messageOf(error)),
  });
  return (
    <Button
      variant="quiet"
      label="End goal"
      busy={ending.isPending}
      onPress={() => void confirm(END_GOAL).then((isSure) => isSure && ending.mutate())}
    />
  );
}

export function GoalsScreen() {
  const account = useAccount();
  const goal = runningGoal(useMe().goals);
  // Milestones are awarded when the account is read after a sync.
  useEffect(() => void account.refresh(), [account]);

  if (!goal) {
    return (
      <Screen title="Goals">
        <BlankState
          icon={Target}
          title="No goal yet"
          line="Set a daily limit, then lower it in steps."
          action={{ label: 'Set a goal', onPress: startNew }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Goals"
      gap={24}
      action={
        <Button
          variant="quiet"
          size="small"
          label="Edit"
          aria-label="Edit goal"
          onPress={() => router.push('/edit-goal')}
        />
      }
    >
      <GoalDashboard goal={goal} />
      <Column gap={8}>
        <Button variant="outline" label="Start a new goal" onPress={startNew} />
        <EndGoalButton goal={goal} />
      </Column>
    </Screen>
  );
}
