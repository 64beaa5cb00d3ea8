import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { products } from '../products/tables';
import { startTestServer } from '../testing/test-server';
import { syncEpoch } from './tables';

const NOW = '2026-09-16T12:00:00.000Z';
const at = (minutes) => new Date(Date.parse(NOW) + minutes * 60_000).toISOString();
const write = (fields = {}) => ({ loggedAt: NOW, updatedAt: NOW, source: 'app', ...fields });

let server, user, id;
const put = (fields, as = user) => as.call('PUT', `/log-entries/${id}`, write(fields));
const batch = async (entries) => (await user.call('POST', '/log-entries/batch', { entries })).body;
const changes = async (cursor = '', as = user) =>
  (await as.call('GET', `/log-entries/changes?cursor=${cursor}`)).body;

beforeAll(async () => {
  server = await startTestServer();
  server.setTime(NOW);
});
afterAll(() => server.close());
beforeEach(async () => {
  user = await server.signUp({ timezone: 'America/Chicago', currency: 'SEK' });
  id = randomUUID();
});

describe('writing one entry', () => {
  test("an insert takes the user's zone and currency, and counts on the local day", async () => {
    const { body } = await put({ loggedAt: '2026-09-16T02:00:00+02:00', unitCost: '0.3' });
    expect(body).toEqual({
      id,
      loggedAt: '2026-09-16T00:00:00.000Z',
      day: '2026-09-15',
      hour: 19,
      timezone: 'America/Chicago',
      source: 'app',
      productId: null,
      strengthMg: null,
      unitCost: '0.300000',
      currency: 'SEK',
      createdAt: NOW,
      updatedAt: NOW,
      deletedAt: null,
    });
    expect((await changes()).entries).toEqual([body]);
  });

  test('an update keeps omitted fields, clears nulls and never changes createdAt', async () => {
    await put({ timezone: 'Asia/Tokyo', strengthMg: 6.8, unitCost: '0.3', currency: 'usd' });
    const { body } = await put({ updatedAt: at(1), createdAt: at(-9), unitCost: null });
    expect(body).toMatchObject({ timezone: 'Asia/Tokyo', hour: 21, strengthMg: 6.8 });
    expect(body).toMatchObject({ unitCost: null, currency: 'USD', createdAt: NOW });
    expect((await changes()).entries).toEqual([body]);
  });

  test('the later stamp wins; on a tie a deletion wins, else the stored version', async () => {
    await put({ strengthMg: 3 });
    expect((await put({ strengthMg: 4, updatedAt: at(-1) })).body.strengthMg).toBe(3);
    expect((await put({ strengthMg: 5 })).body.strengthMg).toBe(3);
    expect((await put({ deletedAt: NOW })).body.deletedAt).toBe(NOW);
    expect((await put({ deletedAt: null })).body.deletedAt).toBe(NOW);
    expect((await put({ deletedAt: null, updatedAt: at(1) })).body.deletedAt).toBeNull();
  });

  test('racing writes leave the latest', async () => {
    const order = [3, 0, 7, 1, 9, 4, 8, 2];
    await Promise.all(order.map((n) => put({ strengthMg: n, updatedAt: at(n / 10) })));
    expect((await changes()).entries).toMatchObject([{ strengthMg: 9 }]);
  });

  test('five minutes of drift are allowed, and no more', async () => {
    expect((await put({ loggedAt: at(5.1) })).body.code).toBe('logged_in_future');
    expect((await put({ updatedAt: at(5.1) })).body.code).toBe('updated_in_future');
    expect((await put({ loggedAt: at(5), updatedAt: at(5) })).status).toBe(200);
  });

  test('backdating is measured from creation, so an old entry arrives and can be deleted', async () => {
    const old = at(-40 * 24 * 60);
    expect((await put({ loggedAt: old })).body.code).toBe('logged_too_long_ago');
    expect((await put({ loggedAt: old, updatedAt: old })).status).toBe(200);
    expect((await put({ loggedAt: old, deletedAt: NOW })).body.deletedAt).toBe(NOW);
  });

  test.each([
    { loggedAt: '0000-01-01T00:00:00Z' },
    { loggedAt: '2026-02-30T00:00:00Z' },
    { createdAt: '9999-12-31T23:59:59-23:00' },
    { timezone: 'Mars/Olympus' },
    { timezone: '+05:00' },
    { timezone: 'UTC\0' },
    { unitCost: '1e30' },
    { unitCost: 0.3 },
    { strengthMg: -1 },
    { currency: 'dollars' },
    { source: 'robot' },
    { productId: 'seven' },
  ])('%j is refused by name', async (fields) => {
    expect(await put(fields)).toMatchObject({
      status: 400,
      body: { code: 'invalid_input', field: Object.keys(fields)[0] },
    });
  });

  test('a suggested product can be logged by its author only, and joins their products', async () => {
    const [{ id: productId }] = await server.context.db
      .insert(products)
      .values({ brand: 'Own', name: 'Mint', flavour: 'Mint', strengthMg: 4, createdBy: user.id })
      .returning();
    expect((await put({ productId }, await server.signUp())).body.code).toBe('unknown_product');
    expect((await put({ productId })).status).toBe(200);
    expect((await user.call('GET', '/me')).body.products).toMatchObject([{ id: productId }]);
  });

  test('another user who knows the id can neither read nor overwrite the entry', async () => {
    const { body: mine } = await put({ strengthMg: 3 });
    const other = await server.signUp();
    expect((await put({ updatedAt: at(-1) }, other)).body.strengthMg).toBeNull();
    await put({ updatedAt: at(1), deletedAt: NOW }, other);
    expect((await changes()).entries).toEqual([mine]);
    expect((await changes('', other)).entries).toMatchObject([{ strengthMg: null }]);
  });
});

