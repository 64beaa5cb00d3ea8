import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../operator-error';
import { MIGRATIONS_FOLDER } from '../paths';
import type { Database, Statement } from './database';
import { codeOf, isOutage } from './failures';
import { keepListening } from './listener';

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 30_000;

// A broken connection also fails the query that uses it, and that is where it is answered.
const ignore = () => undefined;
const ormOn = (client: pg.Pool | pg.PoolClient | pg.Client) =>
  drizzle({ client, casing: 'snake_case' });

/** Servers that start together take turns. The lock ends with the connection. */
async function migrateAlone(settings: pg.ClientConfig) {
  const client = new pg.Client(settings).on('error', ignore);
  try {
    await client.connect().catch((error: Error) => {
      const reason = error.message || codeOf(error);
      throw new OperatorError(`Could not connect to the database in DATABASE_URL: ${reason}`);
    });
    await client.query(`select pg_advisory_lock(hashtext('pouch-tracker migrations'))`);
    await migrate(ormOn(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    await client.end();
  }
}

function pooledOrm(pool: pg.Pool) {
  const orm = ormOn(pool);
  // Drizzle keeps a connection for ever when its BEGIN fails, so restarts would empty the pool.
  orm.transaction = async (work, options) => {
    const client = await pool.connect();
    let broken = false;
    try {
      return await ormOn(client).transaction(work, options);
    } catch (error) {
      broken = isOutage(error);
      throw error;
    } finally {
      client.release(broken);
    }
  };
  return orm;
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const settings = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  await migrateAlone(settings);
  const pool = new pg.Pool({ ...settings, max: POOL_SIZE, query_timeout: QUERY_TIMEOUT_MS });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const closers = [() => pool.end()];
  return {
    orm: pooledOrm(pool),
    run: async <Row extends object>({ name, text }: Statement, values: unknown[]) =>
      (await pool.query<Row>({ name, text, values })).rows,
    listen: async (...subscription) =>
      void closers.push(await keepListening(settings, ...subscription)),
    close: async () => void (await Promise.all(closers.map((close) => close()))),
  };
}
