import { brandListSchema, cataloguePageSchema } from '@pouch/shared/products/schemas';
import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import type { Account } from '../account';
import { answer } from '../api/api';
import { TRANSIENT } from '../api/query-cache';

export const brandsQuery = ({ api }: Account) =>
  queryOptions({
    ...TRANSIENT,
    queryKey: ['brands'],
    queryFn: () => answer(api.GET('/products/brands'), brandListSchema),
  });

export const catalogueQuery = ({ api }: Account, q: string) =>
  queryOptions({
    ...TRANSIENT,
    queryKey: ['catalogue', q],
    queryFn: () => answer(api.GET('/products', { params: { query: { q } } }), cataloguePageSchema),
    placeholderData: keepPreviousData,
  });
