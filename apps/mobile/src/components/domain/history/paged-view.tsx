import { firstDayQuery } from '@pouch/core/history/queries';
import { type Day, monthOf } from '@pouch/shared/days';
import { earliestDayToAdd } from '@pouch/shared/entries/rules';
import { neighboursOf, periodAround, type PeriodKind } from '@pouch/shared/history/periods';
import { useState } from 'react';
import { PeriodStepper } from '~/components/patterns/period-stepper';
import { Sheet } from '~/components/ui/sheet';
import { useAccount, useDay } from '~/hooks/use-account';
import { CalendarView } from './calendar-view';
import type { MeasureProps } from './measure-switch';
import { MonthPicker } from './month-picker';
import { PeriodView } from './period-view';
import { useShownQuery } from './use-shown-query';
import { describePeriod } from './wording';

type Props = MeasureProps & {
  active: boolean;
  view: PeriodKind | 'calendar';
  day: Day;
  onDay: (day: Day) => void;
  onOpenDay: (day: Day) => void;
};

/** The period around a day, as a chart or a calendar, under the controls that page it. */
export function PagedView({ view, day, onDay, ...shown }: Props) {
  const today = useDay();
  const [picking, setPicking] = useState(false);
  const firstDay = useShownQuery(shown.active, firstDayQuery(useAccount())).data ?? today;
  const isCalendar = view === 'calendar';
  // The calendar also reaches the days on which a missed pouch can still be added.
  const earliest =
    isCalendar && earliestDayToAdd(today) < firstDay ? earliestDayToAdd(today) : firstDay;

  const untilToday = (other: Day) => (other < today ? other : today);
  const period = isCalendar
    ? periodAround('month', day, today)
    : periodAround(view, untilToday(day), today);
  const { previous, next } = neighboursOf(period, earliest, today);
  const neighbours = [previous, next].filter((neighbour) => neighbour !== undefined);

  return (
    <>
      <PeriodStepper
        label={describePeriod(period, today)}
        unit={period.kind}
        onPick={() => setPicking(true)}
        onPrevious={previous && (() => onDay(previous.to))}
        onNext={next && (() => onDay(untilToday(next.to)))}
        onToday={next || (isCalendar && day !== today) ? () => onDay(today) : undefined}
      />
      {isCalendar ? (
        <CalendarView
          active={shown.active}
          selected={day}
          neighbours={neighbours.map(({ to }) => untilToday(to))}
          onSelect={onDay}
        />
      ) : (
        <PeriodView {...shown} period={period} neighbours={neighbours} />
      )}
      <Sheet open={picking} title="Go to a month" onClose={() => setPicking(false)}>
        <MonthPicker
          range={{ from: untilToday(earliest), to: today }}
          day={day}
          onPick={(month) => {
            setPicking(false);
            onDay(untilToday(monthOf(month).to));
          }}
        />
      </Sheet>
    </>
  );
}
