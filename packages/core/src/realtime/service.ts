import { CLOSE_CODES, type RealtimeMessage } from '@pouch/shared/realtime/protocol';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Account, AccountService } from '../account';
import { circleQuery, leaderboardsQuery, reread } from '../friends/queries';
import { friendRequestMessage } from '../push/messages';
import type { Notify } from '../push/push';
import { createConnection } from './connection';

interface RealtimeParts {
  WebSocket: new (url: string) => WebSocket;
  notify: Notify;
}

function follow(account: Account, { WebSocket, notify }: RealtimeParts) {
  function onMessage(message: RealtimeMessage) {
    if (message.type === 'friend-request') {
      return notify(friendRequestMessage(message.from.displayName));
    }
    // `ready` stands for both, since anything may have happened while there was no socket.
    if (message.type !== 'leaderboard-changed') void reread(account, circleQuery(account));
    if (message.type !== 'friends-changed') void reread(account, leaderboardsQuery(account));
  }

  function onClose(code: number) {
    // The account acts on what an ordinary call tells it, such as that it has been deleted.
    const isRefusal = code === CLOSE_CODES.signedOut || code === CLOSE_CODES.premiumRequired;
    if (isRefusal) void account.refresh();
  }

  const isWanted = () =>
    account.me.getState().entitlement.premium &&
    onlineManager.isOnline() &&
    focusManager.isFocused();

  const { restart, stop } = createConnection(account, { WebSocket, isWanted, onMessage, onClose });
  const subscriptions = [
    focusManager.subscribe((isFocused) => isFocused && restart()),
    onlineManager.subscribe(restart),
    account.me.subscribe((me, before) => {
      if (me.entitlement.premium !== before.entitlement.premium) restart();
    }),
  ];
  restart();

  return {
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      stop();
    },
  };
}

/** Keeps friends and leaderboards live while a premium account is open. */
export const realtimeService = (parts: RealtimeParts): AccountService => ({
  open: (account) => follow(account, parts),
});
