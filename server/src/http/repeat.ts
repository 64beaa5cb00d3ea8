import type { Api } from '../context';

/** Runs a job once the server listens, and again after each pause. Failures are logged. */
export function repeatWhileListening(
  api: Api,
  pauseMs: number,
  job: () => Promise<unknown>,
  { firstPauseMs = 0 } = {},
) {
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<void> | undefined;

  async function run() {
    await job().catch((err: unknown) => api.log.error({ err }, 'a background job failed'));
    runAfter(pauseMs);
  }

  function runAfter(delayMs: number) {
    timer = setTimeout(() => void (running = run()), delayMs).unref();
  }

  api.addHook('onListen', (done) => {
    runAfter(firstPauseMs);
    done();
  });
  api.addHook('onClose', async () => {
    clearTimeout(timer);
    await running;
    clearTimeout(timer);
  });
}
