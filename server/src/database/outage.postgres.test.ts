import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { putNewEntry } from '../testing/http-caller';
import { startPostgres } from '../testing/postgres-cluster';
import { createPostgresDatabase } from '../testing/test-database';
import { startTestServer } from '../testing/test-server';
import { openPostgres } from './postgres';

let postgres, server;
beforeAll(async () => {
  postgres = await startPostgres();
  server = await startTestServer({ env: { DATABASE_URL: postgres.url } });
  server.app.log.level = 'silent';
});
afterAll(async () => {
  await server.close();
  await postgres.close();
});

test('servers that start at once migrate a new database once', async () => {
  const { url, drop } = await createPostgresDatabase();
  const opened = await Promise.all([1, 2, 3, 4].map(() => openPostgres(url)));
  expect((await opened[0].orm.execute(sql`select from sync_epoch`)).rows).toHaveLength(1);
  await Promise.all(opened.map((database) => database.close()));
  await drop();
});

test('a crash of the database gives only 503, loses nothing, and heals by itself', async () => {
  const user = await server.signUp();
  const [heard, resumed] = [vi.fn(), vi.fn()];
  await server.context.database.listen('news', heard, resumed);

  const statuses = { entry: new Set(), transaction: new Set(), health: new Set() };
  const acknowledged = [];
  const calls = {
    async entry() {
      const answer = await putNewEntry(user.call);
      if (answer.status === 200) acknowledged.push(answer.id);
      return answer;
    },
    transaction: () => user.call('PATCH', '/me', { displayName: 'Sam' }),
    health: () => server.call('GET', '/health'),
  };
  let isOver = false;
  const load = Object.entries(calls).map(async ([name, call]) => {
    while (!isOver) statuses[name].add((await call()).status);
  });
  await vi.waitFor(() => expect(acknowledged.length).toBeGreaterThan(5), 10_000);
  await postgres.restart();
  await vi.waitFor(() => expect(resumed).toHaveBeenCalled(), 20_000);
  isOver = true;
  await Promise.all(load);

  for (const seen of Object.values(statuses)) expect([...seen].sort()).toEqual([200, 503]);
  const { rows } = await server.context.db.execute(sql`select id from log_entries`);
  expect(rows.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  await server.context.db.execute(sql`notify news, 'back'`);
  await vi.waitFor(() => expect(heard).toHaveBeenCalledWith('back'), 5_000);
});

test('a transaction whose BEGIN fails gives its connection back', async () => {
  const { db } = server.context;
  for (let tries = 0; tries < 20; tries++) {
    await expect(db.transaction(vi.fn(), { isolationLevel: 'unknown' })).rejects.toThrow('begin');
  }
  expect((await server.call('GET', '/health')).status).toBe(200);
});

test('a database that lacks TLS is refused when TLS must be verified', async () => {
  await expect(openPostgres(`${postgres.url}?sslmode=verify-full`)).rejects.toThrow(
    /DATABASE_URL.*SSL/,
  );
});
