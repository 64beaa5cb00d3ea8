import websocket from '@fastify/websocket';
import { REALTIME_PATH } from '@pouch/shared/realtime/protocol';
import type { Feature } from '../context';
import { createAudience } from './audience';
import { gatherNotices, hearNotices, type Notice } from './notices';
import { createSockets, SOCKET_LIMITS } from './sockets';

/** A steady beat, not a delay from the first event, so that no event shifts the timing of another. */
export const PUBLISH_EVERY_MS = 1000;
export const PING_EVERY_MS = 30_000;

// By default, one unreachable phone would hold up a shutdown for 30 s.
const WS_OPTIONS = { maxPayload: SOCKET_LIMITS.messageBytes, closeTimeout: 2000 };

export const realtimeRoutes: Feature = async (api, context) => {
  const publish = gatherNotices(context);
  const audience = createAudience(context);
  const sockets = createSockets(context, audience);
  const running = new Set<Promise<void>>();
  let timers: NodeJS.Timeout[] = [];

  /** Each of these is tried again on a later beat, so a failure is only noted. */
  function start(task: Promise<void>) {
    if (running.has(task)) return;
    running.add(task);
    task
      .catch((err: unknown) => api.log.warn({ err }, 'realtime work failed'))
      .finally(() => running.delete(task));
  }

  // The plugin closes refused upgrades only on routes of its own scope.
  api.server.on('upgrade', ({ url }, socket) => {
    if (url !== REALTIME_PATH) socket.destroy();
  });
  await api.register(websocket, {
    options: WS_OPTIONS,
    // ws has already sent the close code for a bad frame, and a lost phone is nothing to log.
    errorHandler: () => undefined,
  });

  api.get(REALTIME_PATH, { websocket: true, config: { public: true } }, (socket) =>
    sockets.accept(socket, () => start(audience.catchUp())),
  );

  function onNotice(notice: Notice) {
    if (notice.event === 'sessions-ended' || notice.event === 'account-deleted') {
      start(sockets.recheck(notice.userIds));
    }
    audience.hear(notice);
    start(audience.catchUp());
  }

  function onGap() {
    start(sockets.recheck());
    audience.markAllStale();
  }

  api.addHook('onReady', async () => {
    await hearNotices(context, onNotice, onGap);
    timers = [
      setInterval(() => {
        start(publish());
        start(audience.catchUp());
      }, PUBLISH_EVERY_MS),
      setInterval(() => {
        sockets.ping();
        start(sockets.recheck());
      }, PING_EVERY_MS),
    ];
  });

  api.addHook('onClose', async () => {
    timers.forEach(clearInterval);
    start(publish());
    await Promise.allSettled(running);
  });
};
