// Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres-cluster';

const [command = '', ...words] = process.argv.slice(2);
const postgres = await startPostgres();
const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
process.exitCode = spawnSync(command, words, { stdio: 'inherit', env }).status ?? 1;
await postgres.close();
