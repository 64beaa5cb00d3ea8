import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { readEntitlement } from './queries';

/** A route's `preHandler`. */
export const requirePremium = (context: Context) => async (request: FastifyRequest) => {
  const { premium } = await readEntitlement(context, request.caller.id);
  if (!premium) {
    throw new Refusal(402, { code: 'premium_required', message: 'This needs Premium.' });
  }
};
