import { once } from 'node:events';
import {
  REALTIME_PATH,
  realtimeMessageSchema,
  type RealtimeMessage,
} from '@pouch/shared/realtime/protocol';
import { WebSocket, type ClientOptions } from 'ws';

/** A real socket to a test server, which keeps what it is sent. */
export async function openTestSocket(serverUrl: string, options?: ClientOptions) {
  const socket = new WebSocket(new URL(REALTIME_PATH, serverUrl), options);
  const messages: RealtimeMessage[] = [];
  socket.on('message', (data: Buffer) => {
    messages.push(realtimeMessageSchema.parse(JSON.parse(data.toString())));
  });
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    /** Gives the close code. */
    closed,
    /** Gives all that the server has sent since the last call. The ping flushes what is on its way. */
    async take() {
      socket.ping();
      await once(socket, 'pong');
      return messages.splice(0);
    },
  };
}

/** A socket that the server has accepted, with the `ready` already taken. */
export async function connectAs(serverUrl: string, token: string, options?: ClientOptions) {
  const line = await openTestSocket(serverUrl, options);
  line.socket.send(JSON.stringify({ token }));
  const refusal = line.closed.then((code) => Promise.reject(new Error(`Closed with ${code}.`)));
  await Promise.race([once(line.socket, 'message'), refusal]);
  await line.take();
  return line;
}
