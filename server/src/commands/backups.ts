import { EventEmitter } from 'node:events';
import { readFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import type { Config } from '../config/config';
import type { Context } from '../context';
import { openDatabase } from '../database/open';
import { settleRestoredDatabase, writeDeletionList } from '../deletion/deletion-list';
import { OperatorError } from '../operator-error';

async function withContext<Result>(config: Config, work: (context: Context) => Promise<Result>) {
  const database = await openDatabase(config);
  const context: Context = {
    config,
    database,
    db: database.orm,
    now: Date.now,
    events: new EventEmitter(),
  };
  return work(context).finally(database.close);
}

export async function printDeletions(config: Config) {
  process.stdout.write(await withContext(config, writeDeletionList));
}

export async function finishRestore(config: Config, listFile: string) {
  const reading = listFile === '-' ? text(process.stdin) : readFile(listFile, 'utf8');
  const list = await reading.catch(() => {
    throw new OperatorError(`Cannot read ${listFile}.`);
  });
  const purged = await withContext(config, (context) => settleRestoredDatabase(context, list));
  console.log(`Accounts deleted again: ${purged}. Phones will send back what the backup lacks.`);
}
