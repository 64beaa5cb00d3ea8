import { once } from 'node:events';
import { vi } from 'vitest';
import { startTestServer } from '../testing/test-server';
import { PUBLISH_EVERY_MS } from './routes';
import { connectAs } from './test-socket';

/** A test server whose beat is driven by hand, so that a test can know that nothing more will come. */
export async function startBeatServer(time: string) {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const server = await startTestServer();
  server.setTime(time);
  const witness = await server.signUp({ premium: true, lastSyncedAt: new Date('2199-01-01') });
  const { socket } = await connectAs(server.url, witness.token);

  async function beat() {
    await witness.addEntries([{ loggedAt: server.now() }]);
    const heard = once(socket, 'message');
    vi.advanceTimersByTime(PUBLISH_EVERY_MS);
    await heard;
  }

  return {
    ...server,
    /** Notices are handled in order, so once the witness hears of a second beat, the first is done. */
    async settle() {
      await beat();
      await beat();
    },
    async close() {
      await server.close();
      vi.useRealTimers();
    },
  };
}
