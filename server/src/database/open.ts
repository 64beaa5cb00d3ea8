import type { Config } from '../config/config';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

export const openDatabase = ({ databaseUrl, dataDir }: Config) =>
  databaseUrl ? openPostgres(databaseUrl) : openEmbedded(dataDir);
