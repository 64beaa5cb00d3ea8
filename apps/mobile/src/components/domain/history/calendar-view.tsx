import { calendarQuery } from '@pouch/core/history/queries';
import { type Day, monthOf } from '@pouch/shared/days';
import { calendarOf } from '@pouch/shared/history/calendar';
import { Row } from '~/components/layout/stack';
import { ErrorState } from '~/components/patterns/error-state';
import { useAccount, useDay } from '~/hooks/use-account';
import { firstWeekday } from '~/lib/first-weekday';
import { LegendKey, ShadeLegend } from '../charts/legend';
import { CalendarGrid } from './calendar-grid';
import { DayEntries } from './day-entries';
import { useLimitOn } from './use-limit-on';
import { useShownQuery } from './use-shown-query';

type Props = {
  active: boolean;
  selected: Day;
  /** The days that paging would select. */
  neighbours: Day[];
  onSelect: (day: Day) => void;
};

export function CalendarView({ active, selected, neighbours, onSelect }: Props) {
  const [account, today, limitOn] = [useAccount(), useDay(), useLimitOn()];
  const queryOf = (day: Day) => calendarQuery(account, day);
  const read = useShownQuery(active, queryOf(selected), neighbours.map(queryOf));
  if (read.isError) return <ErrorState error={read.error} onRetry={read.refetch} />;
  if (!read.data) return null;

  const { days, rows, step } = calendarOf(
    monthOf(read.data.day),
    read.data.totals,
    limitOn,
    firstWeekday,
  );
  return (
    <DayEntries listed={read.data}>
      <CalendarGrid days={days} rows={rows} today={today} selected={selected} onSelect={onSelect} />
      <Row justify="between" wrap className="px-[3px]">
        <ShadeLegend step={step} />
        {days.some(({ over }) => over > 0) && <LegendKey mark="over" label="Over the limit" />}
      </Row>
    </DayEntries>
  );
}
