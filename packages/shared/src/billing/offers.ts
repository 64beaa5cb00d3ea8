import { z } from 'zod';

const offerSchema = z
  .object({
    id: z.string(),
    kind: z.enum(['trial', 'plan']),
    title: z.string(),
    days: z.int().describe('How long it gives access.'),
    price: z.object({ amount: z.string(), currency: z.string() }),
    sandbox: z.boolean().describe('A sandbox offer charges nothing, and is labelled so.'),
  })
  .meta({ id: 'Offer' });

export type Offer = z.infer<typeof offerSchema>;

export const offerListSchema = z.object({
  offers: z.array(offerSchema).describe('Empty when nothing is on sale.'),
});
