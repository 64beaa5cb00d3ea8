import { randomUUID } from 'node:crypto';
import { productLabel } from '@pouch/shared/products/label';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../testing/test-server';
import { products } from './tables';

let server, user;
const search = async (text, as = user) =>
  (await as.call('GET', `/products?q=${encodeURIComponent(text)}`)).body;
const labels = async (text, as) => (await search(text, as)).products.map(productLabel);
const add = (fields = {}, as = user) =>
  as.call('POST', '/products', { brand: 'Göteborgs', name: 'Rapé', strengthMg: 8.5, ...fields });
const price = (id, fields = {}, as = user) =>
  as.call('PUT', `/products/${id}/price`, { pricePerCan: '6.00', pouchesPerCan: 20, ...fields });
const moderate = (id, status) =>
  server.context.db.update(products).set({ status }).where(eq(products.id, id));

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  user = await server.signUp({ currency: 'SEK' });
});

describe('searching', () => {
  test.each(['zyn cool mint 3', ' COOL  Zyn 3mg', 'ZYN Cool Mint · 3 mg'])('%j', async (text) => {
    expect(await labels(text)).toEqual(['ZYN Cool Mint · 3 mg', 'ZYN Cool Mint Mini S2 · 3 mg']);
  });

  test('accents and decimal commas do not matter', async () => {
    await add();
    expect(await labels('goteborgs rape 8,5')).toEqual(['Göteborgs Rapé · 8.5 mg']);
    expect(await labels('jalapeño mini')).toEqual(['LOOP Jalapeno Lime Mini · 6.8 mg']);
  });

  test("a brand's own products come first, and only approved brands are offered", async () => {
    await add({ brand: 'Aaa', name: 'Fresh' });
    const found = await labels('fre');
    expect([found[0], found.includes('Aaa Fresh · 8.5 mg')]).toEqual([
      expect.stringMatching(/^FRE /),
      true,
    ]);
    const { brands } = (await user.call('GET', '/products/brands')).body;
    expect(brands).toContain('ZYN');
    expect(brands).not.toContain('Aaa');
  });

  test('wildcards are plain text', async () => {
    await add({ name: '100% Mint' });
    expect(await labels('%')).toEqual(['Göteborgs 100% Mint · 8.5 mg']);
    expect(await labels('z_n')).toEqual([]);
  });

  test('a wide search says that there is more, and an endless one is refused', async () => {
    const { products: found, more } = await search('');
    expect([found.length, more]).toEqual([30, true]);
    expect((await search('zyn cinnamon')).more).toBe(false);
    expect(await search('a'.repeat(81))).toMatchObject({ code: 'invalid_input', field: 'q' });
  });
});

describe('adding a product', () => {
  test('its author can log it at once, and others once it is approved', async () => {
    const other = await server.signUp();
    const { productId, me } = (await add({ brand: 'Norrsken' })).body;
    expect(me.products).toMatchObject([{ id: productId, status: 'pending', flavour: 'Rapé' }]);
    await user.addEntries([{ loggedAt: server.now(), productId }]);
    expect(await labels('norrsken', other)).toEqual([]);
    expect((await price(productId, {}, other)).status).toBe(404);
    await moderate(productId, 'approved');
    expect(await labels('norrsken', other)).toEqual(['Norrsken Rapé · 8.5 mg']);
  });

  test('a product that is listed already is found, however it is spelled', async () => {
    const { body } = await add({ brand: 'zyn', name: 'coolmint', strengthMg: 6 });
    expect(body.alreadyListed).toBe(true);
    expect(body.me.products.map(productLabel)).toEqual(['ZYN Cool Mint · 6 mg']);
  });

  test('sending it twice at once adds one', async () => {
    const [first, second] = await Promise.all([add(), add()]);
    expect(first.body.productId).toBe(second.body.productId);
  });

  test('50 can wait for approval', async () => {
    const waiting = { brand: 'Many', flavour: 'Mint', strengthMg: 1, createdBy: user.id };
    const rows = Array.from({ length: 49 }, (_, index) => ({ ...waiting, name: `No ${index}` }));
    await server.context.db.insert(products).values(rows);
    expect((await add()).status).toBe(200);
    expect((await add({ name: 'One more' })).body.code).toBe('too_many_products');
  });

  test.each([
    ['brand', ' '],
    ['name', 'x'.repeat(61)],
    ['strengthMg', -1],
    ['strengthMg', 201],
    ['pouchesPerCan', 51],
  ])('%s %j is refused', async (field, value) => {
    expect(await add({ [field]: value })).toMatchObject({ status: 400, body: { field } });
  });
});

describe('prices', () => {
  let id;
  beforeAll(async () => {
    [{ id }] = (await search('zyn', await server.signUp())).products;
  });

  test('a price keeps the currency it was set in, until it is cleared', async () => {
    await price(id, { pricePerCan: '50' });
    const { body } = await user.call('PATCH', '/me', { currency: 'USD' });
    expect(body.products).toMatchObject([
      { id, price: { pricePerCan: '50.000000', pouchesPerCan: 20, currency: 'SEK' } },
    ]);
    const cleared = await user.call('DELETE', `/products/${id}/price`);
    expect(cleared.body.products).toMatchObject([{ id, price: null }]);
  });

  test("one user's price is not another's", async () => {
    const other = await server.signUp();
    await price(id, { pricePerCan: '0' });
    await price(id, { pricePerCan: '9' }, other);
    await other.call('DELETE', `/products/${id}/price`);
    expect((await user.call('GET', '/me')).body.products[0].price.pricePerCan).toBe('0.000000');
  });

  test('a product that is delisted can still be priced by those who use it', async () => {
    const { productId } = (await add({ brand: 'Gone' }, await server.signUp())).body;
    await moderate(productId, 'approved');
    await price(productId);
    await moderate(productId, 'rejected');
    expect((await price(productId, { pricePerCan: '7' })).status).toBe(200);
  });

  test('a can of 51, a negative price and an unknown product are refused', async () => {
    expect((await price(id, { pouchesPerCan: 51 })).body.message).toBe(
      'Pouches per can must be a whole number from 1 to 50.',
    );
    expect((await price(id, { pricePerCan: '-6' })).body.field).toBe('pricePerCan');
    expect((await price(randomUUID())).body.code).toBe('unknown_product');
  });
});

test('a product leaves My Pouches with its price and as the default, unless it was logged', async () => {
  const [unused, logged] = (await search('zyn')).products;
  const other = await server.signUp();
  await Promise.all([price(unused.id), price(unused.id, {}, other)]);
  await user.call('PATCH', '/me', { defaultProductId: unused.id });
  await user.addEntries([{ loggedAt: server.now(), productId: logged.id }]);

  expect((await user.call('DELETE', `/me/products/${logged.id}`)).body.code).toBe('product_logged');
  expect((await user.call('DELETE', `/me/products/${unused.id}`)).body).toMatchObject({
    profile: { defaultProductId: null },
    products: [{ id: logged.id }],
  });
  expect((await other.call('GET', '/me')).body.products).toHaveLength(1);
});

test("an operator's change shows in the very next search", async () => {
  const { db } = server.context;
  const row = { brand: 'Kept', name: 'One', flavour: 'Mint', strengthMg: 1, status: 'approved' };
  const [{ id }] = await db.insert(products).values(row).returning();
  expect(await labels('kept')).toEqual(['Kept One · 1 mg']);
  await db.update(products).set({ name: 'Two' }).where(eq(products.id, id));
  expect(await labels('kept')).toEqual(['Kept Two · 1 mg']);
  await moderate(id, 'rejected');
  expect(await labels('kept')).toEqual([]);
});
