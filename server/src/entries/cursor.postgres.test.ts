import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/test-server';

const WRITERS = 8;
const WRITES_EACH = 60;

test('a reader that follows eight writers with slow commits skips nothing', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  // A pause between numbering a row and committing it is what makes a plain sequence skip.
  await server.context.db.execute(sql`
    create function dawdle() returns trigger language plpgsql
      as 'begin perform pg_sleep(random() * 0.004); return null; end';
    create trigger dawdle after insert on log_entries for each row execute function dawdle()`);
  const user = await server.signUp();
  const at = new Date().toISOString();
  const written = new Set();
  let isWriting = true;
  const writers = Promise.all(
    Array.from({ length: WRITERS }, async () => {
      for (let n = 0; n < WRITES_EACH; n++) {
        const body = { loggedAt: at, updatedAt: at, source: 'app' };
        written.add((await user.call('PUT', `/log-entries/${randomUUID()}`, body)).body.id);
      }
    }),
  ).finally(() => (isWriting = false));

  const seen = [];
  let cursor = '';
  let pagesWithEntries = 0;
  for (let isLastPull = false; !isLastPull;) {
    isLastPull = !isWriting;
    const { body } = await user.call('GET', `/log-entries/changes?cursor=${cursor}`);
    seen.push(...body.entries.map(({ id }) => id));
    if (body.entries.length > 0) pagesWithEntries++;
    cursor = body.cursor;
  }
  await writers;

  expect(pagesWithEntries).toBeGreaterThan(5);
  expect(seen).toHaveLength(WRITERS * WRITES_EACH);
  expect(new Set(seen)).toEqual(written);
});
