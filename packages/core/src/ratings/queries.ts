import {
  type ProductRatings,
  productRatingsSchema,
  ratedPageSchema,
  type RatingWrite,
} from '@pouch/shared/ratings/schemas';
import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import type { Account } from '../account';
import { answer } from '../api/api';

const SEARCH_KEY = ['ratings', 'search'];

const pathOf = (productId: string) => ({ params: { path: { productId } } });

export const ratingSearchQuery = ({ api }: Account, q: string) =>
  queryOptions({
    queryKey: [...SEARCH_KEY, q],
    queryFn: () => answer(api.GET('/ratings', { params: { query: { q } } }), ratedPageSchema),
    placeholderData: keepPreviousData,
  });

export const productRatingsQuery = ({ api }: Account, productId: string) =>
  queryOptions({
    queryKey: ['ratings', 'product', productId],
    queryFn: () => answer(api.GET('/ratings/{productId}', pathOf(productId)), productRatingsSchema),
  });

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
