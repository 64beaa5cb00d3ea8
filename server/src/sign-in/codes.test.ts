import { MINUTE_MS } from '@pouch/shared/days';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { randomToken } from '../sessions/sessions';
import { freePort } from '../testing/free-port';
import { startTestServer } from '../testing/test-server';
import { signInCodes, signInTries } from './tables';
import { newAddress, otherThan, signInSteps, withConfig } from './testing';

let server, steps, email;
const later = (ms) => server.setTime(server.now() + ms);

beforeAll(async () => {
  server = await startTestServer();
  server.setTime('2026-09-16T12:00:00Z');
  steps = signInSteps(server);
});
afterAll(() => server.close());
beforeEach(() => {
  email = newAddress();
});

describe('a code', () => {
  test('makes an account the first time, and finds it again however the address is typed', async () => {
    const first = await steps.me(await steps.signIn(email));
    expect(first.body).toMatchObject({ email, profile: null, hasPassword: false });

    const typed = ` ${email.toUpperCase()} `;
    expect((await steps.send(typed)).status).toBe(204);
    const code = server.inbox.codeFor(email);
    const { body } = await steps.enter(typed, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);
    expect((await steps.me(body.token)).body.id).toBe(first.body.id);
  });

  test('is refused when wrong, and for another address, and still works afterwards', async () => {
    const code = await steps.codeFor(email);
    const wrong = await steps.enter(email, otherThan(code));
    expect(wrong).toMatchObject({ status: 400, body: { code: 'wrong_code', field: 'code' } });
    expect(await steps.enter(newAddress(), code)).toEqual(wrong);
    expect((await steps.enter(email, code)).status).toBe(200);
  });

  test('works once, even when sent twice at the same moment', async () => {
    const code = await steps.codeFor(email);
    const both = await Promise.all([steps.enter(email, code), steps.enter(email, code)]);
    expect(both.map(({ status }) => status).sort()).toEqual([200, 400]);
    expect((await steps.enter(email, code)).status).toBe(400);
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])('entered after %i ms answers %i', async (wait, status) => {
    const code = await steps.codeFor(email);
    later(wait);
    expect((await steps.enter(email, code)).status).toBe(status);
  });

  test('is replaced by the next one', async () => {
    const [old, fresh] = [await steps.codeFor(email), await steps.codeFor(email)];
    expect((await steps.enter(email, old === fresh ? otherThan(old) : old)).status).toBe(400);
    expect((await steps.enter(email, fresh)).status).toBe(200);
  });

  test('is stored as a slow hash, without its address', async () => {
    const code = await steps.codeFor(email);
    const { db } = server.context;
    const codes = await db.select().from(signInCodes);
    const stored = JSON.stringify([codes, await db.select().from(signInTries)]);
    expect(stored).not.toContain(code);
    expect(stored).not.toContain(email);
    expect(codes.at(-1).codeHash).toMatch(/^\$argon2id\$/);
  });

  test.each([
    '',
    'ann',
    'ann@example',
    'ann@example.com, bob@example.com',
    'ann@example.com\r\nBcc: bob@example.com',
    'a\0@example.com',
    `${'a'.repeat(250)}@example.com`,
    7,
  ])('is not sent to %j', async (address) => {
    const before = server.inbox.mails.length;
    expect(await steps.send(address)).toMatchObject({ status: 400, body: { field: 'email' } });
    expect(server.inbox.mails).toHaveLength(before);
  });
});

describe('limits', () => {
  test('five wrong tries hold across parallel requests and a resend, then lapse', async () => {
    const wrong = otherThan(await steps.codeFor(email));
    const tries = await Promise.all(Array.from({ length: 12 }, () => steps.enter(email, wrong)));
    expect(tries.filter(({ status }) => status === 400)).toHaveLength(5);
    expect(tries.filter(({ status }) => status === 429)).toHaveLength(7);

    later(3 * MINUTE_MS);
    expect((await steps.enter(email, await steps.codeFor(email))).body).toEqual({
      code: 'too_many_tries',
      message: 'Too many wrong codes. Try again in 12 minutes.',
    });
    later(12 * MINUTE_MS);
    expect((await steps.enter(email, await steps.codeFor(email))).status).toBe(200);
  });

  test("a patient guesser gets twenty tries a day, whatever the owner's sign-ins", async () => {
    for (let round = 0; round < 5; round++) {
      await steps.signIn(email);
      for (let guess = 0; guess < 4; guess++) {
        expect((await steps.enter(email, '000000')).status).toBe(400);
      }
      later(15 * MINUTE_MS);
    }
    expect((await steps.enter(email, '000000')).body.message).toMatch(/in 23 hours/);
  });

  test('an address gets five unused codes in 15 minutes, and used ones are free', async () => {
    for (let count = 0; count < 6; count++) await steps.signIn(email);
    for (let count = 0; count < 5; count++) expect((await steps.send(email)).status).toBe(204);
    expect((await steps.send(email)).status).toBe(429);
  });

  test('a client of a public server gets thirty codes an hour, across its IPv6 network', async () => {
    const sendFrom = async (remoteAddress) => {
      const request = { url: '/sign-in/send-code', payload: { email: newAddress() } };
      return (await server.app.inject({ method: 'POST', remoteAddress, ...request })).statusCode;
    };
    const burst = () =>
      Promise.all(Array.from({ length: 31 }, (_, host) => sendFrom(`2001:db8::${host + 1}`)));
    await withConfig(server, { isLocal: false }, async () => {
      expect((await burst()).sort()).toEqual([...Array(30).fill(204), 429]);
      expect(await sendFrom('2001:db8:0:1::1')).toBe(204);
    });
    expect(await sendFrom('2001:db8::1')).toBe(204);
  });

  test('a stranger can neither lock out a known device, replace its code nor end its session', async () => {
    const device = { deviceKey: randomToken() };
    const token = await steps.signIn(email, device);
    const code = await steps.codeFor(email, device);

    const stranger = { deviceKey: randomToken() };
    await steps.signIn(newAddress(), stranger);
    for (let count = 0; count < 5; count++) {
      await steps.enter(email, otherThan(await steps.codeFor(email, stranger)), stranger);
    }
    expect((await steps.send(email, { deviceKey: randomToken() })).status).toBe(429);
    expect((await steps.enter(email, code)).status).toBe(429);

    expect((await steps.me(token)).status).toBe(200);
    expect((await steps.enter(email, code, device)).status).toBe(200);
    expect((await steps.send(email, device)).status).toBe(204);
  });
});

describe('sending', () => {
  test('with the mail server down asks for a retry, and costs neither the last code nor a try', async () => {
    const code = await steps.codeFor(email);
    await withConfig(server, { smtpUrl: `smtp://127.0.0.1:${await freePort()}` }, async () => {
      for (let count = 0; count < 5; count++) {
        const { status, body } = await steps.send(email);
        expect([status, body.message]).toEqual([503, expect.stringMatching(/try again/)]);
      }
    });
    expect((await steps.enter(email, code)).status).toBe(200);
  });

  test('without SMTP_URL prints the code in the terminal', async () => {
    const print = vi.spyOn(console, 'log').mockImplementation(() => undefined);
    await withConfig(server, { smtpUrl: undefined }, () => steps.send(email));
    const [, code] = /: (\d{6}) /.exec(print.mock.lastCall[0]);
    print.mockRestore();
    expect((await steps.enter(email, code)).status).toBe(200);
  });
});
