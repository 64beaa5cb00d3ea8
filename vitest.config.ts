import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,server}/src/**/*.test.ts'],
    // These need programs beyond Node, so they run only when PostgreSQL is named.
    exclude: process.env.TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
