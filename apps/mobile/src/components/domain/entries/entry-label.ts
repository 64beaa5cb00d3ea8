import { findProduct } from '@pouch/core/entries/frozen-fields';
import type { Entry } from '@pouch/shared/entries/schemas';
import type { Me } from '@pouch/shared/me';
import { productName } from '@pouch/shared/products/label';
import { formatMg } from '~/lib/format';

/** The strength is the entry's own, which may differ from its product's. */
export function entryLabel(me: Me, { productId, strengthMg }: Entry): string {
  const product = findProduct(me, productId);
  const name = product ? productName(product) : 'Pouch';
  return strengthMg === null ? name : `${name} · ${formatMg(strengthMg)}`;
}
