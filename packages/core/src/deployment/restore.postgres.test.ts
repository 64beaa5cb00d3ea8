import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { users } from '@pouch/server/accounts/tables';
import { openSession } from '@pouch/server/sessions/sessions';
import { postgresProgram } from '@pouch/server/testing/postgres-cluster';
import { runCommand } from '@pouch/server/testing/server-process';
import { createPostgresDatabase } from '@pouch/server/testing/test-database';
import { startTestServer } from '@pouch/server/testing/test-server';
import { expect, onTestFinished, test } from 'vitest';
import { openTestPhone } from '../testing/test-phone';

const run = async (name, ...words) => promisify(execFile)(await postgresProgram(name), words);

// The steps are those of docs/deploying.md.
test('after a restore, phones send back what it lacked and deleted accounts go again', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'pouch-backup-'));
  const [backup, list] = [join(folder, 'pouch.dump'), join(folder, 'deletions.txt')];
  const [lost, fresh] = [await createPostgresDatabase(), await createPostgresDatabase()];
  let server = await startTestServer({ env: { DATABASE_URL: lost.url } });
  onTestFinished(async () => {
    await server.close();
    await Promise.all([lost.drop(), fresh.drop()]);
    rmSync(folder, { recursive: true });
  });
  const [stays, leaves] = [await server.signUp(), await server.signUp()];
  const phone = await openTestPhone(server, stays);
  const { logbook, sync } = phone.account;
  const [kept, removed] = [await logbook.add(), await logbook.add()];
  await sync.run();

  await run('pg_dump', '--format=custom', `--file=${backup}`, lost.url);

  const later = await logbook.add();
  await logbook.remove(removed.id);
  await sync.run();
  expect(await sync.countWaiting()).toBe(0);
  const leaversPhone = await openTestPhone(server, {
    token: await openSession(server.context, leaves.id),
  });
  await leaves.call('DELETE', '/me');
  const { output: deletions } = await runCommand(['deletions'], { DATABASE_URL: lost.url }).exited;
  expect(deletions).toMatch(/^account \S+\n(token \S+\n){2}$/);
  writeFileSync(list, deletions);
  await server.close();

  await run('pg_restore', '--single-transaction', '--no-owner', `--dbname=${fresh.url}`, backup);
  const settled = await runCommand(['after-restore', list], { DATABASE_URL: fresh.url }).exited;
  server = await startTestServer({
    env: { DATABASE_URL: fresh.url, PORT: new URL(server.url).port },
  });
  expect(settled).toEqual({ code: 0, output: expect.stringContaining('deleted again: 1.') });
  expect(await server.context.db.select().from(users)).toMatchObject([{ id: stays.id }]);

  const idsOnServer = async () => {
    const { body } = await server.callerWith(stays.token)(
      'GET',
      '/log-entries?from=2000-01-01&to=2100-01-01',
    );
    return body.entries.map(({ id }) => id).sort();
  };
  expect(await idsOnServer()).toEqual([kept.id, removed.id].sort());
  await sync.run();
  expect(await idsOnServer()).toEqual([kept.id, later.id].sort());

  await leaversPhone.account.refresh();
  await expect
    .poll(() => leaversPhone.session)
    .toEqual({ status: 'signed-out', reason: 'deleted' });
});
