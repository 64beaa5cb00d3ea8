import { beatsServer, checkArrival, ENTRY_PROBLEMS } from '@pouch/shared/entries/rules';
import type { Entry, EntryWrite, WriteResult } from '@pouch/shared/entries/schemas';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../context';
import type { Caller } from '../sessions/sessions';
import { applyWrite } from './apply-write';
import { storeVersions } from './store-versions';
import { entryOfRow, type EntryRow } from './stored-entry';
import { logEntries } from './tables';

const readRows = ({ db }: Context, caller: Caller, ids: string[]) =>
  db
    .select()
    .from(logEntries)
    .where(and(eq(logEntries.userId, caller.id), inArray(logEntries.id, ids)));

/**
 * The one upsert. Nearly every write is a new entry, so the first attempt assumes that nothing is
 * stored and costs one statement. The rest are decided again over their stored rows, without locks.
 */
export async function writeEntries(context: Context, caller: Caller, writes: EntryWrite[]) {
  const results = new Map<EntryWrite, WriteResult>();
  const unknownProducts = new Set<string | null>();

  /** Plays the writes in order over the rows, noting each result, and gives the new versions. */
  function decide(open: EntryWrite[], rows: EntryRow[]): Entry[] {
    const current = new Map(rows.map((row) => [row.id, entryOfRow(row)]));
    const versions = new Map<string, Entry>();
    for (const write of open) {
      const { id } = write;
      const stored = current.get(id);
      const proposed = applyWrite(write, stored, caller);
      if (stored && !beatsServer(proposed, stored)) {
        results.set(write, { id, entry: stored });
        continue;
      }
      const error = unknownProducts.has(proposed.productId)
        ? ENTRY_PROBLEMS.unknownProduct
        : checkArrival(proposed, context.now());
      results.set(write, error ? { id, error } : { id, entry: proposed });
      if (error) continue;
      current.set(id, proposed);
      versions.set(id, proposed);
    }
    return [...versions.values()];
  }

  /** Gives the ids that must be decided again: their row had changed, or their product is unknown. */
  async function attempt(open: EntryWrite[], rows: EntryRow[]): Promise<Set<string>> {
    const versions = decide(open, rows);
    if (versions.length === 0) return new Set();
    const lastChangeRead = Math.max(0, ...rows.map((row) => row.changeNumber));
    const outcome = await storeVersions(context.database, caller.id, versions, lastChangeRead);
    for (const productId of outcome.unknownProducts) unknownProducts.add(productId);
    const unsettled = new Set(versions.map(({ id }) => id));
    for (const id of outcome.written) unsettled.delete(id);
    return unsettled;
  }

  let unsettled = await attempt(writes, []);
  // What is wrong for a new entry may be right for a stored one, such as an old time.
  for (const result of results.values()) if ('error' in result) unsettled.add(result.id);
  while (unsettled.size > 0) {
    const open = writes.filter(({ id }) => unsettled.has(id));
    unsettled = await attempt(open, await readRows(context, caller, [...unsettled]));
  }
  context.events.emit('progress-changed', caller.id);
  return writes.flatMap((write) => results.get(write) ?? []);
}
