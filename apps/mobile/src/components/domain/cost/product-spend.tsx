import { findProduct } from '@pouch/core/entries/frozen-fields';
import type { SpendSpan } from '@pouch/core/history/spend-queries';
import { sumSpending } from '@pouch/shared/history/spend';
import { productLabel } from '@pouch/shared/products/label';
import type { OwnProduct } from '@pouch/shared/products/schemas';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { Section } from '~/components/layout/section';
import { BlankState } from '~/components/patterns/blank-state';
import { ErrorState } from '~/components/patterns/error-state';
import { ListRow } from '~/components/patterns/list-row';
import { RowGroup } from '~/components/patterns/row-group';
import { useMe } from '~/hooks/use-account';
import { formatPrice, formatSpend } from '~/lib/format';
import { PriceSheet } from '../products/price-sheet';
import { describeCount, useSpend } from './spend-tile';

const describePrice = ({ price }: OwnProduct) =>
  price
    ? `${formatPrice({ amount: price.pricePerCan, currency: price.currency })} a can of ${price.pouchesPerCan}`
    : 'Tap to set a price';

export function ProductSpend({ span }: { span: SpendSpan }) {
  const me = useMe();
  const read = useSpend(span);
  const [pricing, setPricing] = useState<OwnProduct | null>(null);
  if (read.isError) return <ErrorState error={read.error} onRetry={read.refetch} />;
  if (!read.data) return null;

  const used = read.data.products;
  const unused = me.products.filter(({ id }) => !used.some((row) => row.id === id));
  const rows = [...used, ...unused.map(({ id }) => ({ id, ...sumSpending([]) }))];
  if (rows.length === 0) {
    return (
      <BlankState
        icon={Wallet}
        title="Nothing spent yet"
        line="Log a pouch with a product, then set its price here."
      />
    );
  }

  return (
    <Section label="By product" note="A new price counts from the next pouch on.">
      <RowGroup>
        {rows.map((row) => {
          const product = findProduct(me, row.id);
          const nameless = row.id ? 'Another product' : 'No product';
          return (
            <ListRow
              key={row.id}
              title={product ? productLabel(product) : nameless}
              detail={describeCount(row) + (product ? `\n${describePrice(product)}` : '')}
              value={row.count > 0 ? formatSpend(row.totals) : undefined}
              onPress={product ? () => setPricing(product) : undefined}
            />
          );
        })}
      </RowGroup>
      <PriceSheet product={pricing} onClose={() => setPricing(null)} />
    </Section>
  );
}
