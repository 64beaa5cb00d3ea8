import { fileURLToPath } from 'node:url';
import { buildApp } from './app';
import { readConfig } from './config/config';
import { openDatabase } from './database/open';

const config = readConfig(process.env);
const { app } = await buildApp({
  config,
  database: await openDatabase(config),
  webRoot: fileURLToPath(new URL('../../apps/mobile/dist', import.meta.url)),
});
await app.listen({ port: config.port, host: config.host });
console.log(`Pouch Tracker is running at ${config.publicUrl}`);
