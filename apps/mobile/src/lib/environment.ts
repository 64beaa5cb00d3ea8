import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

export const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8080';

/** Tells React Query's managers, which the whole app reads, about the network and the foreground. */
export function watchEnvironment() {
  // Left on, NetInfo would call a Google address every minute to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  focusManager.setFocused(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => focusManager.setFocused(state !== 'background'));
}
