import { handleCheckSchema } from '@pouch/shared/profile/schemas';
import { queryOptions } from '@tanstack/react-query';
import type { Account } from '../account';
import { answer } from '../api/api';
import { TRANSIENT } from '../api/query-cache';

export const handleCheckQuery = ({ api }: Account, handle: string) =>
  queryOptions({
    ...TRANSIENT,
    queryKey: ['handle-check', handle],
    queryFn: () =>
      answer(api.GET('/me/handle-check', { params: { query: { handle } } }), handleCheckSchema),
  });
