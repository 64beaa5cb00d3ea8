import { z } from 'zod';
import { meSchema } from '../me';

export const addedProductSchema = z.object({
  productId: z.string(),
  alreadyListed: z.boolean().describe('True when the catalogue had it, and nothing was added.'),
  me: meSchema,
});
