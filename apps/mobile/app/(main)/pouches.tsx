import { PouchesScreen } from '~/components/domain/products/pouches-screen';

export default function PouchesRoute() {
  return <PouchesScreen />;
}
