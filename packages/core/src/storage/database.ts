import type { Sqlite, SqlValue } from '../device';
import { MIGRATIONS } from './migrations';
import { createTurns } from './turns';

/**
 * Every write is one statement, with triggers keeping the totals, so none needs a transaction.
 * Jobs take turns, so that one which reads and then writes is never interleaved with another.
 */
export interface Database {
  query: Sqlite['query'];
  inTurn: <Result>(job: (query: Sqlite['query']) => Promise<Result>) => Promise<Result>;
}

export async function prepareDatabase(sqlite: Sqlite): Promise<Database> {
  // secure_delete overwrites what is deleted, so a wiped account is not left in free pages.
  await sqlite.exec(
    'pragma foreign_keys = on; pragma secure_delete = on; pragma synchronous = full',
  );
  const [stored] = await sqlite.query<{ user_version: number }>('pragma user_version', []);
  const version = stored?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error('Your entries were saved by a newer version. Update the app to open them.');
  }
  if (version < MIGRATIONS.length) {
    const scripts = MIGRATIONS.slice(version).join('');
    await sqlite.exec('begin');
    try {
      await sqlite.exec(`${scripts} pragma user_version = ${MIGRATIONS.length}; commit`);
    } catch (error) {
      // SQLite has already rolled back after some errors, such as a full disk.
      await sqlite.exec('rollback').catch(() => undefined);
      throw error;
    }
  }
  const takeTurn = createTurns();
  return {
    query: <Row>(sql: string, values: SqlValue[]) => takeTurn(() => sqlite.query<Row>(sql, values)),
    inTurn: (job) => takeTurn(() => job(sqlite.query)),
  };
}

/** The database as one account uses it: once closed, a late answer can write nothing back. */
export function closable(database: Database): Database & { close: () => void } {
  let isOpen = true;
  const inTurn: Database['inTurn'] = (job) =>
    isOpen ? database.inTurn(job) : Promise.reject(new Error('You are signed out.'));
  return {
    inTurn,
    query: <Row>(sql: string, values: SqlValue[]) => inTurn((query) => query<Row>(sql, values)),
    close() {
      isOpen = false;
    },
  };
}
