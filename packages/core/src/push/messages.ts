import type { PushMessage } from './push';

export const friendRequestMessage = (displayName: string): PushMessage => ({
  title: 'Friend request',
  body: `${displayName} would like to be your friend.`,
});
