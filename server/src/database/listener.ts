import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import type { Database } from './database';

const RECONNECT_MS = 500;

/** LISTENs on a connection of its own, and reconnects until the returned function is called. */
export async function keepListening(
  settings: pg.ClientConfig,
  ...[channel, onPayload, onResume]: Parameters<Database['listen']>
) {
  let stopped = false;
  let client: pg.Client;

  async function connect() {
    const next = (client = new pg.Client(settings));
    // Every error is followed by `end`, which is where a new connection starts.
    next.on('error', () => undefined);
    next.on('notification', ({ payload }) => onPayload(payload ?? ''));
    try {
      await next.connect();
      await next.query(`listen ${next.escapeIdentifier(channel)}`);
    } catch (error) {
      await next.end();
      throw error;
    }
    next.once('end', () => void reconnect());
  }

  async function reconnect() {
    await delay(RECONNECT_MS, undefined, { ref: false });
    if (!stopped) void connect().then(onResume, reconnect);
  }

  await connect();
  return () => {
    stopped = true;
    return client.end();
  };
}
