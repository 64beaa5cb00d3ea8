import { type Day, localDay } from '@pouch/shared/days';
import { firstLowering, MILESTONE_TITLES, STREAK_MILESTONES } from '@pouch/shared/goals/milestones';
import { type Goal, MILESTONE_KINDS, type MilestoneKind } from '@pouch/shared/goals/schemas';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { Section } from '~/components/layout/section';
import { ListRow } from '~/components/patterns/list-row';
import { RowGroup } from '~/components/patterns/row-group';
import { Icon } from '~/components/ui/icon';
import { useTimezone } from '~/hooks/use-account';
import { formatCount, formatDay } from '~/lib/format';

type Props = { goal: Goal; streak: number; today: Day };

const AWAITING_SYNC = 'Confirmed at the next sync';

function whatIsLeft(kind: MilestoneKind, { goal, streak, today }: Props): string {
  const needed = STREAK_MILESTONES.find((milestone) => milestone.kind === kind)?.days;
  if (needed === undefined) {
    const day = firstLowering(goal.plans);
    if (!day) return 'When you lower your limit';
    return day > today ? `Coming on ${formatDay(day)}` : AWAITING_SYNC;
  }
  // The streak includes today, which earns nothing until it has ended.
  if (streak > needed) return AWAITING_SYNC;
  return streak === needed ? 'When today ends' : formatCount(needed - streak, 'more day');
}

export function MilestoneList(props: Props) {
  const timezone = useTimezone();
  const { milestones } = props.goal;
  const upcoming = MILESTONE_KINDS.filter((kind) => !milestones.some((held) => held.kind === kind));
  return (
    <Section label="Milestones">
      <RowGroup>
        {milestones.map(({ kind, reachedAt }) => (
          <ListRow
            key={kind}
            leading={<Icon icon={CircleCheck} tone="good" />}
            title={MILESTONE_TITLES[kind]}
            detail={`Reached ${formatDay(localDay(Date.parse(reachedAt), timezone), 'date')}`}
          />
        ))}
        {upcoming.map((kind) => (
          <ListRow
            key={kind}
            icon={CircleDashed}
            tone="secondary"
            title={MILESTONE_TITLES[kind]}
            detail={whatIsLeft(kind, props)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
