import type { Database } from '../storage/database';
import { ENTRY_FIELDS, type LocalEntry, SELECT_ENTRIES } from './local-entry';

const UPSERT = `
  insert into entries (account, ${ENTRY_FIELDS.join(', ')})
  select ?, ${ENTRY_FIELDS.map((field) => `value ->> '${field}'`).join(', ')}
  from json_each(?) where true
  on conflict do update set
  ${ENTRY_FIELDS.slice(1)
    .map((field) => `${field} = excluded.${field}`)
    .join(', ')}`;

// SQLite uses a partial index only when the query repeats its condition.
const UNSYNCED = `indexed by entriesUnsynced where account = ? and syncState <> 'synced'`;

/** The only writer of an account's entries. */
export function createEntryStore({ query, inTurn }: Database, account: number) {
  const listeners = new Set<() => void>();
  const announce = () => listeners.forEach((listener) => listener());

  return {
    /** Offers each item its stored entry, and commits the versions that come back, all or none. */
    async change<Item extends { id: string }>(
      items: Item[],
      decide: (item: Item, stored: LocalEntry | undefined) => LocalEntry | undefined,
    ): Promise<LocalEntry[]> {
      if (items.length === 0) return [];
      const versions = await inTurn(async (run) => {
        const rows = await run<LocalEntry>(
          `${SELECT_ENTRIES} where account = ? and id in (select value from json_each(?))`,
          [account, JSON.stringify(items.map(({ id }) => id))],
        );
        const stored = new Map(rows.map((row) => [row.id, row]));
        const decided = items.flatMap((item) => decide(item, stored.get(item.id)) ?? []);
        if (decided.length > 0) await run(UPSERT, [account, JSON.stringify(decided)]);
        return decided;
      });
      if (versions.length > 0) announce();
      return versions;
    },

    async markAllPending() {
      await query(
        `update entries set syncState = 'pending' where account = ? and syncState = 'synced'`,
        [account],
      );
      announce();
    },

    unsynced: (state: 'pending' | 'failed', limit: number) =>
      query<LocalEntry>(`${SELECT_ENTRIES} ${UNSYNCED} and syncState = ? limit ?`, [
        account,
        state,
        limit,
      ]),

    async countUnsynced() {
      const [counts] = await query<{ pending: number; failed: number }>(
        `select count(*) filter (where syncState = 'pending') as pending,
          count(*) filter (where syncState = 'failed') as failed from entries ${UNSYNCED}`,
        [account],
      );
      return counts ?? { pending: 0, failed: 0 };
    },

    /** Calls back after each commit. */
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type EntryStore = ReturnType<typeof createEntryStore>;
