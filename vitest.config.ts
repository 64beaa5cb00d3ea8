import { defineConfig } from 'vitest/config';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

// The first runs the embedded database either way, and the others need programs beyond Node.
const exclude = onPostgres ? ['server/src/cli.test.ts'] : ['**/*.postgres.test.ts'];
/** A module can be mocked only before its first import. */
const mocking = ['server/src/database/embedded.test.ts', 'server/src/sign-in/passwords.test.ts'];

const common = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    globalSetup: onPostgres ? [] : ['server/src/testing/pglite-template.ts'],
    maxWorkers: '100%',
    projects: [
      {
        test: {
          ...common,
          name: 'shared modules',
          include: ['{packages/*,server}/src/**/*.test.ts'],
          exclude: [...exclude, ...mocking],
          // Each worker then loads the server and compiles PGlite once, not once a file.
          isolate: false,
        },
      },
      { test: { ...common, name: 'own modules', include: mocking } },
    ],
  },
});
