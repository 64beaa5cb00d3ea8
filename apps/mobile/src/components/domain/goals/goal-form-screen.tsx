import { runningGoal } from '@pouch/shared/goals/limit';
import { useState } from 'react';
import { Screen } from '~/components/layout/screen';
import { SubmitButton } from '~/components/patterns/submit-button';
import { Text } from '~/components/ui/text';
import { useMe } from '~/hooks/use-account';
import { useDiscardGuard } from '~/hooks/use-discard-guard';
import { GoalFields, useGoalForm } from './goal-form';

export function GoalFormScreen({ mode }: { mode: 'new' | 'edit' }) {
  // As it was on opening, so that the screen does not change under its own save.
  const [running] = useState(runningGoal(useMe().goals));
  const [isSaved, setSaved] = useState(false);
  const form = useGoalForm(mode === 'edit' ? running : undefined, () => setSaved(true));
  useDiscardGuard(form, isSaved);
  return (
    <Screen
      title={form.isEdit ? 'Edit goal' : 'New goal'}
      footer={<SubmitButton form={form} label="Save goal" />}
    >
      {running && (
        <Text variant="small" tone="secondary">
          {form.isEdit
            ? 'Your streak and milestones carry on.'
            : 'Your current goal ends today. The streak and milestones start afresh.'}
        </Text>
      )}
      <GoalFields form={form} />
    </Screen>
  );
}
