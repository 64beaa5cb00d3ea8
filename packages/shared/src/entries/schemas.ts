import { z } from 'zod';
import { instantSchema, timezoneSchema } from '../days';
import { problemSchema } from '../errors';
import { amountSchema, currencySchema } from '../money';
import { strengthSchema } from '../products/schemas';
import { idSchema } from '../text';

export const MAX_BATCH_ENTRIES = 500;
export const MAX_PAGE_ENTRIES = 5000;
/** Small enough that a tap never waits long behind a page of a first download. */
export const CHANGES_PAGE_ENTRIES = 500;

export const ENTRY_SOURCES = ['app', 'widget', 'manual'] as const;

export const entrySchema = z
  .object({
    id: z.string(),
    loggedAt: z.string(),
    day: z.string(),
    hour: z.int(),
    timezone: z.string(),
    source: z.enum(ENTRY_SOURCES),
    productId: z.string().nullable(),
    strengthMg: z.number().nullable(),
    unitCost: z.string().nullable(),
    currency: z.string().nullable(),
    createdAt: z.string(),
    updatedAt: z.string(),
    deletedAt: z.string().nullable(),
  })
  .meta({ id: 'LogEntry' });

export type Entry = z.infer<typeof entrySchema>;

export const entryWriteSchema = z.object({
  loggedAt: instantSchema,
  updatedAt: instantSchema,
  source: z.enum(ENTRY_SOURCES),
  productId: idSchema.nullish(),
  strengthMg: strengthSchema.nullish(),
  unitCost: amountSchema.nullish(),
  currency: currencySchema.nullish(),
  timezone: timezoneSchema.nullish(),
  createdAt: instantSchema.nullish(),
  deletedAt: instantSchema.nullish(),
});

export const batchItemSchema = entryWriteSchema.extend({ id: idSchema });

export type EntryWrite = z.infer<typeof batchItemSchema>;

const writeResultSchema = z.union([
  z.object({ id: z.string(), entry: entrySchema }),
  z.object({ id: z.string(), error: problemSchema }),
]);

export type WriteResult = z.infer<typeof writeResultSchema>;

export const batchResultSchema = z.object({ results: z.array(writeResultSchema) });

export const entryPageSchema = z.object({
  entries: z.array(entrySchema),
  next: z.string().optional().describe('Present when more follow: pass it as `after`.'),
});

export const changesSchema = z.object({
  entries: z.array(entrySchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  epoch: z.string().describe('Changes when the server is restored from a backup.'),
  progress: z.number().describe('How much of the change history the cursor covers, 0 to 1.'),
});

export type Changes = z.infer<typeof changesSchema>;
