import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { startTestServer } from '../testing/test-server';

let server, user;
const freshHandle = () => `h${randomUUID().slice(0, 8)}`;
const newcomer = () => server.signUp({ handle: null, displayName: '' });
const profile = (fields = {}) => ({
  handle: freshHandle(),
  displayName: 'Ann',
  currency: 'USD',
  timezone: 'America/Chicago',
  ...fields,
});

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  user = await newcomer();
});

test('a profile is null until it is written, is tidied, and starts private', async () => {
  expect((await user.call('GET', '/me')).body.profile).toBeNull();
  const typed = { handle: ' @Ann_1', displayName: '  Ann   Lee ', currency: 'sek' };
  const { body } = await user.call('PUT', '/me', { ...typed, timezone: 'europe/stockholm' });
  expect(body.profile).toEqual({
    handle: 'ann_1',
    displayName: 'Ann Lee',
    currency: 'SEK',
    timezone: 'Europe/Stockholm',
    timezonePinned: false,
    shareWithFriends: false,
    showOnLeaderboard: false,
    defaultProductId: null,
  });
});

test.each([
  ['handle', 'an', '3 to 20'],
  ['handle', 'a'.repeat(21), '3 to 20'],
  ['handle', 'ann lee', 'only the letters'],
  ['handle', 'åsa', 'only the letters'],
  ['displayName', ' \u200b ', 'Enter your name'],
  ['displayName', 'x'.repeat(41), 'at most 40'],
  ['displayName', 'A\u0000', 'cannot be shown'],
  ['currency', 'dollars', 'three-letter'],
  ['timezone', 'Mars/Olympus', 'time zone name'],
])('%s %j is refused beside its field', async (field, value, cause) => {
  expect(await user.call('PUT', '/me', profile({ [field]: value }))).toMatchObject({
    status: 400,
    body: { field, message: expect.stringContaining(cause) },
  });
});

test('a race for one handle has one winner, and the others are told', async () => {
  const wanted = profile();
  const racers = await Promise.all([1, 2, 3, 4].map(newcomer));
  const answers = await Promise.all(racers.map((racer) => racer.call('PUT', '/me', wanted)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  expect(answers.find(({ status }) => status === 409).body).toMatchObject({
    code: 'handle_taken',
    field: 'handle',
  });
});

test('a handle is available to its holder and to nobody else', async () => {
  const holder = await server.signUp({ handle: 'bo_2' });
  const check = async (as, text) => (await as.call('GET', `/me/handle-check?handle=${text}`)).body;
  expect(await check(user, '%40Bo_2')).toEqual({ handle: 'bo_2', available: false });
  expect(await check(holder, 'bo_2')).toEqual({ handle: 'bo_2', available: true });
  expect(await check(user, 'bo_3')).toEqual({ handle: 'bo_3', available: true });
});

test('a change touches its own fields only, and friends hear of it', async () => {
  const before = (await user.call('PUT', '/me', profile({ shareWithFriends: true }))).body;
  const heard = vi.fn();
  server.context.events.once('progress-changed', heard);
  const { body } = await user.call('PATCH', '/me', { currency: 'EUR', email: 'x@example.com' });
  expect(body).toEqual({ ...before, profile: { ...before.profile, currency: 'EUR' } });
  expect(heard).toHaveBeenCalledWith(user.id);
  expect((await user.call('PATCH', '/me', {})).body).toEqual(body);
});

test('a change cannot make half a profile', async () => {
  const answer = await user.call('PATCH', '/me', { handle: freshHandle() });
  expect(answer).toMatchObject({ status: 409, body: { code: 'no_profile' } });
});

test("the default product joins the user's own, and must be in their catalogue", async () => {
  const [{ id }] = (await user.call('GET', '/products?q=zyn')).body.products;
  const { body } = await user.call('PUT', '/me', profile({ defaultProductId: id }));
  expect(body).toMatchObject({ profile: { defaultProductId: id }, products: [{ id }] });
  expect(await user.call('PATCH', '/me', { defaultProductId: randomUUID() })).toMatchObject({
    status: 422,
    body: { code: 'unknown_product', field: 'defaultProductId' },
  });
  const cleared = await user.call('PATCH', '/me', { defaultProductId: null });
  expect(cleared.body.profile.defaultProductId).toBeNull();
});
