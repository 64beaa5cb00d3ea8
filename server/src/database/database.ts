import { fileURLToPath } from 'node:url';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

export const MIGRATIONS = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};

/** SQL too hot or too intricate for the query builder. The name lets PostgreSQL keep its plan. */
export interface Statement {
  name: string;
  text: string;
}

export interface Database {
  orm: PgDatabase<PgQueryResultHKT>;
  run: <Row extends object>(statement: Statement, values: unknown[]) => Promise<Row[]>;
  /** Hears NOTIFY from every server on this database, until `close`. */
  listen: (channel: string, onPayload: (payload: string) => void) => Promise<void>;
  close: () => Promise<void>;
}
