import type { Day } from '@pouch/shared/days';
import type { Measure } from '@pouch/shared/history/usage';
import { useState } from 'react';
import { Page } from '~/components/layout/page';
import { SegmentedControl } from '~/components/patterns/segmented-control';
import { useDay } from '~/hooks/use-account';
import { usePremium } from '~/hooks/use-premium';
import { Paywall } from '../subscription/paywall';
import { PagedView } from './paged-view';
import { TrendsView } from './trends-view';

const views = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'calendar', label: 'Calendar' },
  { value: 'trends', label: 'Trends' },
] as const;

type HistoryView = (typeof views)[number]['value'];

const premiumViews: HistoryView[] = ['month', 'trends'];

export function HistoryPage({ active }: { active: boolean }) {
  const today = useDay();
  const premium = usePremium();
  const [view, setView] = useState<HistoryView>('week');
  const [measure, setMeasure] = useState<Measure>('pouches');
  // Today is not stored, so that a page left open moves on at midnight.
  const [otherDay, setOtherDay] = useState<Day>();
  const goTo = (day: Day) => setOtherDay(day === today ? undefined : day);

  const isLocked = premiumViews.includes(view) && !premium;
  const shared = { active, measure, onMeasure: setMeasure };
  const content =
    view === 'trends' ? (
      <TrendsView {...shared} />
    ) : (
      <PagedView
        {...shared}
        view={view}
        day={otherDay ?? today}
        onDay={goTo}
        onOpenDay={(day) => {
          goTo(day);
          setView('calendar');
        }}
      />
    );

  return (
    <Page scroll={isLocked} gap={4}>
      <SegmentedControl label="View" options={views} value={view} onChange={setView} />
      {isLocked ? <Paywall /> : content}
    </Page>
  );
}
