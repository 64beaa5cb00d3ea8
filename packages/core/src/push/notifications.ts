import type { PushToken } from '@pouch/shared/push/schemas';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Account, AccountService } from '../account';
import { createTurns } from '../storage/turns';
import type { Notify, Push } from './push';

const CHOICE_KEY = 'notifications';

const statusSchema = z.enum(['off', 'on', 'refused']).catch('off');

type Status = z.infer<typeof statusSchema>;

interface NotificationParts {
  push: Push;
  platform: PushToken['platform'];
  show: Notify;
}

/** The switch in Settings, which holds for one account on one phone. */
export function createNotifications({ push, platform, show }: NotificationParts) {
  const status = createStore<Status>(() => 'off');
  const takeTurn = createTurns();
  let current: Account | undefined;

  async function register({ api }: Account): Promise<Status> {
    if ((await push.requestPermission()) === 'denied') return 'refused';
    await api.PUT('/push-token', { body: { token: await push.getToken(), platform } });
    return 'on';
  }

  async function unregister({ api }: Account): Promise<Status> {
    await api.DELETE('/push-token');
    return 'off';
  }

  const change = (account: Account, work: (account: Account) => Promise<Status>) =>
    takeTurn(async () => {
      const result = await work(account);
      if (account !== current) return;
      account.device.cache.setItem(CHOICE_KEY, result);
      status.setState(result, true);
    });

  const service: AccountService = {
    open(account) {
      current = account;
      status.setState(statusSchema.parse(account.device.cache.getItem(CHOICE_KEY)), true);
      // The permission, the token or the session may have changed. Offline, the next launch asks.
      if (status.getState() !== 'off') change(account, register).catch(() => undefined);
      const stopListening = push.onMessage((message) => {
        if (status.getState() === 'on') show(message);
      });
      return {
        stop() {
          current = undefined;
          stopListening();
        },
      };
    },
  };

  return {
    status,
    service,
    turn: (account: Account, on: boolean) => change(account, on ? register : unregister),
  };
}
