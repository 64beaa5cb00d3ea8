import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { type Problem, problemOf } from '@pouch/shared/errors';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { isMissingReference, isOutage } from '../database/failures';
import { MAX_BODY_BYTES } from './limits';
import { Refusal } from './refusal';
import { wantsPage } from './wants-page';

const RETRY_AFTER_SECONDS = 5;
const UNREADABLE = { code: 'bad_request', message: 'The request could not be read.' };

// The framework's own messages can quote the request, so these replace them.
const PROBLEMS: Partial<Record<number, Problem>> = {
  404: { code: 'not_found', message: 'There is nothing at this address.' },
  408: { code: 'timeout', message: 'The request took too long to arrive.' },
  409: { code: 'conflict', message: 'Something that this refers to was just removed.' },
  413: { code: 'too_large', message: `A body can have at most ${MAX_BODY_BYTES} bytes.` },
  414: { code: 'too_large', message: 'The address is too long.' },
  415: { code: 'bad_request', message: 'Send the body as application/json.' },
  429: { code: 'rate_limited', message: 'Too many requests. Try again in a minute.' },
  431: { code: 'too_large', message: 'The address and headers are too long.' },
  500: { code: 'internal', message: 'Something went wrong. Try again.' },
  503: { code: 'unavailable', message: 'The server is unavailable for a moment. Try again soon.' },
};

const CONNECTION_STATUSES: Partial<Record<string, number>> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};

export const validateWith = (schema: z.ZodType) => (input: unknown) => {
  const parsed = schema.safeParse(input);
  return parsed.success
    ? { value: parsed.data }
    : { error: new Refusal(400, problemOf(parsed.error)) };
};

function statusOf(error: FastifyError) {
  if (error.statusCode !== undefined && error.statusCode < 500) return error.statusCode;
  if (isMissingReference(error)) return 409;
  return isOutage(error) ? 503 : 500;
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (error instanceof Refusal) {
    // A person who comes in a browser, as from Google, has no app to read the JSON for them.
    const answer = wantsPage(request) ? error.problem.message : error.problem;
    return void reply.status(error.status).send(answer);
  }
  const status = statusOf(error);
  if (status === 500) request.log.error({ req: request, err: error }, 'request failed');
  if (status === 503) {
    request.log.warn({ req: request, err: error }, 'database unavailable');
    reply.header('retry-after', RETRY_AFTER_SECONDS);
  }
  reply.status(status).send(PROBLEMS[status] ?? UNREADABLE);
}

export function answerNotFound(_request: FastifyRequest, reply: FastifyReply) {
  reply.status(404).send(PROBLEMS[404]);
}

/** For what Node refuses before it becomes a request. */
export function answerConnectionError(error: ConnectionError, socket: Socket) {
  const status = CONNECTION_STATUSES[error.code] ?? 400;
  const body = JSON.stringify(PROBLEMS[status] ?? UNREADABLE);
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nconnection: close\r\ncontent-type: application/json\r\ncontent-length: ${body.length}`;
  if (socket.writable) socket.write(`${head}\r\n\r\n${body}`);
  socket.destroy();
}
