import type { SpendSpan } from '@pouch/core/history/spend-queries';
import { useState } from 'react';
import { Grid } from '~/components/layout/grid';
import { SegmentedControl } from '~/components/patterns/segmented-control';
import { usePremium } from '~/hooks/use-premium';
import { PremiumGate } from '../subscription/premium-gate';
import { ProductSpend } from './product-spend';
import { SpendChart } from './spend-chart';
import { SpendTile } from './spend-tile';

const spans = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'all', label: 'All time' },
] as const;

export function CostOverview() {
  const [span, setSpan] = useState<SpendSpan>('week');
  const premium = usePremium();
  const chart = (
    <PremiumGate>
      <SpendChart span={span} />
    </PremiumGate>
  );
  return (
    <>
      <Grid>
        <SpendTile span="week" label="Last 7 days" />
        <SpendTile span="month" label="This month" />
        <SpendTile span="all" label="All time" />
      </Grid>
      <SegmentedControl label="Period" options={spans} value={span} onChange={setSpan} />
      {/* The offer goes last, so that it never stands between the user and what is free. */}
      {premium && chart}
      <ProductSpend span={span} />
      {!premium && chart}
    </>
  );
}
