import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../database/postgres';
import { smtpOptions } from '../mail/mailer';
import { startInbox } from '../testing/inbox';
import { startPostgres } from '../testing/postgres-cluster';
import { createCertificate } from '../testing/tls';
import { databaseUrlSchema } from './database-url';

// Each test makes the settings for another machine, and then keeps the connection on this one.
const folder = mkdtempSync(join(tmpdir(), 'pouch-tls-'));
const certificate = createCertificate(folder);
afterAll(() => rmSync(folder, { recursive: true }));

test('a database is reached over TLS, and only with a certificate that checks out', async () => {
  const postgres = await startPostgres(certificate);
  onTestFinished(() => postgres.close());
  const open = (query) => {
    const remote = databaseUrlSchema.parse(postgres.url.replace('127.0.0.1', 'db.example') + query);
    return openPostgres(remote.replace('db.example', 'localhost'));
  };

  await expect(open('')).rejects.toThrow('self-signed certificate');
  const database = await open(`?sslrootcert=${certificate.cert}`);
  const text = 'select ssl from pg_stat_ssl where pid = pg_backend_pid()';
  expect(await database.run({ name: 'ssl', text }, []).finally(database.close)).toEqual([
    { ssl: true },
  ]);
});

test('so is a mail server', async () => {
  const inbox = await startInbox({ cert: certificate.ca, key: readFileSync(certificate.key) });
  onTestFinished(() => inbox.close());
  const options = smtpOptions(`smtp://mail.example:${new URL(inbox.url).port}`);
  const send = (servername, ca) =>
    createTransport({
      ...options,
      host: '127.0.0.1',
      tls: { ...options.tls, servername, ca },
    }).sendMail({ from: 'app@example.com', to: 'ann@example.com', subject: '123456' });

  await expect(send('localhost')).rejects.toThrow('self-signed certificate');
  await expect(send('mail.example', certificate.ca)).rejects.toThrow('does not match');
  expect(inbox.mails).toEqual([]);
  await send('localhost', certificate.ca);
  expect(inbox.codeFor('ann@example.com')).toBe('123456');
});
