import {
  batchResultSchema,
  type Entry,
  entrySchema,
  MAX_BATCH_ENTRIES,
  type WriteResult,
} from '@pouch/shared/entries/schemas';
import { answer, type Api } from '../api/api';
import { ApiError, unreachable } from '../api/api-error';
import type { EntryStore } from '../entries/entry-store';
import { markRefused, merge } from './merge';

const ENTRY_REFUSED = [400, 422];

async function sendOne(api: Api, { id, ...body }: Entry): Promise<WriteResult> {
  try {
    const call = api.PUT('/log-entries/{id}', { params: { path: { id } }, body });
    return { id, entry: await answer(call, entrySchema) };
  } catch (error) {
    if (error instanceof ApiError && ENTRY_REFUSED.includes(error.status)) {
      return { id, error: error.problem };
    }
    throw error;
  }
}

async function send(api: Api, entries: Entry[]): Promise<WriteResult[]> {
  if (entries.length === 1) return Promise.all(entries.map((entry) => sendOne(api, entry)));
  const call = api.POST('/log-entries/batch', { body: { entries } });
  return (await answer(call, batchResultSchema)).results;
}

/** Sends pending entries until none is left. A refused one is set aside, and blocks no other. */
export async function pushPending(api: Api, entries: EntryStore) {
  for (;;) {
    // Parsing leaves out the fields that only the phone keeps.
    const batch = entrySchema.array().parse(await entries.unsynced('pending', MAX_BATCH_ENTRIES));
    if (batch.length === 0) return;
    const results = new Map((await send(api, batch)).map((result) => [result.id, result]));
    await entries.change(batch, (sent, local) => {
      const result = results.get(sent.id);
      if (!result) throw unreachable();
      return 'entry' in result
        ? merge(result.entry, local)
        : markRefused(sent, result.error, local);
    });
  }
}
