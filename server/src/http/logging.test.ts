import { DrizzleQueryError } from 'drizzle-orm';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { answerError } from './errors';
import { loggerOptions } from './logging';

test('a log line names the route and the kind of error, and holds nothing personal', async () => {
  let log = '';
  const app = Fastify({ logger: { ...loggerOptions, stream: { write: (line) => (log += line) } } });
  const cause = Object.assign(new Error('Key (email)=(secret) exists'), {
    code: '23505',
    detail: 'secret',
  });
  const error = new DrizzleQueryError('insert', ['secret\n    at secret'], cause);
  app.setErrorHandler(answerError);
  app.get('/friends/:handle', ({ log }) => {
    log.error(error);
    log.warn({ err: error });
    log.warn({ err: error }, error.message);
    throw error;
  });
  app.get('/twice/:handle', (_request, reply) => void reply.send('one').send('two'));

  const headers = { authorization: 'Bearer secret' };
  const response = await app.inject({ url: '/friends/secret?code=secret', headers });
  await app.inject('/twice/secret?code=secret');

  expect(response.json()).toEqual({
    code: 'internal',
    message: 'Something went wrong. Try again.',
  });
  expect(log.trim().split('\n')).toHaveLength(5);
  expect(log).toMatch(/\/friends\/:handle.*23505.*logging\.test\.ts/);
  expect(log).not.toContain('secret');
});
