import type { Api } from '../context';

/** Runs a job when the server starts listening and again after each pause. Failures are logged. */
export function repeatWhileListening(api: Api, pauseMs: number, job: () => Promise<unknown>) {
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<void> | undefined;

  async function run() {
    await job().catch((err: unknown) => api.log.error({ err }, 'a background job failed'));
    timer = setTimeout(() => void (running = run()), pauseMs).unref();
  }

  api.addHook('onListen', (done) => {
    running = run();
    done();
  });
  api.addHook('onClose', async () => {
    clearTimeout(timer);
    await running;
    clearTimeout(timer);
  });
}
