import type { Entry } from '@pouch/shared/entries/schemas';
import type { Me } from '@pouch/shared/me';
import { unitCostOf } from '@pouch/shared/money';
import type { Product } from '@pouch/shared/products/schemas';

export type FrozenFields = Pick<Entry, 'productId' | 'strengthMg' | 'unitCost' | 'currency'>;

export const findProduct = ({ products }: Me, id: string | null | undefined) =>
  products.find((product) => product.id === id) ?? null;

export const defaultProductOf = (me: Me) => findProduct(me, me.profile?.defaultProductId);

/** What an entry keeps of its product and the user's price for it, whatever changes later. */
export function freezeProduct(me: Me, product: Product | null): FrozenFields {
  const price = findProduct(me, product?.id)?.price;
  return {
    productId: product?.id ?? null,
    strengthMg: product?.strengthMg ?? null,
    unitCost: price ? unitCostOf(price.pricePerCan, price.pouchesPerCan) : null,
    currency: price?.currency ?? null,
  };
}
