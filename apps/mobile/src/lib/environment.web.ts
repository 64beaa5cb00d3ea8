import { onlineManager } from '@tanstack/react-query';

export const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin;

/** React Query follows a browser's events by itself, but assumes that it starts online. */
export function watchEnvironment() {
  onlineManager.setOnline(navigator.onLine);
}
