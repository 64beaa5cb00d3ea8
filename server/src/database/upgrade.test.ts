import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { expect, onTestFinished, test } from 'vitest';
import { MIGRATIONS_FOLDER } from '../paths';
import { adoptPglite } from './embedded';

/** A database that has had only the first migrations. */
async function openAfter(migrations) {
  const folder = mkdtempSync(join(tmpdir(), 'pouch-migrations-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  cpSync(MIGRATIONS_FOLDER, folder, { recursive: true });
  const file = join(folder, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(file, 'utf8'));
  writeFileSync(
    file,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrations) }),
  );
  const client = await PGlite.create();
  onTestFinished(() => client.close());
  await migrate(drizzle({ client }), { migrationsFolder: folder });
  return client;
}

test('ratings from before their totals were kept are counted, and counted out again', async () => {
  const client = await openAfter(2);
  await client.exec(`
    insert into users (handle) values ('ann'), ('bo');
    insert into ratings (user_id, product_id, stars, created_at)
      select id, (select id from products limit 1), length(handle), now() from users`);
  await adoptPglite(client);
  const totals = async () => (await client.query('select count, stars from rating_totals')).rows;
  expect(await totals()).toEqual([{ count: 2, stars: 5 }]);

  await client.exec(
    `update ratings set stars = 5 where stars = 2; delete from users where handle = 'ann'`,
  );
  expect(await totals()).toEqual([{ count: 1, stars: 5 }]);
  await client.exec('delete from products');
  expect(await totals()).toEqual([]);
});
