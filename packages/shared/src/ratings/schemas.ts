import { z } from 'zod';
import { cataloguePageSchema, productSchema } from '../products/schemas';
import { lineOfText } from '../text';

export const MAX_STARS = 5;
export const MAX_NOTE_LENGTH = 280;
export const RECENT_NOTES = 30;

const CHOOSE_STARS = `Choose from 1 to ${MAX_STARS} stars.`;

export const ratingWriteSchema = z.object({
  stars: z.int(CHOOSE_STARS).min(1, CHOOSE_STARS).max(MAX_STARS, CHOOSE_STARS),
  note: lineOfText('The note', MAX_NOTE_LENGTH).nullish(),
});

export type RatingWrite = z.infer<typeof ratingWriteSchema>;

const ratedProductSchema = z
  .object({
    product: productSchema,
    average: z.number().nullable().describe('Null until somebody rates the product.'),
    count: z.int(),
  })
  .meta({ id: 'RatedProduct' });

export type RatedProduct = z.infer<typeof ratedProductSchema>;

export const ratedPageSchema = cataloguePageSchema.extend({
  products: z.array(ratedProductSchema),
});

const ownRatingSchema = z.object({
  stars: z.int(),
  note: z.string(),
  noteStatus: z.enum(['shown', 'in_review', 'removed']),
});

export type OwnRating = z.infer<typeof ownRatingSchema>;

const noteSchema = z.object({
  id: z.string(),
  stars: z.int(),
  note: z.string(),
  day: z.string().describe("In the reader's zone."),
  author: z
    .object({ handle: z.string(), displayName: z.string() })
    .nullable()
    .describe("Null unless the author is the reader's friend."),
});

export type RatingNote = z.infer<typeof noteSchema>;

export const productRatingsSchema = ratedProductSchema
  .extend({
    own: ownRatingSchema.nullable(),
    notes: z.array(noteSchema).describe(`Other people's ${RECENT_NOTES} latest, newest first.`),
  })
  .meta({ id: 'ProductRatings' });

export type ProductRatings = z.infer<typeof productRatingsSchema>;
