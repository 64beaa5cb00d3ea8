import { problemOf } from '@pouch/shared/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { Refusal } from './refusal';

export const validateWith = (schema: z.ZodType) => (input: unknown) => {
  const parsed = schema.safeParse(input);
  return parsed.success
    ? { value: parsed.data }
    : { error: new Refusal(400, problemOf(parsed.error)) };
};

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (error instanceof Refusal) return reply.status(error.status).send(error.problem);
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return reply.status(error.statusCode).send({ code: 'bad_request', message: error.message });
  }
  request.log.error({ route: request.routeOptions.url, kind: error.name }, 'request failed');
  return reply.status(500).send({ code: 'internal', message: 'Something went wrong. Try again.' });
}
