import { useLocalSearchParams } from 'expo-router';
import { ProductRatingsScreen } from '~/components/domain/ratings/product-ratings-screen';

export default function ProductRatingsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProductRatingsScreen productId={id} />;
}
