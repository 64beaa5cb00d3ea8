import { searchTextSchema } from '@pouch/shared/products/schemas';
import {
  productRatingsSchema,
  ratedPageSchema,
  ratingWriteSchema,
} from '@pouch/shared/ratings/schemas';
import { idSchema } from '@pouch/shared/text';
import { z } from 'zod';
import { requirePremium } from '../billing/require-premium';
import type { Feature } from '../context';
import { Refusal } from '../http/refusal';
import { readListedProduct, readProductRatings, searchRatings } from './queries';
import { rate, reportNote, withdrawRating } from './writes';

const params = z.object({ productId: idSchema });
const response = { 200: productRatingsSchema };

export const ratingRoutes: Feature = (api, context) => {
  api.addHook('preHandler', requirePremium(context));

  api.get(
    '/ratings',
    {
      schema: {
        summary: 'Search the catalogue, with the average of each product',
        querystring: z.object({ q: searchTextSchema }),
        response: { 200: ratedPageSchema },
      },
    },
    ({ caller, query }) => searchRatings(context, caller.id, query.q),
  );

  api.get(
    '/ratings/:productId',
    { schema: { summary: "Get a product's average and recent notes", params, response } },
    async ({ caller, params: { productId } }) => {
      const product = await readListedProduct(context, caller.id, productId);
      return readProductRatings(context, caller, product);
    },
  );

  api.put(
    '/ratings/:productId',
    {
      schema: {
        summary: "Rate a product, replacing the user's earlier rating",
        params,
        body: ratingWriteSchema,
        response,
      },
    },
    async ({ caller, params: { productId }, body }) => {
      const product = await readListedProduct(context, caller.id, productId);
      if (product.status !== 'approved') {
        throw new Refusal(409, {
          code: 'product_not_approved',
          message: 'A product can be rated once it is approved.',
        });
      }
      await rate(context, caller.id, productId, body);
      return readProductRatings(context, caller, product);
    },
  );

  api.delete(
    '/ratings/:productId',
    { schema: { summary: "Remove the user's rating", params, response } },
    async ({ caller, params: { productId } }) => {
      const product = await readListedProduct(context, caller.id, productId);
      await withdrawRating(context, caller.id, productId);
      return readProductRatings(context, caller, product);
    },
  );

  api.post(
    '/ratings/:productId/reports',
    {
      schema: {
        summary: 'Report a note to the operator, and stop seeing it',
        params,
        body: z.object({ noteId: idSchema }),
        response,
      },
    },
    async ({ caller, params: { productId }, body }) => {
      const product = await readListedProduct(context, caller.id, productId);
      await reportNote(context, caller.id, productId, body.noteId);
      return readProductRatings(context, caller, product);
    },
  );
};
