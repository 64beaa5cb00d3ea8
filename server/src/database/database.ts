import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** SQL too hot or too intricate for the query builder. The name lets PostgreSQL keep its plan. */
export interface Statement {
  name: string;
  text: string;
}

export interface Database {
  orm: PgDatabase<PgQueryResultHKT>;
  run: <Row extends object>(statement: Statement, values: unknown[]) => Promise<Row[]>;
  /**
   * Hears NOTIFY from every server on this database, until `close`. `onResume` follows each
   * reconnection, since whatever was sent in the gap is lost.
   */
  listen: (
    channel: string,
    onPayload: (payload: string) => void,
    onResume?: () => void,
  ) => Promise<void>;
  close: () => Promise<void>;
}
