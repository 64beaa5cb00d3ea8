import type { Config } from '../config/config';
import type { Database } from './database';

/** Each engine is loaded only where it is used, which spares the other's memory and start time. */
export async function openDatabase({ databaseUrl, dataDir }: Config): Promise<Database> {
  return databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl)
    : (await import('./embedded')).openEmbedded(dataDir);
}
