import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buildApp } from '../app';
import { readConfig } from '../config/config';
import { startTestServer } from '../testing/test-server';
import { MAX_BODY_BYTES, MAX_REQUESTS_A_MINUTE } from './limits';

const SCRIPT = `/static/entry-${'a'.repeat(32)}.js`;
const FONT = `/assets/.pnpm/@fonts+geist/Geist.${'b'.repeat(32)}.ttf`;
const FILES = {
  '/index.html': '<title>app</title>',
  '/canvaskit.wasm': 'wasm',
  [SCRIPT]: 'script',
  [`${SCRIPT}.br`]: brotliCompressSync('script'),
  [FONT]: 'font',
};
const webRoot = mkdtempSync(join(tmpdir(), 'pouch-web-'));
let server;

beforeAll(async () => {
  for (const [path, contents] of Object.entries(FILES)) {
    mkdirSync(dirname(webRoot + path), { recursive: true });
    writeFileSync(webRoot + path, contents);
  }
  server = await startTestServer({ webRoot });
});
afterAll(async () => {
  await server.close();
  rmSync(webRoot, { recursive: true });
});

const get = (path, headers) => fetch(server.url + path, { headers });
const post = (body, type = 'application/json') =>
  fetch(`${server.url}/sign-in/send-code`, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });

test.each([
  ['an unknown path', () => get('/nothing'), 404],
  ['a broken escape', () => get('/log-entries/%zz'), 400],
  ['huge headers', () => get('/health', { cookie: 'x'.repeat(20_000) }), 431],
  ['broken JSON', () => post('{"email": secret'), 400],
  ['a poisoned prototype', () => post('{"__proto__": {"secret": 1}}'), 400],
  ['a form', () => post('secret', 'text/plain'), 415],
  ['a huge body', () => post(`"${'x'.repeat(MAX_BODY_BYTES)}"`), 413],
])('%s is refused as a problem that quotes nothing', async (_, send, status) => {
  const response = await send();
  expect([response.status, await response.json()]).toEqual([
    status,
    { code: expect.any(String), message: expect.stringMatching(/^(?!.*secret).*\.$/) },
  ]);
});

test('a JSON label on a request without a body is no fault', async () => {
  const { token } = await server.signUp();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  expect((await fetch(`${server.url}/me`, { method: 'DELETE', headers })).status).toBe(204);
});

test('a personal answer is never stored or shared with another origin', async () => {
  const { token } = await server.signUp();
  const { headers } = await get('/me', {
    authorization: `Bearer ${token}`,
    origin: 'https://other.test',
  });
  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.has('access-control-allow-origin')).toBe(false);
});

describe('the browser build', () => {
  test.each(['/', '/me', '/ratings/7?from=link'])(
    '%s loads the app under a strict policy',
    async (path) => {
      const response = await get(path, { accept: 'text/html' });
      expect(await response.text()).toBe('<title>app</title>');
      expect(response.headers.get('cache-control')).toBe('no-store');
      expect(response.headers.get('content-security-policy')).toContain(
        "default-src 'self';script-src 'self' 'wasm-unsafe-eval';",
      );
    },
  );

  test('files with a hash in their name are kept for good, and others are checked', async () => {
    const [script, font, wasm] = await Promise.all(
      [SCRIPT, FONT, '/canvaskit.wasm'].map((path) => get(path, { 'accept-encoding': 'br' })),
    );
    expect([await script.text(), script.headers.get('content-encoding')]).toEqual(['script', 'br']);
    expect(font.headers.get('cache-control')).toContain('immutable');
    expect(wasm.headers.get('cache-control')).toBe('no-cache');
    expect(wasm.headers.get('content-type')).toBe('application/wasm');
  });
});

test.each([
  { host: 'rebound.test' },
  { host: 'localhost.rebound.test:8080' },
  { 'x-forwarded-for': '192.0.2.1' },
  { forwarded: 'for=192.0.2.1' },
])('a local server refuses %o', async (headers) => {
  const response = await server.app.inject({ url: '/health', headers });
  expect([response.statusCode, response.json().code]).toEqual([403, 'local_only']);
});

describe('a public server behind a proxy', () => {
  const PROXY = '192.0.2.10';
  let app;
  const arrive = (remoteAddress, headers, url = '/nothing') =>
    app.inject({ url, remoteAddress, headers });
  const from = (client) => ({ 'x-forwarded-proto': 'https', 'x-forwarded-for': client });

  beforeAll(async () => {
    const config = readConfig({
      PUBLIC_URL: 'https://pouch.test',
      TRUST_PROXY: PROXY,
      DATABASE_URL: 'postgres://localhost/unused',
      SMTP_URL: server.inbox.url,
    });
    ({ app } = await buildApp({ config, database: server.context.database }));
  });
  afterAll(() => app.close());

  test('refuses what arrived in clear, and believes only the proxy', async () => {
    for (const [address, headers] of [
      [PROXY, {}],
      [PROXY, { 'x-forwarded-proto': 'http' }],
      ['192.0.2.11', from('192.0.2.1')],
    ]) {
      expect((await arrive(address, headers, '/me')).json().code).toBe('https_required');
    }
    const secure = await arrive(PROXY, from('192.0.2.1'), '/me');
    expect(secure.json().code).toBe('unauthorized');
    expect(secure.headers['strict-transport-security']).toContain('max-age=31536000');
    expect((await arrive('127.0.0.1', {}, '/health')).statusCode).toBe(200);
  });

  test("limits one address's requests, and nobody else's", async () => {
    let last;
    for (let sent = 0; sent < MAX_REQUESTS_A_MINUTE; sent++)
      last = await arrive(PROXY, from('192.0.2.2'));
    expect(last.statusCode).toBe(404);
    const refused = await arrive(PROXY, from('192.0.2.2'), '/me');
    expect([refused.statusCode, refused.json().code]).toEqual([429, 'rate_limited']);
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    expect((await arrive(PROXY, from('192.0.2.3'))).statusCode).toBe(404);
  });
});
