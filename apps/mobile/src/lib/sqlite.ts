import type { Sqlite, SqlValue } from '@pouch/core/device';
import { openDatabaseAsync } from 'expo-sqlite';

export async function openSqlite(): Promise<Sqlite> {
  const database = await openDatabaseAsync('entries.db');
  return {
    exec: (sql) => database.execAsync(sql),
    query: <Row>(sql: string, values: SqlValue[]) => database.getAllAsync<Row>(sql, values),
  };
}
