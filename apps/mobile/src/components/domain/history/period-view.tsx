import { periodQuery } from '@pouch/core/history/queries';
import { type Day, zoneOf } from '@pouch/shared/days';
import { barsOf } from '@pouch/shared/history/bars';
import { hoursIn, type Period } from '@pouch/shared/history/periods';
import { summarise } from '@pouch/shared/history/summary';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import { BlankState } from '~/components/patterns/blank-state';
import { ErrorState } from '~/components/patterns/error-state';
import { Notice } from '~/components/patterns/notice';
import { useAccount, useDay, useTimezone } from '~/hooks/use-account';
import { useNow } from '~/hooks/use-now';
import { formatNumber } from '~/lib/format';
import { openEntrySheet } from '../entries/entry-sheet';
import { DayEntries } from './day-entries';
import { type MeasureProps, MeasureSwitch } from './measure-switch';
import { PeriodStats } from './period-stats';
import { UsageCard } from './usage-card';
import { useLimitOn } from './use-limit-on';
import { useShownQuery } from './use-shown-query';

type Props = MeasureProps & {
  active: boolean;
  period: Period;
  neighbours: Period[];
  onOpenDay: (day: Day) => void;
};

/** Day, Week and Month. They share one tree, so that the chart stays and its bars move. */
export function PeriodView({ active, measure, onMeasure, onOpenDay, ...wanted }: Props) {
  const account = useAccount();
  const [today, timezone, now, limitOn] = [useDay(), useTimezone(), useNow(), useLimitOn()];
  const queryOf = (period: Period) => periodQuery(account, period, today, timezone);
  const read = useShownQuery(active, queryOf(wanted.period), wanted.neighbours.map(queryOf));
  if (read.isError) return <ErrorState error={read.error} onRetry={read.refetch} />;
  if (!read.data) return null;

  const { period, pouches, firstDay } = read.data;
  if (!firstDay) {
    return (
      <BlankState
        icon={ChartColumn}
        title="No logs yet"
        line="Tap Log pouch on Home, and your pattern shows here."
        action={{ label: 'Add a missed pouch', onPress: () => openEntrySheet({ day: today }) }}
      />
    );
  }

  const summary = summarise(read.data, measure, limitOn, { now, today, timezone });
  const isDay = period.kind === 'day';
  const hours = isDay ? hoursIn(period.from, pouches[0] ? zoneOf(pouches[0]) : timezone) : 24;

  return (
    <DayEntries listed={isDay ? { day: period.from, entries: pouches } : undefined}>
      <UsageCard
        period={period}
        bars={barsOf(read.data, limitOn, today)}
        summary={summary}
        measure={measure}
        today={today}
        onOpenDay={onOpenDay}
      />
      {hours !== 24 && (
        <Notice
          icon={Clock}
          message={`The clocks change on this day, so it has ${formatNumber(hours)} hours.`}
        />
      )}

      <MeasureSwitch measure={measure} onMeasure={onMeasure} />
      <PeriodStats period={period} summary={summary} measure={measure} />
    </DayEntries>
  );
}
