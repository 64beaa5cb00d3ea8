import { trendQuery } from '@pouch/core/history/queries';
import type { TrendSpan } from '@pouch/shared/history/trend';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useState } from 'react';
import { BlankState } from '~/components/patterns/blank-state';
import { ChipGroup } from '~/components/patterns/chip-group';
import { ErrorState } from '~/components/patterns/error-state';
import { useAccount, useDay } from '~/hooks/use-account';
import { DayEntries } from './day-entries';
import { HeatMapCard } from './heat-map-card';
import { type MeasureProps, MeasureSwitch } from './measure-switch';
import { TrendCard } from './trend-card';
import { useShownQuery } from './use-shown-query';

const spans = [
  { value: 'quarter', label: '3 months' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All time' },
] as const;

export function TrendsView({ active, measure, onMeasure }: MeasureProps & { active: boolean }) {
  const [span, setSpan] = useState<TrendSpan>('quarter');
  const read = useShownQuery(active, trendQuery(useAccount(), span, useDay()));
  if (read.isError) return <ErrorState error={read.error} onRetry={read.refetch} />;
  if (read.data === undefined) return null;
  if (read.data === null) {
    return (
      <BlankState
        icon={TrendingDown}
        title="No trend yet"
        line="Trends begin the day after your first logged pouch."
      />
    );
  }
  return (
    <>
      <ChipGroup label="Span" options={spans} value={span} onChange={setSpan} />
      <DayEntries>
        <TrendCard records={read.data} measure={measure} />
        <MeasureSwitch measure={measure} onMeasure={onMeasure} />
        <HeatMapCard days={read.data.hours} />
      </DayEntries>
    </>
  );
}
