import {
  parseFrame,
  REALTIME_PATH,
  type RealtimeMessage,
  realtimeMessageSchema,
} from '@pouch/shared/realtime/protocol';
import type { Account } from '../account';
import { REQUEST_TIMEOUT_MS, requireSecureAddress } from '../api/api';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

interface ConnectionParts {
  WebSocket: new (url: string) => WebSocket;
  /** Asked before each attempt. */
  isWanted: () => boolean;
  onMessage: (message: RealtimeMessage) => void;
  onClose: (code: number) => void;
}

/** One socket to the server, opened again with backoff whenever it closes. */
export function createConnection({ device, token }: Account, parts: ConnectionParts) {
  let current: WebSocket | undefined;
  let cancelTimer = () => {};
  let failures = 0;

  function drop() {
    const socket = current;
    current = undefined;
    cancelTimer();
    socket?.close();
  }

  function retryLater() {
    drop();
    const longest = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
    // The spread keeps the phones of a stopped server from all coming back at once.
    const [spread = 0] = device.randomBytes(1);
    cancelTimer = device.after(longest * (1 - spread / 512), connect);
  }

  function connect() {
    if (!parts.isWanted()) return;
    try {
      requireSecureAddress(device.serverUrl);
    } catch {
      // Every other call fails for the same reason, and says so.
      return;
    }
    const socket = new parts.WebSocket(device.serverUrl.replace(/^http/i, 'ws') + REALTIME_PATH);
    current = socket;
    cancelTimer = device.after(REQUEST_TIMEOUT_MS, retryLater);
    // On Android, closing a socket that is still connecting does nothing, and it opens anyway.
    socket.onopen = () =>
      socket === current ? socket.send(JSON.stringify({ token })) : socket.close();
    // A close follows every error.
    socket.onerror = () => undefined;
    socket.onmessage = ({ data }) => {
      const message = parseFrame(realtimeMessageSchema, String(data));
      if (socket !== current || !message) return;
      if (message.type === 'ready') {
        cancelTimer();
        failures = 0;
      }
      parts.onMessage(message);
    };
    socket.onclose = ({ code }) => {
      if (socket !== current) return;
      retryLater();
      parts.onClose(code);
    };
  }

  return {
    /** Starts afresh: after a pause or a change of network, a socket can be dead and look open. */
    restart(this: void) {
      drop();
      failures = 0;
      connect();
    },
    stop: drop,
  };
}
