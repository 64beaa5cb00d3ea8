import type { Period } from '@pouch/shared/history/periods';
import type { Summary } from '@pouch/shared/history/summary';
import type { Measure } from '@pouch/shared/history/usage';
import { router } from 'expo-router';
import { Grid } from '~/components/layout/grid';
import { StatTile } from '~/components/patterns/stat-tile';
import { formatCount, formatDuration, formatHour, formatNumber, formatPouches } from '~/lib/format';
import { useLimitOn } from './use-limit-on';
import { describeGap } from './wording';

const none = '–';

type Props = { period: Period; summary: Summary };

export function PeriodStats({ period, summary, measure }: Props & { measure: Measure }) {
  const { average, busiestHour, longestGap } = summary;
  const averaged = (days: number) =>
    period.kind === 'day'
      ? `Over the ${days === 1 ? 'day' : `${days} days`} before`
      : `Over ${formatCount(days, 'finished day')}`;
  return (
    <Grid>
      <StatTile
        label="Daily average"
        value={
          average ? formatNumber(average.amount) + (measure === 'nicotine' ? ' mg' : '') : none
        }
        detail={average ? averaged(average.days) : 'Needs a finished day'}
      />
      <LimitTile period={period} summary={summary} />
      <StatTile
        label="Busiest hour"
        value={busiestHour ? formatHour(busiestHour.index) : none}
        detail={busiestHour ? formatPouches(busiestHour.count) : 'No pouches'}
      />
      <StatTile
        label="Longest gap"
        value={longestGap ? formatDuration(longestGap.milliseconds) : none}
        detail={longestGap ? describeGap(longestGap, period) : 'Needs two pouches'}
      />
    </Grid>
  );
}

function LimitTile({ period, summary: { withinLimit, usage } }: Props) {
  const limit = useLimitOn()(period.from);
  const label = 'Within limit';
  if (!withinLimit) {
    const openGoals = () => router.push('/goals');
    return <StatTile label={label} value={none} detail="No limit set" onPress={openGoals} />;
  }
  const { days, of } = withinLimit;
  if (period.kind !== 'day' || limit === null) {
    const detail = of === 1 ? 'day' : 'days';
    return <StatTile label={label} value={`${days} of ${of}`} detail={detail} />;
  }
  return (
    <StatTile
      label={label}
      value={days > 0 ? 'Yes' : `${usage.count - limit} over`}
      tone={days > 0 ? 'primary' : 'warning'}
      detail={`${usage.count} of ${limit}`}
    />
  );
}
