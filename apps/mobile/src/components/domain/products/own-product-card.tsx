import type { ProductUsage } from '@pouch/core/products/usage';
import { addDays, type Day } from '@pouch/shared/days';
import { productLabel, productName } from '@pouch/shared/products/label';
import type { OwnProduct } from '@pouch/shared/products/schemas';
import { Column, Row } from '~/components/layout/stack';
import { Badge } from '~/components/ui/badge';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { Text } from '~/components/ui/text';
import { useDay } from '~/hooks/use-account';
import { formatDay, formatMg, formatPouches, formatPrice } from '~/lib/format';

const STATUS_NOTES = {
  pending: 'Only you see it until it is approved',
  rejected: 'Not in the catalogue, but yours to log',
};

function lastUse(day: Day | null, today: Day) {
  if (day === null) return 'Not logged yet';
  if (day === today) return 'Last used today';
  return `Last used ${day === addDays(today, -1) ? 'yesterday' : formatDay(day, 'date')}`;
}

const canPrice = ({ price }: OwnProduct) =>
  price
    ? `${formatPrice({ amount: price.pricePerCan, currency: price.currency })} per can of ${price.pouchesPerCan}`
    : 'price not set';

type Props = ProductUsage & {
  isDefault: boolean;
  onEditPrice: () => void;
  onMakeDefault: () => void;
  onRemove: () => void;
};

export function OwnProductCard({ product, count, lastUsedOn, isDefault, ...actions }: Props) {
  const today = useDay();
  return (
    <Card role="group" aria-label={productLabel(product)}>
      <Column gap={4}>
        <Text variant="strong">{productName(product)}</Text>
        <Text variant="small" tone="secondary">
          {formatMg(product.strengthMg)} · {canPrice(product)}
        </Text>
        {product.status !== 'approved' && (
          <Text variant="caption" weight="regular" tone="muted">
            {STATUS_NOTES[product.status]}
          </Text>
        )}
      </Column>
      <Row justify="between" align="baseline" wrap>
        <Text variant="subheading">{formatPouches(count)}</Text>
        <Text variant="small" tone="muted">
          {lastUse(lastUsedOn, today)}
        </Text>
      </Row>
      <Row wrap>
        <Button
          variant="outline"
          size="small"
          label={product.price ? 'Edit price' : 'Set price'}
          onPress={actions.onEditPrice}
        />
        {isDefault ? (
          <Badge label="Default" tone="good" />
        ) : (
          <Button
            variant="outline"
            size="small"
            label="Make default"
            onPress={actions.onMakeDefault}
          />
        )}
        {count === 0 && (
          <Button variant="quiet" size="small" label="Remove" onPress={actions.onRemove} />
        )}
      </Row>
    </Card>
  );
}
