import { homedir } from 'node:os';
import { describe, expect, test } from 'vitest';
import { readConfig } from './config';

const PUBLIC = {
  PUBLIC_URL: 'https://pouch.test',
  TRUST_PROXY: '127.0.0.1',
  DATABASE_URL: 'postgres://pouch@localhost/pouch',
  SMTP_URL: 'smtp://127.0.0.1:2525',
};

test('with no settings, or empty ones, the server is local and keeps its data at home', () => {
  expect(readConfig({ PORT: '', SMTP_URL: ' ', BILLING: '' })).toMatchObject({
    isLocal: true,
    host: '127.0.0.1',
    publicUrl: 'http://localhost:8080',
    dataDir: `${homedir()}/.pouch-tracker`,
    sandboxBilling: true,
  });
});

describe('a public server', () => {
  test.each([{ HOST: '0.0.0.0' }, { HOST: '::' }, { PUBLIC_URL: 'http://localhost.pouch.test' }])(
    'is made by %o, and lists all that it lacks',
    (env) => {
      expect(() => readConfig(env)).toThrow(
        /https.*TLS_CERT.*TRUST_PROXY.*DATABASE_URL.*SMTP_URL/s,
      );
    },
  );

  test.each(['TRUST_PROXY', 'DATABASE_URL', 'SMTP_URL'])('does not start without %s', (name) => {
    expect(() => readConfig({ ...PUBLIC, [name]: undefined })).toThrow(name);
  });

  test('has sandbox billing only when asked', () => {
    expect(readConfig(PUBLIC)).toMatchObject({ isLocal: false, sandboxBilling: false });
    expect(readConfig({ ...PUBLIC, BILLING: 'sandbox' }).sandboxBilling).toBe(true);
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'pouch.test'],
  ['PUBLIC_URL', 'https://pouch.test/app'],
  ['PUBLIC_URL', 'http://pouch.test'],
  ['DATABASE_URL', 'mysql://pouch:s3cret@localhost/pouch'],
  ['DATABASE_URL', 'postgres://pouch:s3cret@db.test/pouch?sslmode=disable'],
  ['SMTP_URL', 'mail.test:587'],
  ['MAIL_FROM', 'Pouch Tracker'],
  ['GOOGLE_CLIENT_SECRET', 's3cret'],
  ['GOOGLE_ISSUER', 'http://issuer.test'],
  ['TLS_CERT', '/no/such/file.pem'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['BILLING', 'stripe'],
])('%s=%s is refused by name, and no secret is repeated', (name, value) => {
  const read = () => readConfig({ ...PUBLIC, [name]: value });
  expect(read).toThrow(name);
  expect(read).not.toThrow('s3cret');
});

test('a local server cannot be put behind a proxy', () => {
  expect(() => readConfig({ TRUST_PROXY: '127.0.0.1' })).toThrow('set PUBLIC_URL');
});

test.each([
  ['postgres://pouch@db.test/pouch', 'verify-full'],
  ['postgres://pouch@db.test/pouch?sslmode=require&uselibpqcompat=true', 'verify-full'],
  ['postgres://pouch@localhost/pouch?host=db.test', 'verify-full'],
  ['postgres://pouch@[::1]/pouch', null],
  ['postgresql://pouch@/pouch?host=/var/run/postgresql', null],
  ['postgres:///pouch', null],
])('%s gets the TLS mode %s', (DATABASE_URL, mode) => {
  expect(new URL(readConfig({ DATABASE_URL }).databaseUrl).searchParams.get('sslmode')).toBe(mode);
});
