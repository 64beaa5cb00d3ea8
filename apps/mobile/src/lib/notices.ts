import type { Notify, PushPermission } from '@pouch/core/push/push';
import { Linking } from 'react-native';
import { toastMessage } from './toast-message';

/** The local push shows messages inside the app, which needs no leave from the system. */
export const requestPermission = () => Promise.resolve<PushPermission>('granted');

export const show: Notify = toastMessage;

export const openSystemSettings: (() => void) | undefined = () => void Linking.openSettings();
