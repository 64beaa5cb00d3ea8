import { productUsage } from '@pouch/core/products/usage';
import { useMe } from '~/hooks/use-account';
import { useEntryQuery } from '~/hooks/use-entry-query';

export function useProductUsage() {
  const { products } = useMe();
  const totals = useEntryQuery(['product-usage'], (history) => history.productTotals());
  return { totals, usage: totals.data && productUsage(products, totals.data) };
}
