import { startTestServer } from '@pouch/server/testing/test-server';
import { ALL_DAYS, DAY_MS, MINUTE_MS } from '@pouch/shared/days';
import { limitOn } from '@pouch/shared/goals/limit';
import { formatMoney, totalsByCurrency } from '@pouch/shared/money';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { openTestPhone } from '../testing/test-phone';

let server, catalogue;
beforeAll(async () => {
  server = await startTestServer();
  const { call } = await server.signUp();
  catalogue = (await call('GET', '/products?q=zyn cool mint')).body.products;
});
afterAll(() => server.close());

async function phoneAt(time, timezone = 'UTC') {
  server.setTime(time);
  const user = await server.signUp({ defaultProductId: catalogue[0].id });
  const phone = await openTestPhone(server, user, { timezone });
  const { account } = phone;
  const price = (body, { id } = catalogue[0]) =>
    account.adopt(account.api.PUT('/products/{id}/price', { params: { path: { id } }, body }));
  const spend = async () =>
    totalsByCurrency(
      (await account.history.productTotals()).flatMap(({ spend }) => spend ?? []),
    ).map((total) => formatMoney(total, 'en-US').replace(/\s/, ' '));
  return { phone, user, account, ...account, price, spend };
}

describe('days', () => {
  test('midnight UTC in Chicago counts on the day before', async () => {
    const { logbook } = await phoneAt('2026-09-16T00:00Z', 'America/Chicago');
    expect(await logbook.add()).toMatchObject({ day: '2026-09-15', hour: 19 });
  });

  test('travel moves today and the profile, but no past entry', async () => {
    const { phone, account, logbook, today, me } = await phoneAt(
      '2026-06-11T00:00Z',
      'America/New_York',
    );
    const { id } = await logbook.add();
    phone.state.timezone = 'Europe/Stockholm';
    await account.refresh();
    await logbook.edit(id, { loggedAt: server.now() - MINUTE_MS });
    expect(today.getState()).toMatchObject({ day: '2026-06-11', entries: [] });
    expect(me.getState().profile.timezone).toBe('Europe/Stockholm');
    expect(await account.history.dayTotals(ALL_DAYS)).toMatchObject([{ day: '2026-06-10' }]);
  });

  test('a pinned zone wins over the phone', async () => {
    const { account, logbook } = await phoneAt('2026-06-11T00:00Z', 'Asia/Tokyo');
    const body = { timezone: 'America/New_York', timezonePinned: true };
    await account.adopt(account.api.PATCH('/me', { body }));
    expect((await logbook.add()).day).toBe('2026-06-10');
  });

  test("a phone that reports a bare offset counts days in the profile's zone", async () => {
    const { phone, logbook } = await phoneAt('2026-06-11T00:00Z', 'America/New_York');
    phone.state.timezone = '+05:00';
    expect((await logbook.add()).timezone).toBe('America/New_York');
  });

  test('the repeated hour of a clock change holds both entries', async () => {
    const { logbook, history } = await phoneAt('2026-10-25T12:00Z', 'Europe/Stockholm');
    await logbook.add({ loggedAt: Date.parse('2026-10-25T00:30Z') });
    await logbook.add({ loggedAt: Date.parse('2026-10-25T01:30Z') });
    const days = await history.hourCounts(ALL_DAYS);
    expect(days.map(({ day, hours }) => [day, hours[2]])).toEqual([['2026-10-25', 2]]);
  });

  test('a step-down counts calendar days across a clock change', async () => {
    const { today } = await phoneAt('2026-04-05T00:30+02:00', 'Europe/Stockholm');
    const plans = [{ startDate: '2026-03-22', target: 10, stepDown: 1, stepEveryDays: 7 }];
    expect(limitOn([{ plans, endedOn: null }], today.getState().day)).toBe(8);
  });

  test('today starts over at midnight while the app stays open', async () => {
    const { phone, logbook, today } = await phoneAt('2026-09-15T23:59Z');
    const { loggedAt } = await logbook.add();
    server.setTime('2026-09-16T00:01Z');
    phone.runTimers(2 * MINUTE_MS);
    await vi.waitFor(() =>
      expect(today.getState()).toMatchObject({
        day: '2026-09-16',
        entries: [],
        lastLoggedAt: loggedAt,
      }),
    );
  });
});

