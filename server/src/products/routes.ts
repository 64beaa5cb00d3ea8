import { meSchema } from '@pouch/shared/me';
import { addedProductSchema } from '@pouch/shared/products/added';
import {
  brandListSchema,
  cataloguePageSchema,
  priceWriteSchema,
  searchTextSchema,
  suggestionSchema,
} from '@pouch/shared/products/schemas';
import { idSchema } from '@pouch/shared/text';
import { z } from 'zod';
import { readMe } from '../accounts/read-me';
import type { Feature } from '../context';
import { readBrands, searchCatalogue } from './catalogue';
import { dropProduct, setPrice, suggestProduct } from './write-products';

const params = z.object({ id: idSchema });

export const productRoutes: Feature = (api, context) => {
  api.get(
    '/products',
    {
      schema: {
        summary: 'Search the catalogue by brand, name, flavour and strength',
        querystring: z.object({ q: searchTextSchema }),
        response: { 200: cataloguePageSchema },
      },
    },
    ({ caller, query }) => searchCatalogue(context, caller.id, query.q),
  );

  api.get(
    '/products/brands',
    {
      schema: {
        summary: 'List the brands with the most products',
        response: { 200: brandListSchema },
      },
    },
    async () => ({ brands: await readBrands(context) }),
  );

  api.post(
    '/products',
    {
      schema: {
        summary: 'Add a product: usable at once, and listed for others once approved',
        body: suggestionSchema,
        response: { 200: addedProductSchema },
      },
    },
    async ({ caller, body }) => ({
      ...(await suggestProduct(context, caller.id, body)),
      me: await readMe(context, caller.id),
    }),
  );

  api.delete(
    '/me/products/:id',
    {
      schema: {
        summary: "Take a product that was never logged out of the user's own",
        params,
        response: { 200: meSchema },
      },
    },
    async ({ caller, params: { id } }) => {
      await dropProduct(context, caller.id, id);
      return readMe(context, caller.id);
    },
  );

  api.put(
    '/products/:id/price',
    {
      schema: {
        summary: 'Set what the user pays for a product',
        params,
        body: priceWriteSchema,
        response: { 200: meSchema },
      },
    },
    async ({ caller, params: { id }, body }) => {
      await setPrice(context, caller.id, id, body);
      return readMe(context, caller.id);
    },
  );

  api.delete(
    '/products/:id/price',
    { schema: { summary: "Clear a product's price", params, response: { 200: meSchema } } },
    async ({ caller, params: { id } }) => {
      await setPrice(context, caller.id, id, null);
      return readMe(context, caller.id);
    },
  );
};
