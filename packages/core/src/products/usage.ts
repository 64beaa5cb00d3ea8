import type { Day } from '@pouch/shared/days';
import type { OwnProduct } from '@pouch/shared/products/schemas';
import type { ProductTotal } from '../entries/history';

export interface ProductUsage {
  product: OwnProduct;
  count: number;
  lastUsedOn: Day | null;
}

/** The user's products, most used first, and how many pouches were logged without one. */
export function productUsage(products: readonly OwnProduct[], totals: readonly ProductTotal[]) {
  const byId = new Map<string | null, ProductUsage>(
    products.map((product) => [product.id, { product, count: 0, lastUsedOn: null }]),
  );
  let withoutProduct = 0;
  // A product that was paid for in several currencies has a total in each.
  for (const { productId, count, lastUsedOn } of totals) {
    const usage = byId.get(productId);
    if (usage) byId.set(productId, { ...usage, count: usage.count + count, lastUsedOn });
    if (productId === null) withoutProduct += count;
  }
  return { used: [...byId.values()].sort((a, b) => b.count - a.count), withoutProduct };
}
