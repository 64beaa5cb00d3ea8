import { addedProductSchema } from '@pouch/shared/products/added';
import type { PriceWrite, Suggestion } from '@pouch/shared/products/schemas';
import type { Account } from '../account';
import { answer } from '../api/api';
import { findProduct } from '../entries/frozen-fields';

/** Null clears the price. */
export function savePrice({ api, adopt }: Account, id: string, price: PriceWrite | null) {
  const params = { path: { id } };
  return adopt(
    price
      ? api.PUT('/products/{id}/price', { params, body: price })
      : api.DELETE('/products/{id}/price', { params }),
  );
}

export async function addProduct({ api, adopt }: Account, body: Suggestion) {
  const added = await answer(api.POST('/products', { body }), addedProductSchema);
  const product = findProduct(await adopt(Promise.resolve({ data: added.me })), added.productId);
  if (!product) throw new Error('The product was not saved. Try again.');
  return { product, alreadyListed: added.alreadyListed };
}

export const removeProduct = ({ api, adopt }: Account, id: string) =>
  adopt(api.DELETE('/me/products/{id}', { params: { path: { id } } }));
