import { spendQuery, type SpendSpan } from '@pouch/core/history/spend-queries';
import type { SpendingSum } from '@pouch/shared/history/spend';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { StatTile } from '~/components/patterns/stat-tile';
import { useAccount, useDay, useMe } from '~/hooks/use-account';
import { formatPouches, formatSpend } from '~/lib/format';

export const useSpend = (span: SpendSpan) =>
  useQuery({ ...spendQuery(useAccount(), span, useDay()), placeholderData: keepPreviousData });

export function describeCount({ count, unpriced }: SpendingSum) {
  const partlyPriced = unpriced > 0 && unpriced < count;
  return formatPouches(count) + (partlyPriced ? `, price not set for ${unpriced}` : '');
}

type Props = { span: SpendSpan; label: string; detail?: string; onPress?: () => void };

export function SpendTile({ span, detail, ...tile }: Props) {
  const { data } = useSpend(span);
  const currency = useMe().profile?.currency ?? 'USD';
  if (!data) return <StatTile {...tile} value="–" detail={detail ?? ' '} />;
  const totals = data.count === 0 ? [{ amount: '0', currency }] : data.totals;
  return (
    <StatTile
      {...tile}
      value={formatSpend(totals)}
      tone={totals.length > 0 ? 'primary' : 'secondary'}
      detail={detail ?? describeCount(data)}
    />
  );
}
