import type { AccountService } from '@pouch/core/account';
import type { Client } from '@pouch/core/client';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'sync-entries';
/** A lower bound: the system picks the moment, and only with a network. */
const INTERVAL_MINUTES = 30;

/** Must run while the bundle loads, since the system can start the task with no screen open. */
export function defineBackgroundSync(client: Client) {
  defineTask(TASK, async () => {
    const account = await client.start();
    await account?.refresh();
    const hasFailed =
      client.session.getState().status === 'unavailable' || account?.sync.status.getState().trouble;
    return hasFailed ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
  });
}

export const backgroundSync: AccountService = {
  open() {
    // Without the task, entries still go up whenever the app is opened.
    registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(() => undefined);
    return {};
  },
  clear: () => unregisterTaskAsync(TASK),
};
