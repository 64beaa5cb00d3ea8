import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { adoptPglite } from '../database/embedded';
import { openPostgres } from '../database/postgres';

/** With this set, tests run on that PostgreSQL instead of PGlite. */
const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** A new, empty database on the tests' PostgreSQL. */
export async function createPostgresDatabase(serverUrl = POSTGRES_URL) {
  if (!serverUrl) throw new Error('Set TEST_DATABASE_URL to a PostgreSQL that tests may use.');
  const name = `test_${randomBytes(8).toString('hex')}`;
  const administer = async (command: string) => {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(command).finally(() => client.end());
  };
  await administer(`create database ${name}`);
  return {
    url: new URL(`/${name}`, serverUrl).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

async function createPglite() {
  const template = process.env.TEST_PGLITE_TEMPLATE;
  return PGlite.create({
    loadDataDir: template ? new Blob([await readFile(template)]) : undefined,
  });
}

export async function openTestDatabase(url: string | undefined) {
  if (url) return { url, database: await openPostgres(url) };
  if (!POSTGRES_URL) return { database: await adoptPglite(await createPglite()) };
  const created = await createPostgresDatabase();
  return { ...created, database: await openPostgres(created.url) };
}
