import { defineConfig } from 'vitest/config';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

export default defineConfig({
  test: {
    include: ['{packages/*,server}/src/**/*.test.ts'],
    // The first runs the embedded database either way, and the others need programs beyond Node.
    exclude: onPostgres ? ['server/src/cli.test.ts'] : ['**/*.postgres.test.ts'],
    globalSetup: onPostgres ? [] : ['server/src/testing/pglite-template.ts'],
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
