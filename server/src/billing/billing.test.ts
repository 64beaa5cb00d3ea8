import swagger from '@fastify/swagger';
import { DAY_MS } from '@pouch/shared/days';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../app';
import { startTestServer } from '../testing/test-server';

const NOW = Date.parse('2026-09-16T12:00:00Z');

let server, user;
const buy = (offerId, as = user) => as.call('POST', '/billing/sandbox/purchase', { offerId });
const setState = (state) => user.call('PUT', '/billing/sandbox/state', { state });
const offered = async () =>
  (await user.call('GET', '/billing/offers')).body.offers.map(({ id }) => id);
const held = async () => (await user.call('GET', '/me')).body.entitlement;

/** A second app on the same database, called as the test's user. */
async function appWith({ config = {}, beforeRoutes }) {
  const { database, now } = server.context;
  const { app } = await buildApp({
    config: { ...server.context.config, ...config },
    database,
    now,
    beforeRoutes,
  });
  onTestFinished(() => app.close());
  await app.ready();
  const headers = { authorization: `Bearer ${user.token}` };
  return { app, call: (method, url, payload) => app.inject({ method, url, payload, headers }) };
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.setTime(NOW);
  user = await server.signUp();
});

describe('the trial', () => {
  test('starts when it is taken, and ends by itself after 7 days', async () => {
    expect(await held()).toMatchObject({ state: 'none', premium: false });
    expect(await offered()).toEqual(['trial', 'monthly', 'yearly']);
    expect((await buy('trial')).body.entitlement).toEqual({
      state: 'trial',
      premium: true,
      expiresAt: '2026-09-23T12:00:00.000Z',
      trialUsed: true,
    });
    server.setTime(NOW + 7 * DAY_MS - 1);
    expect((await user.call('GET', '/coach')).status).toBe(200);
    server.setTime(NOW + 7 * DAY_MS);
    expect((await user.call('GET', '/coach')).status).toBe(402);
    expect(await held()).toMatchObject({ state: 'expired', premium: false });
    expect(await offered()).toEqual(['monthly', 'yearly']);
  });

  test('is given once to parallel requests', async () => {
    const answers = await Promise.all(Array.from({ length: 8 }, () => buy('trial')));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(409)]);
  });

  test('is not given again after a plan or a reset of the state', async () => {
    await buy('trial');
    expect((await buy('monthly')).body.entitlement.state).toBe('active');
    await setState('none');
    expect((await buy('trial')).body.code).toBe('trial_used');
  });
});

test('no purchase shortens access that is already held', async () => {
  const granted = await server.signUp({ premium: true });
  expect((await buy('trial', granted)).body.code).toBe('already_subscribed');
  expect((await buy('monthly', granted)).body.code).toBe('already_subscribed');
  expect((await granted.call('GET', '/me')).body.entitlement.expiresAt).toBeNull();
});

test('an unknown offer or state is refused', async () => {
  expect((await buy('lifetime')).body.code).toBe('unknown_offer');
  expect(await setState('gold')).toMatchObject({ status: 400, body: { field: 'state' } });
});

test.each([
  ['none', false],
  ['trial', true],
  ['active', true],
  ['grace', true],
  ['expired', false],
])('in the state %s, premium is %s, and entries stay readable', async (state, premium) => {
  await user.addEntries([{ loggedAt: NOW }]);
  expect((await setState(state)).body.entitlement).toMatchObject({ state, premium });
  expect((await user.call('GET', '/ratings')).status).toBe(premium ? 200 : 402);
  const { body } = await user.call('GET', '/log-entries?from=2026-09-16&to=2026-09-16');
  expect(body.entries).toHaveLength(1);
});

test('without the sandbox nothing is on sale, and nobody can give themselves access', async () => {
  const { call } = await appWith({ config: { sandboxBilling: false } });
  expect((await call('GET', '/billing/offers')).json()).toEqual({ offers: [] });
  const refused = [
    await call('POST', '/billing/sandbox/purchase', { offerId: 'trial' }),
    await call('PUT', '/billing/sandbox/state', { state: 'active' }),
  ];
  expect(refused.map((answer) => answer.json().code)).toEqual(['not_on_sale', 'not_on_sale']);
  expect((await held()).state).toBe('none');
});

test('of all the OpenAPI document, exactly the coach, friends, leaderboard and ratings are gated', async () => {
  const { app, call } = await appWith({
    async beforeRoutes(root) {
      await root.register(swagger, { openapi: {}, transform: jsonSchemaTransform });
      // Only the guards are under test, so any input passes and no handler runs.
      root.addHook('onRoute', (route) => {
        route.validatorCompiler = () => (value) => ({ value });
        route.handler = (_request, reply) => reply.status(204).send();
      });
    },
  });
  const operations = Object.entries(app.swagger().paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  async function refused() {
    const answers = [];
    for (const operation of operations) {
      const [method, path] = operation.split(' ');
      const { statusCode } = await call(method, path.replace(/{\w+}/g, 'x'));
      if (statusCode !== 204) answers.push(`${operation} ${statusCode}`);
    }
    return answers;
  }

  const premium = / \/(coach|friends|people|blocks|leaderboards|ratings)(\/|$)/;
  const gated = operations.filter((operation) => premium.test(operation));
  expect(gated).toContain('POST /coach/refresh');
  expect(await refused()).toEqual(gated.map((operation) => `${operation} 402`));
  await buy('monthly');
  expect(await refused()).toEqual([]);
});
