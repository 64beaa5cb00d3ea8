import { randomBytes } from 'node:crypto';
import BetterSqlite from 'better-sqlite3';
import type { Device, Sqlite, SqlValue } from '../device';

const asPromise = <Result>(work: () => Result) => new Promise<Result>((done) => done(work()));

const adapt = (file: BetterSqlite.Database): Sqlite => ({
  exec: (sql) => asPromise(() => void file.exec(sql)),
  query: <Row>(sql: string, values: SqlValue[]) =>
    asPromise(() => {
      const statement = file.prepare<SqlValue[], Row>(sql);
      if (statement.reader) return statement.all(...values);
      statement.run(...values);
      return [];
    }),
});

export interface TestDeviceOptions extends Partial<Device> {
  /** A SQLite file; memory by default. */
  path?: string;
}

/** A phone for Node: real SQLite, with a network, zone and timers that the test controls. */
export function createTestDevice({ path = ':memory:', ...overrides }: TestDeviceOptions) {
  const file = new BetterSqlite(path);
  const secrets = new Map<string, string>();
  const cache = new Map<string, string>();
  const timers = new Set<{ dueAt: number; run: () => void }>();
  const state = { isOnline: true, timezone: 'UTC', clockError: 0 };
  const { now: trueNow = Date.now, fetch: send = fetch } = overrides;
  let waited = 0;

  const device: Device = {
    serverUrl: 'http://localhost',
    after(delayMs, run) {
      const timer = { dueAt: waited + delayMs, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    timezone: () => state.timezone,
    randomBytes,
    openDatabase: () => Promise.resolve(adapt(file)),
    secrets: {
      get: (key) => Promise.resolve(secrets.get(key) ?? null),
      set: (key, value) => asPromise(() => void secrets.set(key, value)),
      remove: (key) => asPromise(() => void secrets.delete(key)),
    },
    cache: {
      getItem: (key) => cache.get(key) ?? null,
      setItem: (key, value) => void cache.set(key, value),
      removeItem: (key) => void cache.delete(key),
      clear: () => cache.clear(),
    },
    ...overrides,
    now: () => trueNow() + state.clockError,
    fetch: (request, init) =>
      state.isOnline
        ? send(request, init)
        : Promise.reject(new TypeError('Network request failed')),
  };

  /** Fires the timers that come due in this time. It does not move the clock. */
  function runTimers(elapsedMs: number) {
    waited += elapsedMs;
    for (const timer of [...timers]) {
      if (timer.dueAt <= waited && timers.delete(timer)) timer.run();
    }
  }

  return { device, state, file, secrets, cache, runTimers };
}
