import { z } from 'zod';
import { amountSchema, currencySchema } from '../money';
import { lineOfText } from '../text';
import { wholeNumber } from '../typed-number';

const MAX_STRENGTH_MG = 200;
export const MAX_SEARCH_LENGTH = 80;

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

export const canSizeSchema = wholeNumber('Pouches per can', 1, 50);

export const priceWriteSchema = z.object({
  pricePerCan: amountSchema,
  pouchesPerCan: canSizeSchema,
  currency: currencySchema.optional().describe("Defaults to the user's."),
});

export type PriceWrite = z.infer<typeof priceWriteSchema>;

export const suggestionSchema = z.object({
  brand: lineOfText('The brand', 40).min(1, 'Enter the brand.'),
  name: lineOfText('The name', 60).min(1, 'Enter the name on the can.'),
  flavour: lineOfText('The flavour', 60).optional().describe('Defaults to the name.'),
  strengthMg: strengthSchema,
  pouchesPerCan: canSizeSchema.nullish(),
});

export type Suggestion = z.infer<typeof suggestionSchema>;

export const searchTextSchema = lineOfText('A search', MAX_SEARCH_LENGTH).default('');

export const cataloguePageSchema = z.object({
  products: z.array(productSchema),
  more: z.boolean().describe('True when more match than are listed: narrow the search.'),
});

export type CataloguePage = z.infer<typeof cataloguePageSchema>;

export const brandListSchema = z.object({ brands: z.array(z.string()) });
