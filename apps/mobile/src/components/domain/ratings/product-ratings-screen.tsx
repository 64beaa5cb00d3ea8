import { productRatingsQuery } from '@pouch/core/ratings/queries';
import { productName } from '@pouch/shared/products/label';
import type { ProductRatings, RatedProduct } from '@pouch/shared/ratings/schemas';
import { useQuery } from '@tanstack/react-query';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Screen } from '~/components/layout/screen';
import { Column, Row } from '~/components/layout/stack';
import { Loaded } from '~/components/patterns/loaded';
import { Notice } from '~/components/patterns/notice';
import { Text } from '~/components/ui/text';
import { useAccount } from '~/hooks/use-account';
import { usePremium } from '~/hooks/use-premium';
import { formatCount, formatMg, formatNumber } from '~/lib/format';
import { PremiumGate } from '../subscription/premium-gate';
import { RecentNotes } from './recent-notes';
import { RatingForm } from './rating-form';
import { Stars } from './stars';

const WHY_UNRATABLE = {
  pending: 'You can log this product now, and rate it once it is approved.',
  rejected: 'This product was not added to the catalogue. You can still log it.',
};

export function ProductRatingsScreen({ productId }: { productId: string }) {
  const query = useQuery({
    ...productRatingsQuery(useAccount(), productId),
    enabled: usePremium(),
  });
  return (
    <Screen title="Ratings" gap={20}>
      <PremiumGate>
        <Loaded query={query}>{(page) => <ProductPage {...page} />}</Loaded>
      </PremiumGate>
    </Screen>
  );
}

function ProductPage({ own, notes, ...rated }: ProductRatings) {
  const { id: productId, status } = rated.product;
  return (
    <>
      <Summary {...rated} />
      {status === 'approved' ? (
        <>
          {/* The form starts again from each rating that is saved. */}
          <RatingForm key={`${own?.stars} ${own?.note}`} productId={productId} own={own} />
          <RecentNotes productId={productId} notes={notes} />
        </>
      ) : (
        <Notice icon={Hourglass} message={WHY_UNRATABLE[status]} />
      )}
    </>
  );
}

function Summary({ product, average, count }: RatedProduct) {
  return (
    <Column gap={4}>
      <Text role="heading" variant="heading">
        {productName(product)}
      </Text>
      <Text variant="small" tone="secondary">
        {product.name.includes(product.flavour) ? '' : `${product.flavour} · `}
        {formatMg(product.strengthMg)} per pouch
      </Text>
      <Row gap={12} wrap className="mt-2">
        {average !== null && <Text variant="title">{formatNumber(average)}</Text>}
        {average !== null && <Stars value={average} size={18} />}
        <Text variant="small" tone="muted">
          {count > 0 ? formatCount(count, 'rating') : 'No ratings yet'}
        </Text>
      </Row>
    </Column>
  );
}
