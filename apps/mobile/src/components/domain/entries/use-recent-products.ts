import { useProductUsage } from '../products/use-product-usage';

const SHOWN = 3;

/** The user's own products, last used first. */
export function useRecentProducts() {
  const used = useProductUsage().usage?.used ?? [];
  return used
    .sort((a, b) => (b.lastUsedOn ?? '').localeCompare(a.lastUsedOn ?? ''))
    .slice(0, SHOWN)
    .map(({ product }) => product);
}
