import type { QueryClient } from '@tanstack/react-query';
import type { Account, AccountService } from '../account';
import { createApi } from '../api/api';
import type { ApiError } from '../api/api-error';
import { ENTRIES_KEY, keepQueries } from '../api/query-cache';
import type { Device } from '../device';
import { createEntryStore } from '../entries/entry-store';
import { findProduct } from '../entries/frozen-fields';
import { createHistory } from '../entries/history';
import { createLogbook } from '../entries/logbook';
import { openToday } from '../entries/today';
import { type AccountRecord, savePosition } from '../storage/account-records';
import { closable, type Database } from '../storage/database';
import { openSync } from '../sync/sync';
import { createMeStore } from './me-store';

interface AccountParts {
  device: Device;
  database: Database;
  queries: QueryClient;
  services: AccountService[];
  record: AccountRecord;
  token: string;
  onRefused: (error: ApiError) => void;
}

/** Wires one account's parts together. It waits for the phone's own database, never the network. */
export async function openAccount({ device, queries, token, onRefused, ...parts }: AccountParts) {
  const { key, me: storedMe, ...position } = parts.record;
  const database = closable(parts.database);
  const api = createApi(device, {
    token,
    onRefused,
    onClockOffset: (offset) => (position.clockOffset = offset),
  });
  const me = createMeStore(device, api, database, storedMe);
  const entries = createEntryStore(database, key);
  const history = createHistory(database, key);
  const today = await openToday({ device, entries, history, timezone: me.timezone });
  let isMeStale = false;

  async function collect() {
    for (const service of running) await service.collect?.();
  }

  const sync = await openSync({
    device,
    api,
    entries,
    position,
    savePosition: () => savePosition(database, key, position),
    // A widget that cannot be read must not hold up the entries that are already here.
    beforeSync: () => collect().catch(() => undefined),
    onPulled(pulled) {
      const known = me.store.getState();
      isMeStale ||= pulled.some(({ productId }) => productId && !findProduct(known, productId));
    },
    async afterSync() {
      if (!isMeStale) return;
      // Lowered first, so that a refresh asked for during this read gets a read of its own.
      isMeStale = false;
      await me.refresh().catch((error: unknown) => {
        isMeStale = true;
        throw error;
      });
    },
  });

  const account: Account = {
    id: storedMe.id,
    token,
    device,
    api,
    queries,
    me: me.store,
    today: today.store,
    history,
    logbook: createLogbook({
      device,
      entries,
      me: me.store.getState,
      timezone: me.timezone,
      clockOffset: () => position.clockOffset,
      keepProduct: me.keepProduct,
      showWhileSaving: today.showWhileSaving,
      onWritten: () => void sync.run(),
    }),
    sync: {
      status: sync.status,
      run: sync.run,
      async waiting(limit) {
        const failed = await entries.unsynced('failed', limit);
        return [...failed, ...(await entries.unsynced('pending', limit - failed.length))];
      },
      async countWaiting() {
        await collect();
        const { pending, failed } = await entries.countUnsynced();
        return pending + failed;
      },
    },
    adopt: me.adopt,
    async refresh() {
      isMeStale = true;
      await Promise.all([today.renew(), sync.run()]);
    },
  };

  const dropQueries = keepQueries(queries, device.cache, account.id);
  const stopRenewing = me.store.subscribe(() => void today.renew());
  entries.subscribe(() => {
    // Invalidating alone would let a first read that began before the write stand as fresh.
    const ownReads = { queryKey: [ENTRIES_KEY] };
    void queries.cancelQueries(ownReads).then(() => queries.invalidateQueries(ownReads));
  });
  const running = parts.services.flatMap((service) => service.open?.(account) ?? []);

  function close() {
    running.forEach((service) => service.stop?.());
    sync.stop();
    today.stop();
    stopRenewing();
    database.close();
    dropQueries();
  }

  return { account, key, collect, close };
}

export type OpenAccount = Awaited<ReturnType<typeof openAccount>>;
