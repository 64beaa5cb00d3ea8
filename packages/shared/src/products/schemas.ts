import { z } from 'zod';

const MAX_STRENGTH_MG = 200;

export const strengthSchema = z
  .number('Enter the strength as a number, in mg per pouch.')
  .min(0, 'Strength cannot be negative.')
  .max(MAX_STRENGTH_MG, `Strength can be at most ${MAX_STRENGTH_MG} mg per pouch.`)
  .overwrite((mg) => Math.round(mg * 100) / 100);

export const PRODUCT_STATUSES = ['pending', 'approved', 'rejected'] as const;

export const productSchema = z
  .object({
    id: z.string(),
    brand: z.string(),
    name: z.string(),
    flavour: z.string(),
    strengthMg: z.number(),
    pouchesPerCan: z.int().nullable().describe("The maker's can size, when it is known."),
    status: z.enum(PRODUCT_STATUSES),
  })
  .meta({ id: 'Product' });

export type Product = z.infer<typeof productSchema>;

const priceSchema = z.object({
  pricePerCan: z.string(),
  pouchesPerCan: z.int(),
  currency: z.string(),
});

/** A product that the user has logged, priced, suggested or made the default. */
export const ownProductSchema = productSchema
  .extend({ price: priceSchema.nullable() })
  .meta({ id: 'OwnProduct' });

export type OwnProduct = z.infer<typeof ownProductSchema>;
