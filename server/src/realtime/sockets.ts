import type { WebSocket } from '@fastify/websocket';
import { CLOSE_CODES, greetingSchema, parseFrame } from '@pouch/shared/realtime/protocol';
import type { Context } from '../context';
import { hashToken } from '../sessions/sessions';
import type { Audience, Viewer } from './audience';
import { readHolders } from './holders';

export const SOCKET_LIMITS = {
  messageBytes: 512,
  greetingMs: 5000,
  perAccount: 10,
  perServer: 10_000,
};

interface Line extends Viewer {
  tokenHash: string;
}

/** The open sockets of one server: who may have one, and for how long. */
export function createSockets(context: Context, audience: Audience) {
  /** A socket has no line until its greeting has been accepted. */
  const open = new Map<WebSocket, Line | undefined>();
  const awaitingPong = new WeakSet<WebSocket>();

  function forget(socket: WebSocket) {
    const line = open.get(socket);
    if (line) audience.remove(line);
    open.delete(socket);
  }

  function close(socket: WebSocket, reason: keyof typeof CLOSE_CODES) {
    forget(socket);
    socket.close(CLOSE_CODES[reason], reason);
  }

  const linesWhere = (wanted: (line: Line) => boolean) =>
    [...open].flatMap(([socket, line]) => (line && wanted(line) ? { socket, line } : []));

  async function admit(socket: WebSocket, text: string) {
    const greeting = parseFrame(greetingSchema, text);
    if (!greeting) return close(socket, 'badMessage');
    const tokenHash = hashToken(greeting.token);
    const holder = (await readHolders(context, [tokenHash])).get(tokenHash);
    if (!open.has(socket)) return;
    if (!holder?.premium) return close(socket, holder ? 'premiumRequired' : 'signedOut');
    const { userId } = holder;
    if (linesWhere((line) => line.userId === userId).length >= SOCKET_LIMITS.perAccount) {
      return close(socket, 'tooManySockets');
    }
    const line: Line = {
      userId,
      tokenHash,
      send: (message) => socket.send(JSON.stringify(message)),
    };
    open.set(socket, line);
    audience.add(line);
  }

  return {
    accept(socket: WebSocket, onAdmitted: () => void) {
      if (open.size >= SOCKET_LIMITS.perServer) return close(socket, 'unavailable');
      open.set(socket, undefined);
      const deadline = setTimeout(() => close(socket, 'noGreeting'), SOCKET_LIMITS.greetingMs);
      socket.on('pong', () => awaitingPong.delete(socket));
      socket.once('message', (data: Buffer) => {
        clearTimeout(deadline);
        socket.once('message', () => close(socket, 'badMessage'));
        admit(socket, data.toString()).then(onAdmitted, () => close(socket, 'unavailable'));
      });
      socket.once('close', () => {
        clearTimeout(deadline);
        forget(socket);
      });
    },

    /** Closes the sockets whose session or subscription has ended: these users', or everyone's. */
    async recheck(userIds?: string[]) {
      const lines = linesWhere(({ userId }) => userIds?.includes(userId) ?? true);
      if (lines.length === 0) return;
      const tokenHashes = lines.map(({ line }) => line.tokenHash);
      const holders = await readHolders(context, tokenHashes);
      for (const { socket, line } of lines) {
        const holder = holders.get(line.tokenHash);
        if (!holder?.premium) close(socket, holder ? 'premiumRequired' : 'signedOut');
      }
    },

    /** Drops the sockets that did not answer the previous ping. */
    ping() {
      for (const socket of open.keys()) {
        if (awaitingPong.has(socket)) socket.terminate();
        else socket.ping();
        awaitingPong.add(socket);
      }
    },
  };
}
