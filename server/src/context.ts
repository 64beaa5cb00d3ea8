import type { EventEmitter } from 'node:events';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Config } from './config/config';
import type { Database } from './database/database';

/** Raised in this process after the commit, so that features need not import each other. */
export interface Events {
  /** Entries, last sync, goal or profile changed: whatever friends may see of this user. */
  'progress-changed': [userId: string];
  /** The user's own lists of friends, requests or blocks changed. */
  'friends-changed': [userId: string];
  /** One or more of the user's sessions ended. */
  'sessions-ended': [userId: string];
  /** Friendships still exist at this point; the purge removes them later. */
  'account-deleted': [userId: string];
}

export interface Context {
  config: Config;
  database: Database;
  db: Database['orm'];
  now: () => number;
  events: EventEmitter<Events>;
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Declares routes. Work that needs the database belongs in an `onReady` hook, undone `onClose`. */
export type Feature = (api: Api, context: Context) => void | Promise<void>;
