import { Grid } from '~/components/layout/grid';
import { FormError } from '~/components/patterns/form';
import { Button } from '~/components/ui/button';
import { GoalFields, useGoalForm } from '../goals/goal-form';
import { StepScreen } from './step-screen';

export function GoalStep({ onDone }: { onDone: () => void }) {
  const form = useGoalForm(undefined, onDone);
  return (
    <StepScreen
      step="goal"
      dirty={form.dirty}
      title="Want a daily limit?"
      line="Start near what you use today. Not sure? Log for a few days first."
      footer={
        <>
          <FormError form={form} />
          <Grid>
            <Button variant="outline" label="Skip for now" onPress={onDone} />
            <Button label="Set goal" busy={form.busy} onPress={form.submit} />
          </Grid>
        </>
      }
    >
      <GoalFields form={form} />
    </StepScreen>
  );
}
