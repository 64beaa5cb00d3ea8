import rateLimit from '@fastify/rate-limit';
import { isLoopback } from '@pouch/shared/hosts';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Config } from '../config/config';
import { MAX_REQUESTS_A_MINUTE } from './limits';
import { Refusal } from './refusal';
import { securityHeaders } from './security-headers';

const FORWARDING_HEADERS = [
  'forwarded',
  'via',
  'x-forwarded-for',
  'x-forwarded-host',
  'x-forwarded-proto',
  'x-real-ip',
];

/** A local server prints codes and gives premium away, so no proxy or rebound name may reach it. */
function refuseRemote({ headers, hostname }: FastifyRequest) {
  if (isLoopback(hostname) && !FORWARDING_HEADERS.some((name) => name in headers)) return;
  return new Refusal(403, {
    code: 'local_only',
    message: 'This server is local: it answers only at localhost, and not through a proxy.',
  });
}

/** A load balancer or container probes /health in clear, and its answer holds nothing. */
function refuseClear({ protocol, url }: FastifyRequest) {
  if (protocol === 'https' || url === '/health') return;
  return new Refusal(403, {
    code: 'https_required',
    message: 'This server answers only over HTTPS.',
  });
}

/** What every request passes before its route. */
export async function guardTransport(app: FastifyInstance, config: Config) {
  const headers = securityHeaders(config);
  const refusalOf = config.isLocal ? refuseRemote : refuseClear;
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers);
    done(refusalOf(request));
  });
  if (config.isLocal) return;
  await app.register(rateLimit, { global: false, max: MAX_REQUESTS_A_MINUTE, timeWindow: 60_000 });
  // On the root, so that it comes before the session lookup and covers unknown paths.
  app.addHook('onRequest', app.rateLimit());
}
