import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';

/** Vitest's global setup. Loading a copy of an empty database takes a quarter of making one. */
export async function setup() {
  const folder = await mkdtemp(join(tmpdir(), 'pouch-template-'));
  const file = join(folder, 'template.tar');
  const client = await PGlite.create();
  await writeFile(file, (await client.dumpDataDir('none')).stream());
  await client.close();
  process.env.TEST_PGLITE_TEMPLATE = file;
  return () => rm(folder, { recursive: true });
}
