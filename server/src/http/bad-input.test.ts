import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { problemSchema } from '@pouch/shared/errors';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { parse } from 'yaml';
import { fitting, ODD_VALUES, spoiled } from '../testing/odd-input';
import { startTestServer } from '../testing/test-server';
import { MAX_BODY_BYTES } from './limits';

const KEY = 'k'.repeat(43);
const SEED = 20_260_916;
// FUZZ=all tries every odd value in every place.
const PICKS = process.env.FUZZ === 'all' ? ODD_VALUES.length : 16;
const BROKEN_BODIES = [
  '{',
  '\0',
  '['.repeat(5_000) + ']'.repeat(5_000),
  `"${'x'.repeat(MAX_BODY_BYTES)}"`,
];

const document = parse(
  readFileSync(new URL('../../../packages/api-spec/openapi.yaml', import.meta.url), 'utf8'),
);
const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => [method.toUpperCase(), path, operation]),
);

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

/** Values that pass validation, so that a spoiled field is the request's only fault. */
async function knownValues(user, path) {
  const now = new Date().toISOString();
  const day = now.slice(0, 10);
  const [product] = (await user.call('GET', '/products?q=mint')).body.products;
  const [goal] = (await user.call('POST', '/goals', { target: 9, startDate: day })).body.goals;
  return {
    id: path.startsWith('/goals') ? goal.id : product.id,
    productId: product.id,
    defaultProductId: product.id,
    handle: path.startsWith('/me') ? user.handle : (await server.signUp({ premium: true })).handle,
    email: user.email,
    password: 'a password of some length',
    code: path.includes('google') ? KEY : '123456',
    ...{ deviceKey: KEY, googleTicket: KEY, challenge: KEY, verifier: KEY, noteId: randomUUID() },
    ...{ currency: 'USD', timezone: 'UTC', unitCost: '0.3', pricePerCan: '6', cursor: '' },
    ...{ loggedAt: now, createdAt: now, updatedAt: now, deletedAt: null, expiresAt: now },
    ...{ from: day, to: day, startDate: day, after: `${day}_${now}_${randomUUID()}` },
  };
}

const inUrl = (value) => encodeURIComponent(String(value).toWellFormed());

function urlOf(path, parameters, values) {
  const query = parameters
    .filter((each) => each.in === 'query' && values?.[each.name] !== undefined)
    .map(({ name }) => `${name}=${inUrl(values[name])}`);
  return `${path.replace(/\{(\w+)\}/g, (_, name) => inUrl(values?.[name]))}?${query.join('&')}`;
}

test.each(operations)('%s %s gives no 500 for bad input', async (method, path, operation) => {
  const { parameters = [], requestBody } = operation;
  const user = await server.signUp({ premium: true });
  const known = await knownValues(user, path);
  const values = Object.fromEntries(
    parameters.map(({ name, schema }) => [name, fitting(schema, known, name)]),
  );
  const body = requestBody && fitting(requestBody.content['application/json'].schema, known);
  const valid = { url: urlOf(path, parameters, values), payload: JSON.stringify(body) };
  const urls = new Set(spoiled(values, PICKS, SEED).map((odd) => urlOf(path, parameters, odd)));
  const bodies = body ? spoiled(body, PICKS, SEED).map((odd) => JSON.stringify(odd)) : [];
  const requests = [
    ...[...bodies, ...BROKEN_BODIES].map((payload) => ({ ...valid, payload })),
    ...[...urls].map((url) => ({ ...valid, url })),
  ];

  const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' };
  // Were the unspoiled request refused as input, the spoiled ones would prove little.
  expect((await server.app.inject({ method, headers, ...valid })).body).not.toContain(
    'invalid_input',
  );
  for (const request of requests) {
    const response = await server.app.inject({ method, headers, ...request });
    const sent = JSON.stringify(request).slice(0, 600);
    expect(response.statusCode, sent).toBeLessThan(500);
    if (response.statusCode >= 400)
      expect(problemSchema.safeParse(response.json()).success, sent).toBe(true);
  }
});
