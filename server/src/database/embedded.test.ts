import {
  fstatSync,
  fsyncSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { openEmbedded, VACUUM_EVERY_MS } from './embedded';

vi.mock('node:fs', async (importOriginal) => {
  const fs = await importOriginal();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

const dataDir = mkdtempSync(join(tmpdir(), 'pouch-data-'));
let database;

beforeAll(async () => {
  // What a kill during the very first start leaves behind.
  mkdirSync(join(dataDir, 'database'));
  writeFileSync(join(dataDir, 'database/PG_VERSION'), '18');
  writeFileSync(join(dataDir, 'database.unfinished'), '');
  vi.useFakeTimers({ toFake: ['setInterval'] });
  database = await openEmbedded(dataDir);
  await database.client.exec('create table notes (id int)');
});
afterAll(async () => {
  vi.useRealTimers();
  await database.close();
  rmSync(dataDir, { recursive: true });
});

test('a database that was cut off while being made is made again, once', () => {
  expect(readdirSync(dataDir).sort()).toEqual(['database', 'lock']);
});

test('a commit fsyncs the write-ahead log before it returns', async () => {
  const synced = [];
  fsyncSync.mockImplementation((file) => synced.push(fstatSync(file).ino));
  await database.client.exec('insert into notes values (1)');
  fsyncSync.mockReset();
  const log = join(dataDir, 'database/pg_wal');
  expect(readdirSync(log).map((name) => statSync(join(log, name)).ino)).toContain(synced[0]);
});

test('dead rows are vacuumed', async () => {
  const size = async () =>
    (await database.client.query(`select pg_relation_size('notes') as size`)).rows[0].size;
  await database.client.exec('insert into notes select generate_series(1, 5000)');
  await database.client.exec('delete from notes');
  expect(await size()).toBeGreaterThan(100_000);
  vi.advanceTimersByTime(VACUUM_EVERY_MS);
  expect(await size()).toBe(0);
});
