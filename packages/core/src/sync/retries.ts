import type { Device } from '../device';

const RETRY_DELAYS_MS = [5000, 30_000, 120_000];

/**
 * Runs one attempt at a time, and retries a failed one on the schedule. A call during an attempt
 * brings one more, and every call starts the schedule afresh.
 */
export function withRetries(after: Device['after'], attempt: () => Promise<boolean>) {
  let running: Promise<void> | undefined;
  let isWanted = false;
  let isStopped = false;
  let retries = 0;
  let cancelRetry = () => {};

  async function drain() {
    let succeeded = true;
    while (isWanted && !isStopped) {
      isWanted = false;
      succeeded = await attempt();
    }
    running = undefined;
    const delay = succeeded || isStopped ? undefined : RETRY_DELAYS_MS[retries++];
    if (delay !== undefined) cancelRetry = after(delay, () => void start());
  }

  function start() {
    if (isStopped) return Promise.resolve();
    cancelRetry();
    isWanted = true;
    return (running ??= drain());
  }

  return {
    run: () => {
      retries = 0;
      return start();
    },
    stop: () => {
      isStopped = true;
      cancelRetry();
    },
  };
}
