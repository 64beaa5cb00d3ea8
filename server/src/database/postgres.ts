import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { type Database, MIGRATIONS, type Statement } from './database';

export async function openPostgres(connectionString: string): Promise<Database> {
  const pool = new pg.Pool({ connectionString, max: 16 });
  const orm = drizzle({ client: pool, casing: 'snake_case' });
  await migrate(orm, MIGRATIONS);
  const listeners: pg.Client[] = [];
  return {
    orm,
    run: async <Row extends object>(statement: Statement, values: unknown[]) =>
      (await pool.query<Row>({ ...statement, values })).rows,
    async listen(channel, onPayload) {
      const client = new pg.Client({ connectionString });
      listeners.push(client);
      await client.connect();
      client.on('notification', ({ payload }) => onPayload(payload ?? ''));
      await client.query(`listen ${client.escapeIdentifier(channel)}`);
    },
    close: async () => void (await Promise.all([pool, ...listeners].map((each) => each.end()))),
  };
}
