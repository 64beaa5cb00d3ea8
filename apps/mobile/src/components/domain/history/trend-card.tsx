import { sumUsage, type Measure } from '@pouch/shared/history/usage';
import {
  movingAverageOf,
  thinOut,
  trendChangeOf,
  type TrendRecords,
} from '@pouch/shared/history/trend';
import { useMemo, useState } from 'react';
import { Card } from '~/components/ui/card';
import { formatDay, formatNumber } from '~/lib/format';
import { monthLabels } from '../charts/axis-labels';
import { Headline } from '../charts/headline';
import { Caption, Legend, LegendKey, LimitKey } from '../charts/legend';
import { LineChart, type LinePoint } from '../charts/line-chart';
import { useLimitOn } from './use-limit-on';
import { describeMissingStrength, describeRatio, formatAmount, joinFacts } from './wording';

/** Shorter than this, a trend may hold no start of a month to label. */
const fewDays = 45;

export function TrendCard({ records, measure }: { records: TrendRecords; measure: Measure }) {
  const limitOn = useLimitOn();
  const { range, totals } = records;
  const [choice, setChoice] = useState<{ from: string; index: number }>();

  const { points, latest, change } = useMemo(() => {
    const averages = movingAverageOf(records, measure);
    const shown = thinOut(averages);
    const months = monthLabels(shown.map(({ day }) => day));
    const labelEvery = Math.ceil(shown.length / 4);
    return {
      latest: averages.at(-1)?.average ?? 0,
      change: trendChangeOf(averages),
      points: shown.map(({ day, amount, average }, index): LinePoint => {
        const date =
          index % labelEvery === Math.floor(labelEvery / 2) ? formatDay(day, 'short') : undefined;
        return {
          value: average,
          reading: amount,
          limit: measure === 'pouches' ? limitOn(day) : null,
          label: shown.length < fewDays ? date : months[index],
          description: joinFacts(
            formatDay(day, 'date'),
            formatAmount(amount, measure),
            `average ${formatNumber(average)}`,
          ),
        };
      }),
    };
  }, [records, measure, limitOn]);

  const { withoutStrength } = sumUsage(totals.filter(({ day }) => day >= range.from));
  return (
    <Card>
      <Headline
        figure={formatNumber(latest)}
        unit={measure === 'pouches' ? 'pouches a day' : 'mg a day'}
        remark={
          change
            ? describeRatio(change.ratio, `on ${formatDay(change.since, 'date')}`)
            : { text: 'The change shows after two weeks' }
        }
      />
      <LineChart
        name="7-day average"
        points={points}
        formatTick={formatNumber}
        selected={choice?.from === range.from ? choice.index : undefined}
        onSelect={(index) => setChoice({ from: range.from, index })}
      />
      <Legend>
        <LegendKey mark="line" label="7-day average" />
        <LegendKey mark="dot" label="One day" />
        <LimitKey limits={points.map(({ limit }) => limit)} />
      </Legend>
      {measure === 'nicotine' && withoutStrength > 0 && (
        <Caption>{describeMissingStrength(withoutStrength)}</Caption>
      )}
    </Card>
  );
}
