import { type Day, eachDay, weekEnding } from '@pouch/shared/days';
import { limitOn } from '@pouch/shared/goals/limit';
import type { Goal } from '@pouch/shared/goals/schemas';
import { cx } from 'class-variance-authority';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';
import { Section } from '~/components/layout/section';
import { Column } from '~/components/layout/stack';
import { cardSurface } from '~/components/ui/card';
import { Icon } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';
import { useEntryQuery } from '~/hooks/use-entry-query';
import { formatDay } from '~/lib/format';

const MARKS = {
  met: { icon: Check, tone: 'good', ground: 'bg-good/15' },
  'not met': { icon: ArrowUp, tone: 'warning', ground: 'bg-warning/15' },
  'no limit': { icon: Minus, tone: 'muted', ground: 'bg-raised' },
} as const;

// Seven columns share the width, so their text cannot grow as far as other text does.
const LARGEST_SCALE = 1.2;

type DayProps = { day: Day; count: number; limit: number | null; isToday: boolean };

function DayMark({ day, count, limit, isToday }: DayProps) {
  const verdict = limit === null ? 'no limit' : count <= limit ? 'met' : 'not met';
  const { icon, tone, ground } = MARKS[verdict];
  const used = limit === null ? `${count}` : `${count} of ${limit}`;
  return (
    <Column
      grow
      gap={8}
      align="center"
      accessible
      role="group"
      aria-label={`${isToday ? 'Today' : formatDay(day, 'weekday')}, ${used}, ${verdict}`}
    >
      <Text
        variant="caption"
        tone={isToday ? 'primary' : 'muted'}
        maxFontSizeMultiplier={LARGEST_SCALE}
      >
        {formatDay(day, 'weekdayShort')}
      </Text>
      <View className={cx('h-8 w-8 items-center justify-center rounded-full', ground)}>
        <Icon icon={icon} size={16} tone={tone} />
      </View>
      <Text variant="caption" tone="secondary" maxFontSizeMultiplier={LARGEST_SCALE}>
        {used.replace(' of ', '/')}
      </Text>
    </Column>
  );
}

export function RecentDays({ goal, today }: { goal: Goal; today: Day }) {
  const week = weekEnding(today);
  const { data: totals } = useEntryQuery(['goal-week', today], (history) =>
    history.dayTotals(week),
  );
  return (
    <Section label="Last 7 days">
      <View className={cx(cardSurface, 'flex-row px-2 py-4')}>
        {eachDay(week).map((day) => (
          <DayMark
            key={day}
            day={day}
            count={totals?.find((total) => total.day === day)?.count ?? 0}
            limit={totals ? limitOn([goal], day) : null}
            isToday={day === today}
          />
        ))}
      </View>
    </Section>
  );
}
