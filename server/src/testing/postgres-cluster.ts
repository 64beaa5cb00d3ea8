import { execFile } from 'node:child_process';
import { appendFile, copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port';

const run = promisify(execFile);

export const postgresProgram = async (name: string) =>
  join((await run('pg_config', ['--bindir'])).stdout.trim(), name);

/** A throwaway PostgreSQL on loopback with its default durability, from the one that is installed. */
export async function startPostgres(tls?: { cert: string; key: string }) {
  const folder = await mkdtemp(join(tmpdir(), 'pouch-postgres-'));
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const isRoot = process.getuid?.() === 0;
  if (isRoot) await run('chown', ['postgres', folder]);

  async function control(name: string, ...words: string[]) {
    const command = [await postgresProgram(name), '-D', join(folder, 'data'), ...words];
    const [file = '', ...rest] = isRoot ? ['runuser', '-u', 'postgres', '--', ...command] : command;
    await run(file, rest, { cwd: folder });
  }
  const settings = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c max_connections=200`;
  const launch = ['-l', join(folder, 'log'), '-o', settings];

  await control('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  if (tls) {
    await copyFile(tls.cert, join(folder, 'data/server.crt'));
    await copyFile(tls.key, join(folder, 'data/server.key'));
    await appendFile(join(folder, 'data/postgresql.conf'), 'ssl = on');
    if (isRoot) await run('chown', ['-R', 'postgres', folder]);
  }
  await control('pg_ctl', ...launch, 'start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Stops without a checkpoint, as a crash would, and starts again. */
    restart: () => control('pg_ctl', ...launch, '-m', 'immediate', 'restart'),
    async close() {
      await control('pg_ctl', '-m', 'immediate', 'stop');
      await rm(folder, { recursive: true });
    },
  };
}
