import { defineConfig } from 'vitest/config';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

export default defineConfig({
  test: {
    include: ['{packages/*,server}/src/**/*.test.ts'],
    // These need programs beyond Node, so they run only when PostgreSQL is named.
    exclude: onPostgres ? [] : ['**/*.postgres.test.ts'],
    globalSetup: onPostgres ? [] : ['server/src/testing/pglite-template.ts'],
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