describe('batches', () => {
  test('each entry gets its own result, in order', async () => {
    const { results } = await batch([
      write({ id: 'nonsense' }),
      write({ id, strengthMg: 1 }),
      write({ id: randomUUID(), loggedAt: at(60) }),
      write({ id: randomUUID(), productId: randomUUID() }),
      write({ id: id.toUpperCase(), strengthMg: 2, updatedAt: at(1) }),
    ]);
    expect(results.map(({ entry, error }) => error?.code ?? entry.strengthMg)).toEqual([
      'invalid_input',
      1,
      'logged_in_future',
      'unknown_product',
      2,
    ]);
    expect((await changes()).entries).toMatchObject([{ id, strengthMg: 2 }]);
  });

  test('a refused version does not take an earlier one of the same entry with it', async () => {
    const { results } = await batch([
      write({ id }),
      write({ id, updatedAt: at(1), productId: randomUUID() }),
    ]);
    expect(results).toMatchObject([{ entry: { id } }, { error: { code: 'unknown_product' } }]);
  });

  test('501 entries are refused whole', async () => {
    const entries = Array.from({ length: 501 }, () => write({ id: randomUUID() }));
    expect((await batch(entries)).message).toBe('A batch can have at most 500 entries.');
    expect((await changes()).entries).toEqual([]);
  });
});

describe('reading', () => {
  test('a range holds local days without tombstones, and pages past 5,000', async () => {
    await user.addEntries(Array.from({ length: 5003 }, (_, n) => ({ loggedAt: at(-500 - n / 9) })));
    await user.addEntries([{ loggedAt: NOW }, { loggedAt: at(-600), deletedAt: NOW }]);
    const path = '/log-entries?from=2026-09-15&to=2026-09-15';
    const first = (await user.call('GET', path)).body;
    const second = (await user.call('GET', `${path}&after=${first.next}`)).body;
    expect([first.entries.length, second.entries.length, second.next]).toEqual([
      5000,
      3,
      undefined,
    ]);
    expect(new Set([...first.entries, ...second.entries].map((entry) => entry.id)).size).toBe(5003);
  });

  test('a cursor gives only later changes, and starts over in a new epoch', async () => {
    await put({});
    const { cursor, epoch } = await changes();
    expect((await changes(cursor)).entries).toEqual([]);
    await server.context.db.update(syncEpoch).set({ epoch: randomUUID() });
    const restored = await changes(cursor);
    expect(restored.entries).toHaveLength(1);
    expect(restored.epoch).not.toBe(epoch);
  });

  test.each(['/changes?cursor=x', '?from=2026-09-16&to=2026-09-15', '?from=0000-01-01&to=x', ''])(
    '/log-entries%s is refused',
    async (query) => expect((await user.call('GET', `/log-entries${query}`)).status).toBe(400),
  );
});
