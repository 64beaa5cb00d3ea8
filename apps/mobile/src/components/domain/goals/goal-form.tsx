import { saveGoal } from '@pouch/core/goals/writes';
import type { Day } from '@pouch/shared/days';
import { limitOn, zeroDate } from '@pouch/shared/goals/limit';
import type { Goal, Plan } from '@pouch/shared/goals/schemas';
import { startDateRange } from '@pouch/shared/goals/start-date';
import { offeredPlan, typedPlanSchema } from '@pouch/shared/goals/typed-plan';
import Flag from 'lucide-react-native/icons/flag';
import { Grid } from '~/components/layout/grid';
import { Column } from '~/components/layout/stack';
import { FormField } from '~/components/patterns/form';
import { SwitchRow } from '~/components/patterns/list-row';
import { Notice } from '~/components/patterns/notice';
import { RowGroup } from '~/components/patterns/row-group';
import { DateField } from '~/components/ui/date-time-fields';
import { useAccount, useDay } from '~/hooks/use-account';
import { useForm } from '~/hooks/use-form';
import { formatDay } from '~/lib/format';

/** Edits the given goal, or starts one. */
export function useGoalForm(edited: Goal | undefined, onSaved: () => void) {
  const account = useAccount();
  const today = useDay();
  const schema = typedPlanSchema(today);
  const form = useForm({
    schema,
    initialValues: offeredPlan(edited, today),
    async onSubmit(plan) {
      await saveGoal(account, plan, edited);
      onSaved();
    },
  });
  return { ...form, today, isEdit: edited !== undefined, plan: schema.safeParse(form.values).data };
}

function outlook(plan: Plan, today: Day): string {
  const limit = limitOn([{ plans: [plan], endedOn: null }], today);
  const zero = zeroDate([plan]);
  const start =
    limit === null
      ? `Starts at ${plan.target} a day on ${formatDay(plan.startDate, 'date')}.`
      : `Today's limit is ${limit}.`;
  const stepsAhead = zero && zero > today && zero > plan.startDate;
  return stepsAhead ? `${start} It reaches 0 on ${formatDay(zero, 'date')}.` : start;
}

export function GoalFields({ form }: { form: ReturnType<typeof useGoalForm> }) {
  const { from, to } = startDateRange(form.today);
  return (
    <Column gap={16}>
      <FormField
        form={form}
        name="target"
        label="Daily limit"
        suffix="pouches"
        inputMode="numeric"
      />
      <DateField
        label="Start date"
        value={form.values.startDate}
        onChange={(day) => form.setValue('startDate', day)}
        min={from}
        max={to}
        error={form.errorOf('startDate')}
        hint={form.isEdit ? 'Earlier days keep the limit they had.' : undefined}
      />
      <RowGroup>
        <SwitchRow
          title="Step down"
          detail="Lower the limit a little at a time"
          value={form.values.stepping}
          onChange={(stepping) => form.setValue('stepping', stepping)}
        />
      </RowGroup>
      {form.values.stepping && (
        <Grid>
          <FormField
            form={form}
            name="stepDown"
            label="Lower by"
            suffix={form.values.stepDown === '1' ? 'pouch' : 'pouches'}
            inputMode="numeric"
          />
          <FormField
            form={form}
            name="stepEveryDays"
            label="Every"
            suffix="days"
            inputMode="numeric"
          />
        </Grid>
      )}
      {form.plan && <Notice icon={Flag} message={outlook(form.plan, form.today)} />}
    </Column>
  );
}
