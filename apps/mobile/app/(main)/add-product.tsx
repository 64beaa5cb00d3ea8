import { AddProductScreen } from '~/components/domain/products/add-product-screen';

export default function AddProductRoute() {
  return <AddProductScreen />;
}
