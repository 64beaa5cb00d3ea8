import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../testing/test-server';
import { newAddress, otherThan, signInSteps } from './testing';

test('servers on one database share codes, their single use and the count of wrong tries', async () => {
  const first = await startTestServer();
  const second = await startTestServer({ env: { DATABASE_URL: first.databaseUrl } });
  onTestFinished(() => second.close().then(() => first.close()));
  const servers = [first, second].map(signInSteps);
  const email = newAddress();
  const statusesOf = async (count, code) => {
    const tries = Array.from({ length: count }, (_, n) => servers[n % 2].enter(email, code));
    return (await Promise.all(tries)).map(({ status }) => status).sort();
  };

  const code = await servers[0].codeFor(email);
  expect(await statusesOf(2, code)).toEqual([200, 400]);
  const wrong = otherThan(await servers[1].codeFor(email));
  expect(await statusesOf(30, wrong)).toEqual([...Array(4).fill(400), ...Array(26).fill(429)]);
});