describe('cost', () => {
  test('each entry keeps the price that it was logged at', async () => {
    const { logbook, price, spend } = await phoneAt('2026-09-16T12:00Z');
    await price({ pricePerCan: '6.00', pouchesPerCan: 20 });
    const first = await logbook.add();
    await price({ pricePerCan: '8.00', pouchesPerCan: 20 });
    await logbook.add();
    await logbook.edit(first.id, { product: catalogue[0], strengthMg: 2 });
    expect(await spend()).toEqual(['$0.70']);
  });

  test('a whole can adds up to its price', async () => {
    const { logbook, price, spend } = await phoneAt('2026-09-16T12:00Z');
    await price({ pricePerCan: '5.29', pouchesPerCan: 15 });
    for (let n = 0; n < 15; n++) await logbook.add();
    expect(await spend()).toEqual(['$5.29']);
  });

  test('a new currency relabels nothing, and another product freezes its own cost', async () => {
    const { account, logbook, price, spend } = await phoneAt('2026-09-16T12:00Z');
    await price({ pricePerCan: '50', pouchesPerCan: 1, currency: 'SEK' });
    await logbook.add();
    await account.adopt(account.api.PATCH('/me', { body: { currency: 'USD' } }));
    await price({ pricePerCan: '6', pouchesPerCan: 20 }, catalogue[1]);
    await logbook.edit((await logbook.add()).id, { product: catalogue[1] });
    expect(await spend()).toEqual(['SEK 50.00', '$0.30']);
  });
});

describe('logging', () => {
  test('a tap shows at once, counts once, and has a version 4 id', async () => {
    const { logbook, today, sync } = await phoneAt('2026-09-16T12:00Z');
    const counts = new Set();
    today.subscribe(({ entries }) => counts.add(entries.length));
    const saving = logbook.add();
    expect([...counts]).toEqual([1]);
    const { id } = await saving;
    await sync.run();
    expect([...counts]).toEqual([1]);
    expect(id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
  });

  test('on a full disk the count goes back and the caller is told', async () => {
    const { phone, logbook, today } = await phoneAt('2026-09-16T12:00Z');
    phone.state.isOnline = false;
    phone.file.pragma('max_page_count = 1');
    let saved = 0;
    const fill = async () => {
      for (;;) saved += (await logbook.add()) ? 1 : 0;
    };
    await expect(fill()).rejects.toThrow('disk is full');
    await vi.waitFor(() => expect(today.getState().entries).toHaveLength(saved));
    expect(logbook.isRepeatTap()).toBe(false);
  });

  test('a tap within 3 s of the last is a repeat', async () => {
    const { logbook } = await phoneAt('2026-09-16T12:00:00Z');
    await logbook.add();
    server.setTime('2026-09-16T12:00:02.999Z');
    expect(logbook.isRepeatTap()).toBe(true);
    server.setTime('2026-09-16T12:00:03Z');
    expect(logbook.isRepeatTap()).toBe(false);
  });

  test('a chosen time lies within the last 30 days, but an older entry can still change', async () => {
    const { logbook, history } = await phoneAt('2026-09-16T12:00Z');
    const now = server.now();
    await expect(logbook.add({ loggedAt: now + 1 })).rejects.toThrow('in the future');
    await expect(logbook.add({ loggedAt: now - 30 * DAY_MS - 1 })).rejects.toThrow('30 days');
    const loggedAt = now - 30 * DAY_MS;
    const { id } = await logbook.add({ loggedAt });
    server.setTime(now + 9 * DAY_MS);
    await logbook.edit(id, { loggedAt, product: null });
    expect(await history.entriesBetween(ALL_DAYS)).toMatchObject([
      { source: 'manual', productId: null },
    ]);
  });
});
