import type { Day } from '@pouch/shared/days';
import { nextLimitChange, zeroDate } from '@pouch/shared/goals/limit';
import type { Goal } from '@pouch/shared/goals/schemas';
import { Section } from '~/components/layout/section';
import { ListRow } from '~/components/patterns/list-row';
import { RowGroup } from '~/components/patterns/row-group';
import { formatCount, formatDay } from '~/lib/format';

export function PlanSummary({ goal: { plans }, today }: { goal: Goal; today: Day }) {
  const start = plans[0]?.startDate ?? today;
  const { stepDown, stepEveryDays } = plans.at(-1) ?? {};
  const next = nextLimitChange(plans, today);
  const zero = zeroDate(plans);
  return (
    <Section label="Plan">
      <RowGroup>
        <ListRow title={start > today ? 'Starts' : 'Started'} value={formatDay(start, 'date')} />
        {stepDown && stepEveryDays ? (
          <ListRow
            title="Step down"
            value={`${stepDown} every ${formatCount(stepEveryDays, 'day')}`}
          />
        ) : null}
        {next && (
          <ListRow title="Next limit" value={`${next.limit} from ${formatDay(next.from)}`} />
        )}
        {zero && (
          <ListRow
            title={zero > today ? 'Reaches 0' : 'At 0 since'}
            value={formatDay(zero, 'date')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
