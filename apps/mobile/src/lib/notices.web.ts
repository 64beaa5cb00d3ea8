import type { Notify, PushPermission } from '@pouch/core/push/push';
import { toastMessage } from './toast-message';

export const requestPermission = async (): Promise<PushPermission> =>
  (await Notification.requestPermission()) === 'granted' ? 'granted' : 'denied';

export const show: Notify = (message) =>
  document.hidden ? new Notification(message.title, { body: message.body }) : toastMessage(message);

/** A page cannot open its browser's settings. */
export const openSystemSettings = undefined;
