import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect } from 'node:tls';
import { connectAs } from '@pouch/server/realtime/test-socket';
import { createPostgresDatabase } from '@pouch/server/testing/test-database';
import { startTestServer } from '@pouch/server/testing/test-server';
import {
  createCertificate,
  fetchTrusting,
  startCaddy,
  startRecordingRelay,
} from '@pouch/server/testing/tls';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openTestPhone } from '../testing/test-phone';

describe.each(['directly', 'through Caddy'])('a public server, reached %s', (way) => {
  const folder = mkdtempSync(join(tmpdir(), 'pouch-tls-'));
  const certificate = createCertificate(folder);
  const { ca } = certificate;
  let database, server, caddy, relay, address;

  beforeAll(async () => {
    database = await createPostgresDatabase();
    const isDirect = way === 'directly';
    const https = isDirect
      ? { TLS_CERT: certificate.cert, TLS_KEY: certificate.key }
      : { TRUST_PROXY: '127.0.0.1' };
    server = await startTestServer({
      env: { PUBLIC_URL: 'https://pouch.test', DATABASE_URL: database.url, ...https },
    });
    const { port } = server.context.config;
    if (!isDirect) caddy = await startCaddy(folder, certificate, `127.0.0.1:${port}`);
    relay = await startRecordingRelay(caddy?.port ?? port);
    address = { url: `https://localhost:${relay.port}`, now: server.now };
  });
  afterAll(async () => {
    relay?.close();
    caddy?.close();
    await server.close();
    await database.drop();
    rmSync(folder, { recursive: true });
  });

  test('signs in and syncs, and a relay sees nothing in clear', async () => {
    const { email } = await server.signUp();
    const phone = await openTestPhone(address, undefined, { fetch: fetchTrusting(ca) });
    const { api } = phone.client;
    await api.POST('/sign-in/send-code', { body: { email } });
    const { data } = await api.POST('/sign-in/code', {
      body: { email, code: server.inbox.codeFor(email) },
    });
    await phone.signIn(data);
    const entry = await phone.account.logbook.add();
    await phone.account.sync.run();

    const changes = await phone.account.api.GET('/log-entries/changes');
    expect(changes.data.entries).toMatchObject([{ id: entry.id }]);
    expect(relay.recording().length).toBeGreaterThan(5_000);
    for (const secret of [data.token, email, entry.id, 'loggedAt']) {
      expect(relay.recording()).not.toContain(secret);
    }
  });

  test('keeps the socket encrypted too', async () => {
    const [user, friend] = [
      await server.signUp({ premium: true }),
      await server.signUp({ premium: true, displayName: 'Requester' }),
    ];
    const line = await connectAs(address.url, user.token, { ca, family: 4 });
    const phone = await openTestPhone(address, friend, { fetch: fetchTrusting(ca) });
    await phone.account.api.PUT('/friends/{handle}/request', {
      params: { path: { handle: user.handle } },
    });
    await expect.poll(line.take, { timeout: 10_000 }).toContainEqual({
      type: 'friend-request',
      from: { handle: friend.handle, displayName: 'Requester' },
    });
    line.socket.close();
    expect(relay.recording()).not.toMatch(/Requester|friend-request|websocket/);
  });

  test('is refused by a phone that does not trust its certificate', async () => {
    const phone = await openTestPhone(address);
    await expect(phone.client.api.GET('/health')).rejects.toThrow();
    await expect(fetch(`${address.url}/health`)).rejects.toMatchObject({
      cause: { code: 'DEPTH_ZERO_SELF_SIGNED_CERT' },
    });
  });

  test('takes TLS 1.2 and refuses TLS 1.1', async () => {
    const shakeHands = async (version) => {
      const allowed = { minVersion: version, maxVersion: version, ciphers: 'DEFAULT@SECLEVEL=0' };
      const socket = connect({
        host: '127.0.0.1',
        port: relay.port,
        servername: 'localhost',
        ca,
        ...allowed,
      });
      await once(socket, 'secureConnect').finally(() => socket.destroy());
    };
    await shakeHands('TLSv1.2');
    await expect(shakeHands('TLSv1.1')).rejects.toThrow('alert protocol version');
  });

  test('serves no call in clear', async () => {
    const { token } = await server.signUp();
    const headers = { authorization: `Bearer ${token}` };
    const outcome = await fetch(`http://127.0.0.1:${server.context.config.port}/me`, {
      headers,
    }).then(
      ({ status }) => status,
      () => 'no answer',
    );
    expect(outcome).toBe(caddy ? 403 : 'no answer');
  });
});
