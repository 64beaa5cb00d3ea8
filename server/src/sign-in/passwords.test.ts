import * as argon2 from '@node-rs/argon2';
import { MINUTE_MS } from '@pouch/shared/days';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { users } from '../accounts/tables';
import { randomToken } from '../sessions/sessions';
import { startTestServer } from '../testing/test-server';
import { newAddress, otherThan, signInSteps } from './testing';

vi.mock('@node-rs/argon2', async (load) => {
  const real = await load<typeof argon2>();
  return { hash: vi.fn(real.hash), verify: vi.fn(real.verify) };
});

const password = 'plum kettle orbit';
const NEW_PASSWORD = 'harbour mint ladder';
let server, steps, email;

beforeAll(async () => {
  server = await startTestServer();
  steps = signInSteps(server);
});
afterAll(() => server.close());
beforeEach(() => {
  email = newAddress();
});

describe('a password', () => {
  test('given with a code signs in from then on, and is stored as argon2id', async () => {
    const { body: me } = await steps.me(await steps.signIn(email, { password }));
    const { body } = await steps.tryPassword(` ${email.toUpperCase()} `, password);
    expect((await steps.me(body.token)).body).toMatchObject({ id: me.id, hasPassword: true });
    const [user] = await server.context.db.select().from(users).where(eq(users.id, me.id));
    expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  test("set on somebody else's address before they sign up never works", async () => {
    const code = await steps.codeFor(email, { password });
    expect((await steps.enter(email, otherThan(code), { password })).status).toBe(400);
    const { body } = await steps.enter(email, code);
    expect((await steps.me(body.token)).body.hasPassword).toBe(false);
    expect((await steps.tryPassword(email, password)).status).toBe(400);
  });

  test('is taken whole and as typed, in either Unicode form', async () => {
    const long = ` Café ${'🌿'.repeat(120)}x `;
    await steps.signIn(email, { password: long });
    for (const near of [long.trim(), long.toLowerCase(), long.replace('x', 'y')]) {
      expect((await steps.tryPassword(email, near)).body.code).toBe('wrong_password');
    }
    expect((await steps.tryPassword(email, long.normalize('NFD'))).status).toBe(200);
  });

  test('is refused when short, long or common, without costing the code', async () => {
    const code = await steps.codeFor(email);
    const refusals = [
      [/at least 8/, '', 'k3v!qz9', '🌿🌱🌵🌾'],
      [/at most 128/, `${password}${'x'.repeat(112)}`],
      [/easy to guess/, 'password1', 'Sunshine', '87654321', 'aaaaaaaa', 'abcdefghi'],
      [/easy to guess/, email, 'PouchTracker1!'],
    ];
    for (const [message, ...weakOnes] of refusals) {
      for (const weak of weakOnes) {
        const { body } = await steps.enter(email, code, { password: weak });
        expect(body, weak).toMatchObject({ field: 'password' });
        expect(body.message, weak).toMatch(message);
      }
    }
    expect((await steps.enter(email, code, { password: 'k3v!qz9w' })).status).toBe(200);
  });

  test('gets one answer and one hash, whether the account is missing, has none or has another', async () => {
    await steps.signIn(email, { password });
    const answers = [];
    for (const address of [email, (await server.signUp()).email, newAddress()]) {
      vi.clearAllMocks();
      answers.push(await steps.tryPassword(address, NEW_PASSWORD));
      expect([...argon2.hash.mock.calls, ...argon2.verify.mock.calls]).toHaveLength(1);
    }
    expect(answers[0].status).toBe(400);
    expect(answers).toEqual(Array(3).fill(answers[0]));
  });

  test("can be guessed ten times, which closes neither a known device's way nor codes", async () => {
    const device = { deviceKey: randomToken() };
    const token = await steps.signIn(email, { password, ...device });
    const guess = () => steps.tryPassword(email, 'a guess', { deviceKey: randomToken() });
    const guesses = await Promise.all(Array.from({ length: 14 }, guess));
    expect(guesses.filter(({ status }) => status === 400)).toHaveLength(10);
    expect((await steps.tryPassword(email, password)).status).toBe(429);

    expect((await steps.me(token)).status).toBe(200);
    expect((await steps.tryPassword(email, password, device)).status).toBe(200);
    await steps.signIn(email);
    server.setTime(server.now() + 15 * MINUTE_MS);
    expect((await steps.tryPassword(email, password)).status).toBe(200);
  });
});

describe('a new password', () => {
  test('by "Forgot password" ends the old one and every other session', async () => {
    const old = await steps.signIn(email, { password });
    const { id } = (await steps.me(old)).body;
    const ended = vi.fn();
    server.context.events.once('sessions-ended', ended);
    const fresh = await steps.signIn(email, { password: NEW_PASSWORD });
    expect([(await steps.me(old)).status, (await steps.me(fresh)).status]).toEqual([401, 200]);
    expect(ended).toHaveBeenCalledWith(id);
    expect((await steps.tryPassword(email, password)).status).toBe(400);
  });

  test('from Settings needs a code for that account, and keeps only this session', async () => {
    const [here, there] = [await steps.signIn(email), await steps.signIn(email)];
    const change = (code, more) =>
      server.callerWith(here)('PUT', '/me/password', { code, password, ...more });
    const other = newAddress();
    expect((await change(await steps.codeFor(other), { email: other })).status).toBe(400);
    expect((await steps.me(there)).status).toBe(200);

    expect((await change(await steps.codeFor(email))).body.hasPassword).toBe(true);
    expect([(await steps.me(here)).status, (await steps.me(there)).status]).toEqual([200, 401]);
    expect((await steps.tryPassword(email, password)).status).toBe(200);
  });

  test("takes away the other devices' own limits, and leaves this one's", async () => {
    const [lost, kept] = [{ deviceKey: randomToken() }, { deviceKey: randomToken() }];
    await steps.signIn(email, lost);
    await steps.signIn(email, { password, ...kept });
    await Promise.all(Array.from({ length: 5 }, () => steps.send(email)));
    expect((await steps.send(email, lost)).status).toBe(429);
    expect((await steps.send(email, kept)).status).toBe(204);
  });

  test('shuts out a sign-in with the old one that was already being checked', async () => {
    await steps.signIn(email, { password });
    argon2.verify.mockImplementationOnce(async () => {
      await steps.signIn(email, { password: NEW_PASSWORD });
      return true;
    });
    expect((await steps.tryPassword(email, password)).status).toBe(400);
  });
});
