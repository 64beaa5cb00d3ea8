import { startTestServer } from '@pouch/server/testing/test-server';
import { HOUR_MS } from '@pouch/shared/days';
import Papa from 'papaparse';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openTestPhone } from '../testing/test-phone';
import { historyCsv } from './history-csv';

let server;
beforeAll(async () => {
  server = await startTestServer();
  server.setTime('2026-09-16T00:00Z');
});
afterAll(() => server.close());

const rowsOf = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true, delimiter: ',' });

test('unsynced entries are exported offline, with plain decimals, and names stay text', async () => {
  const user = await server.signUp({ currency: 'EUR' });
  for (const name of ['Mint, "Strong"', '=1+2']) {
    const { body } = await user.call('POST', '/products', { brand: 'Rapé', name, strengthMg: 4.5 });
    const price = { pricePerCan: '6.00', pouchesPerCan: 20 };
    await user.call('PUT', `/products/${body.productId}/price`, price);
  }
  const phone = await openTestPhone(server, user, { timezone: 'Europe/Madrid' });
  phone.state.isOnline = false;
  const { logbook, me } = phone.account;
  for (const product of me.getState().products) await logbook.add({ product });
  await logbook.remove((await logbook.add()).id);

  const csv = await historyCsv(phone.account);
  const { data, errors } = rowsOf(csv);
  expect(csv.startsWith('\ufeff')).toBe(true);
  expect(errors).toEqual([]);
  expect(data.map(({ product }) => product).sort()).toEqual(["'=1+2", 'Mint, "Strong"']);
  const common = { date: '2026-09-16', time: '02:00', brand: 'Rapé', strength_mg: '4.5' };
  expect(data).toMatchObject(Array(2).fill({ ...common, cost: '0.30', currency: 'EUR' }));
});

test('every entry comes once, also where many share a time across a page', async () => {
  const user = await server.signUp();
  const times = Array.from(
    { length: 2100 },
    (_, n) => server.now() - Math.floor(n / 300) * HOUR_MS,
  );
  await user.addEntries(times.map((loggedAt) => ({ loggedAt })));
  const { data } = rowsOf(await historyCsv((await openTestPhone(server, user)).account));
  expect([data.length, new Set(data.map(({ id }) => id)).size]).toEqual([2100, 2100]);
});
