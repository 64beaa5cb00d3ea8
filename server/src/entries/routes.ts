import { daySchema, instantSchema } from '@pouch/shared/days';
import {
  batchItemSchema,
  batchResultSchema,
  changesSchema,
  entryPageSchema,
  entrySchema,
  entryWriteSchema,
  MAX_BATCH_ENTRIES,
} from '@pouch/shared/entries/schemas';
import { problemOf } from '@pouch/shared/errors';
import { idSchema } from '@pouch/shared/text';
import { z } from 'zod';
import type { Feature } from '../context';
import { validateWith } from '../http/errors';
import { Refusal } from '../http/refusal';
import { readChanges, readEntryPage } from './queries';
import { writeEntries } from './write-entries';

const batchOf = <Item extends z.ZodType>(item: Item) =>
  z.object({
    entries: z
      .array(item)
      .max(MAX_BATCH_ENTRIES, `A batch can have at most ${MAX_BATCH_ENTRIES} entries.`),
  });

const hasId = z.custom(
  (item) => item instanceof Object && 'id' in item && typeof item.id === 'string',
  'Each entry needs an id.',
);

/** A bookmark that we gave out: its parts joined by underscores. */
const bookmarkOf = <Parts extends z.ZodType>(parts: Parts) =>
  z.string().transform((text, check) => {
    const parsed = parts.safeParse(text.split('_'));
    if (!parsed.success) check.addIssue('Pass back a value from an earlier answer, unchanged.');
    return parsed.data;
  });

const rangeQuerySchema = z
  .object({
    from: daySchema,
    to: daySchema,
    after: bookmarkOf(z.tuple([daySchema, instantSchema, idSchema])).optional(),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: '`to` cannot be before `from`.' });

const changesQuerySchema = z.object({
  cursor: z
    .literal('')
    .transform(() => undefined)
    .or(bookmarkOf(z.tuple([idSchema, z.coerce.number().int().min(0)])))
    .optional(),
});

export const entryRoutes: Feature = (api, context) => {
  // Entries are built field by field, so checking them again on the way out only costs time.
  api.setSerializerCompiler(() => (answer) => JSON.stringify(answer));

  api.put(
    '/log-entries/:id',
    {
      schema: {
        summary: 'Write an entry, and get the version that won',
        params: z.object({ id: idSchema }),
        body: entryWriteSchema,
        response: { 200: entrySchema },
      },
    },
    async ({ caller, params, body }) => {
      const [result] = await writeEntries(context, caller, [{ ...body, id: params.id }]);
      if (!result) throw new Error('A write always has a result.');
      if ('error' in result) throw new Refusal(422, result.error);
      return result.entry;
    },
  );

  api.post(
    '/log-entries/batch',
    {
      schema: {
        summary: 'Write many entries, each with its own result',
        body: batchOf(batchItemSchema),
        response: { 200: batchResultSchema },
      },
      // Entries are checked one by one below, so that a bad one never blocks the others.
      validatorCompiler: () => validateWith(batchOf(hasId)),
    },
    async ({ caller, body }) => {
      const items = body.entries.map((item) => ({ item, parsed: batchItemSchema.safeParse(item) }));
      const valid = items.flatMap(({ parsed }) => parsed.data ?? []);
      const written = await writeEntries(context, caller, valid);
      let next = 0;
      return {
        results: items.flatMap(({ item, parsed }) =>
          parsed.success
            ? (written[next++] ?? [])
            : { id: item.id, error: problemOf(parsed.error) },
        ),
      };
    },
  );

  api.get(
    '/log-entries',
    {
      schema: {
        summary: 'List the entries of a range of local days',
        querystring: rangeQuerySchema,
        response: { 200: entryPageSchema },
      },
    },
    ({ caller, query }) => readEntryPage(context, caller.id, query, query.after),
  );

  api.get(
    '/log-entries/changes',
    {
      schema: {
        summary: 'List what changed since a cursor, tombstones included',
        querystring: changesQuerySchema,
        response: { 200: changesSchema },
      },
    },
    ({ caller, query }) => readChanges(context, caller.id, query.cursor),
  );
};
