import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { callerAt, putNewEntry, signInByCode } from './testing/http-caller';
import { runCommand, startServerProcess } from './testing/server-process';

describe('the command', () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'pouch-data-'));
  let running;
  afterAll(async () => {
    await running?.stop('SIGKILL');
    rmSync(DATA_DIR, { recursive: true });
  });

  test.each([
    [['sevre'], {}, '"sevre" is not a command'],
    [['after-restore'], {}, 'takes one file'],
    [[], { HOST: '0.0.0.0' }, 'this server is public'],
  ])('%j with %j says what is wrong, with no stack', async (words, env, message) => {
    const { code, output } = await runCommand(words, { DATA_DIR, ...env }).exited;
    expect([code, output]).toEqual([1, expect.stringContaining(message)]);
    expect(output).not.toMatch(/^\s+at /m);
  });

  test('keeps every acknowledged entry through kill -9, shares its folder with nobody, and drains', async () => {
    running = await startServerProcess({ DATA_DIR });
    const readCode = async () => (await running.printed(/Mail to .*?(\d{6})/))[1];
    const token = await signInByCode(callerAt(running.url), 'sam@example.com', readCode);

    const second = await runCommand([], { DATA_DIR, PORT: '0' }).exited;
    expect(second).toEqual({
      code: 1,
      output: expect.stringContaining(`${DATA_DIR} is already in use`),
    });

    const acknowledged = [];
    const writeUntilKilled = async (call) => {
      for (;;) {
        const { id, status } = await putNewEntry(call);
        if (status === 200 && acknowledged.push(id) === 40) void running.stop('SIGKILL');
      }
    };
    await Promise.allSettled(
      [1, 2, 3, 4].map(() => writeUntilKilled(callerAt(running.url, token))),
    );
    await running.exited;

    running = await startServerProcess({ DATA_DIR });
    const { body } = await callerAt(running.url, token)('GET', '/log-entries/changes');
    expect(acknowledged.length).toBeGreaterThanOrEqual(40);
    expect(body.entries.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));

    // SIGTERM comes between a request's headers and its body.
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const late = request(`${running.url}/sign-in/send-code`, { method: 'POST', headers });
    await once(late, 'continue');
    const stopped = running.stop('SIGTERM');
    await vi.waitFor(() => expect(fetch(`${running.url}/health`)).rejects.toThrow(), 5_000);
    late.end(JSON.stringify({ email: 'kim@example.com' }));
    expect((await once(late, 'response'))[0].statusCode).toBe(204);
    expect((await stopped).code).toBe(0);

    running = runCommand(['console'], { DATA_DIR });
    const [, host] = await running.printed(/psql -h (\S+)/);
    const operator = new pg.Client({ host, user: 'postgres' });
    await operator.connect();
    expect((await operator.query('select email from users')).rows).toEqual([
      { email: 'sam@example.com' },
    ]);
    await operator.end();
    expect((await running.stop('SIGINT')).code).toBe(0);
  }, 120_000);
});
