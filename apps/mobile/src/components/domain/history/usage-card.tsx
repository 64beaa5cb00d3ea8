import type { Day } from '@pouch/shared/days';
import type { UsageBar } from '@pouch/shared/history/bars';
import type { Period } from '@pouch/shared/history/periods';
import type { Summary } from '@pouch/shared/history/summary';
import { amountOf, type Measure } from '@pouch/shared/history/usage';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Row } from '~/components/layout/stack';
import { Card } from '~/components/ui/card';
import { Chip } from '~/components/ui/chip';
import { formatDay, formatNumber } from '~/lib/format';
import { dayLabel, hourLabel } from '../charts/axis-labels';
import { type Bar, BarChart } from '../charts/bar-chart';
import { Headline } from '../charts/headline';
import { Caption, Legend, LegendKey, LimitKey } from '../charts/legend';
import { describeBar, describeChange, describeMissingStrength } from './wording';

type Props = {
  period: Period;
  bars: UsageBar[];
  summary: Summary;
  measure: Measure;
  today: Day;
  onOpenDay: (day: Day) => void;
};

export function UsageCard({ period, bars, summary, measure, today, onOpenDay }: Props) {
  const periodKey = `${period.kind} ${period.from}`;
  const [choice, setChoice] = useState<{ periodKey: string; index: number }>();
  const selected = choice?.periodKey === periodKey ? choice.index : undefined;
  const chosen = selected === undefined ? undefined : bars[selected];

  const { usage, change } = summary;
  const inPouches = measure === 'pouches';
  const name = `${inPouches ? 'Pouches' : 'Nicotine'} by ${period.kind === 'day' ? 'hour' : 'day'}`;
  const drawn = bars.map((bar, index): Bar => ({
    value: amountOf(bar.usage, measure),
    description: describeBar(bar, measure),
    label: bar.hour === null ? dayLabel(bar.day, index, bars.length) : hourLabel(bar.hour),
    current: bar.hour === null && bar.day === today,
    // A limit counts pouches, so it has no place on a scale of milligrams.
    ...(inPouches && { over: bar.over, limit: bar.limit }),
  }));

  return (
    <Card className="pb-1">
      <Headline
        figure={formatNumber(amountOf(usage, measure))}
        unit={inPouches ? (usage.count === 1 ? 'pouch' : 'pouches') : 'mg of nicotine'}
        remark={
          change ? describeChange(change, period.kind) : { text: 'Nothing earlier to compare with' }
        }
      />
      <BarChart
        name={name}
        bars={drawn}
        formatTick={formatNumber}
        selected={selected}
        onSelect={(index) => setChoice({ periodKey, index })}
      />
      <Row className="-mt-2 min-h-touch">
        <Legend>
          {drawn.every(({ limit = null }) => limit === null) && <Caption>{name}</Caption>}
          <LimitKey limits={drawn.map(({ limit }) => limit ?? null)} />
          {drawn.some(({ over }) => over) && <LegendKey mark="over" label="Over the limit" />}
          {!inPouches && usage.withoutStrength > 0 && (
            <Caption>{describeMissingStrength(usage.withoutStrength)}</Caption>
          )}
        </Legend>
        {chosen?.tracked && (
          <Row>
            <Chip
              label="Entries"
              icon={ChevronRight}
              aria-label={`Entries of ${formatDay(chosen.day)}`}
              onPress={() => onOpenDay(chosen.day)}
            />
          </Row>
        )}
      </Row>
    </Card>
  );
}
