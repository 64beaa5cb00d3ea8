import { createLocalPush } from '@pouch/core/push/local-push';
import { createNotifications } from '@pouch/core/push/notifications';
import { Platform } from 'react-native';
import { device } from './device';
import { requestPermission, show } from './notices';

/** The one line to change for a real push service. */
export const push = createLocalPush(device, requestPermission);

export const notifications = createNotifications({
  push,
  platform: Platform.select({ ios: 'ios', android: 'android', default: 'web' }),
  show,
});
