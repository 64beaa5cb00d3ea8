import {
  type ProductRatings,
  productRatingsSchema,
  ratedPageSchema,
  type RatedProduct,
  type RatingWrite,
} from '@pouch/shared/ratings/schemas';
import { matchesSearch } from '@pouch/shared/products/search';
import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import type { Account } from '../account';
import { answer } from '../api/api';
import { TRANSIENT } from '../api/query-cache';

const SEARCH_KEY = ['ratings', 'search'];
const PRODUCT_KEY = ['ratings', 'product'];

const pathOf = (productId: string) => ({ params: { path: { productId } } });

/** A product that the user has just added belongs in the list, so their number is in the key. */
export const ratingSearchQuery = ({ api }: Account, q: string, ownProducts: number) =>
  queryOptions({
    ...(q === '' ? {} : TRANSIENT),
    queryKey: [...SEARCH_KEY, q, ownProducts],
    queryFn: () => answer(api.GET('/ratings', { params: { query: { q } } }), ratedPageSchema),
    placeholderData: keepPreviousData,
  });

export const productRatingsQuery = ({ api }: Account, productId: string) =>
  queryOptions({
    queryKey: [...PRODUCT_KEY, productId],
    queryFn: () => answer(api.GET('/ratings/{productId}', pathOf(productId)), productRatingsSchema),
  });

/** Searches what the phone has kept, for when the server cannot be asked. */
export function searchCachedRatings({ queries }: Account, q: string): RatedProduct[] {
  const pages = queries.getQueriesData<RatedProduct>({ queryKey: PRODUCT_KEY });
  const lists = queries.getQueriesData<{ products: RatedProduct[] }>({ queryKey: SEARCH_KEY });
  const cached = [
    ...pages.flatMap(([, page]) => page ?? []),
    ...lists.flatMap(([, list]) => list?.products ?? []),
  ];
  const matches = matchesSearch(q);
  return cached.filter(
    ({ product }, index) =>
      matches(product) && cached.findIndex((other) => other.product.id === product.id) === index,
  );
}

/** Each write answers with the product's page, which then replaces the cached one. */
export function ratingActions(account: Account, productId: string) {
  const { api, queries } = account;
  const { queryKey } = productRatingsQuery(account, productId);
  const path = pathOf(productId);

  async function keep(write: Promise<{ data?: ProductRatings }>) {
    const page = await answer(write, productRatingsSchema);
    await queries.cancelQueries({ queryKey });
    queries.setQueryData(queryKey, page);
    void queries.invalidateQueries({ queryKey: SEARCH_KEY });
    return page;
  }

  return {
    rate: (body: RatingWrite) => keep(api.PUT('/ratings/{productId}', { ...path, body })),
    withdraw: () => keep(api.DELETE('/ratings/{productId}', path)),
    report: (noteId: string) =>
      keep(api.POST('/ratings/{productId}/reports', { ...path, body: { noteId } })),
  };
}
