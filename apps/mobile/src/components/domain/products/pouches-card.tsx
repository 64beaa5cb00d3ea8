import { router } from 'expo-router';
import { StatTile } from '~/components/patterns/stat-tile';
import { useMe } from '~/hooks/use-account';
import { formatCount } from '~/lib/format';
import { useProductUsage } from './use-product-usage';

export function PouchesCard() {
  const { products } = useMe();
  const favourite = useProductUsage().usage?.used[0];
  const unused = products.length > 0 ? 'Counts and prices' : 'Choose what you use';
  return (
    <StatTile
      label="My Pouches"
      value={products.length > 0 ? formatCount(products.length, 'product') : 'None yet'}
      detail={favourite?.count ? `Mostly ${favourite.product.name}` : unused}
      onPress={() => router.push('/pouches')}
    />
  );
}
