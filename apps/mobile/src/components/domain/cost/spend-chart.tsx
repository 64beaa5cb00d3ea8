import { spendChartQuery, type SpendSpan } from '@pouch/core/history/spend-queries';
import type { Day } from '@pouch/shared/days';
import { spendOverTime, type SpendUnit, sumSpending } from '@pouch/shared/history/spend';
import { currencyDigits } from '@pouch/shared/money';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ChipGroup } from '~/components/patterns/chip-group';
import { ErrorState } from '~/components/patterns/error-state';
import { Card } from '~/components/ui/card';
import { Text } from '~/components/ui/text';
import { useAccount, useDay, useMe } from '~/hooks/use-account';
import { formatDay, formatNumber, formatPrice } from '~/lib/format';
import { dayLabel, monthLabels } from '../charts/axis-labels';
import { BarChart } from '../charts/bar-chart';

const nameOf = (start: Day, unit: SpendUnit) =>
  unit === 'year' ? start.slice(0, 4) : formatDay(start, unit === 'day' ? 'medium' : 'month');

export function SpendChart({ span }: { span: SpendSpan }) {
  const today = useDay();
  const ownCurrency = useMe().profile?.currency ?? 'USD';
  const [picked, setPicked] = useState(ownCurrency);
  const [chosenBar, setChosenBar] = useState<string>();
  const read = useQuery({
    ...spendChartQuery(useAccount(), span, today),
    placeholderData: keepPreviousData,
  });
  if (read.isError) return <ErrorState error={read.error} onRetry={read.refetch} />;
  if (!read.data) return null;

  const { rows, range } = read.data;
  const currencies = sumSpending(rows).totals.map(({ currency }) => currency);
  const currency = currencies.includes(picked) ? picked : currencies[0];
  // With nothing spent there is nothing to draw, and the totals above say so.
  if (!currency) return null;
  const { unit, bars } = spendOverTime(rows, range, currency);
  const starts = bars.map(({ start }) => start);
  const names = starts.map((start) => nameOf(start, unit));
  const labels =
    unit === 'day'
      ? starts.map((day, index) => dayLabel(day, index, starts.length))
      : monthLabels(starts);
  const selected = names.indexOf(chosenBar ?? '');
  const title = `${currency} a ${unit}`;

  return (
    <Card>
      <Text role="heading" variant="label">
        {title}
      </Text>
      <BarChart
        name={title}
        bars={bars.map(({ start, spend }, index) => ({
          // Only the bar's height is a float.
          value: Number(spend.amount),
          description: `${names[index]} · ${formatPrice(spend)}`,
          label: labels[index],
          current: unit === 'day' && start === today,
        }))}
        formatTick={formatNumber}
        finest={currencyDigits(currency) > 0 ? 0.1 : 1}
        selected={selected < 0 ? undefined : selected}
        onSelect={(index) => setChosenBar(names[index])}
      />
      {currencies.length > 1 && (
        <ChipGroup
          label="Currency"
          options={currencies.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={setPicked}
        />
      )}
    </Card>
  );
}
