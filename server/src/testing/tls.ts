import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { request as httpsRequest } from 'node:https';
import { type AddressInfo, connect, createServer } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { freePort } from './free-port';

/** A self-signed certificate for localhost. */
export function createCertificate(folder: string) {
  const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const words = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -subj /CN=localhost -addext subjectAltName=DNS:localhost`;
  execFileSync('openssl', [...words.split(' '), '-out', cert, '-keyout', key], { stdio: 'ignore' });
  return { cert, key, ca: readFileSync(cert) };
}

/** A phone's fetch whose one trusted authority is this. */
export const fetchTrusting = (ca: Buffer) => async (request: Request) => {
  const { url, method, headers } = request;
  const body = await request.text();
  return new Promise<Response>((resolve, reject) => {
    const options = { method, headers: Object.fromEntries(headers), ca, family: 4, agent: false };
    httpsRequest(url, options, (answer) => {
      const init = { status: answer.statusCode };
      text(answer).then((content) => resolve(new Response(content || null, init)), reject);
    })
      .on('error', reject)
      .end(body);
  });
};

/** Passes bytes on to a loopback port, and keeps all that it saw in both directions. */
export async function startRecordingRelay(port: number) {
  const seen: Buffer[] = [];
  const relay = createServer((near) => {
    const far = connect(port, '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      from.on('data', (bytes) => seen.push(bytes)).on('error', () => to.destroy());
      from.pipe(to);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (relay.address() as AddressInfo).port,
    recording: () => Buffer.concat(seen).toString('latin1'),
    close: () => void relay.close(),
  };
}

/** Caddy on deploy/Caddyfile, on loopback only, and with this certificate instead of an issued one. */
export async function startCaddy(
  folder: string,
  tls: { cert: string; key: string },
  upstream: string,
) {
  const port = await freePort();
  const file = join(folder, 'Caddyfile');
  const shipped = readFileSync(new URL('../../../deploy/Caddyfile', import.meta.url), 'utf8');
  const local = shipped
    .replace('admin off', '$&\n\tauto_https off')
    .replace('{$DOMAIN} {', `$&\n\tbind 127.0.0.1\n\ttls ${tls.cert} ${tls.key}`);
  writeFileSync(file, local);
  const settings = { DOMAIN: `https://localhost:${port}`, SERVER_ADDRESS: upstream };
  const env = { PATH: process.env.PATH, HOME: folder, ...settings };
  const caddy = spawn('caddy', ['run', '--config', file], {
    env,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let log = '';
  await new Promise((resolve, reject) => {
    caddy.on('error', reject).on('exit', () => reject(new Error(log)));
    caddy.stderr.on(
      'data',
      (line) => (log += String(line)).includes('serving initial') && resolve(log),
    );
  });
  return { port, close: () => void caddy.kill() };
}
