import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { BackgroundTaskResult } from 'expo-background-task';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { defineBackgroundSync } from './background-sync';
import { watchEnvironment } from './environment';
import { exportFiles, shareCsv } from './export-files';
import { secrets } from './secrets';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1, Failed: 2 } }));

test('the token can be read on a locked phone, and never moves to another', async () => {
  await secrets.set('session-token', 'secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'secret', {
    keychainAccessible: 'after first unlock, this device only',
  });
});

test('the network and the foreground are followed without calling any other host', () => {
  watchEnvironment();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });
  AppState.addEventListener.mock.lastCall[1]('background');
  expect([onlineManager.isOnline(), focusManager.isFocused()]).toEqual([false, false]);
});

test.each([
  [null, 'Success'],
  ['offline', 'Failed'],
])('the background task syncs, and reports trouble %s as %s', async (trouble, result) => {
  const account = { refresh: jest.fn(), sync: { status: { getState: () => ({ trouble }) } } };
  defineBackgroundSync({ start: async () => account, session: { getState: () => ({}) } });
  expect(await defineTask.mock.lastCall[1]()).toBe(BackgroundTaskResult[result]);
  expect(account.refresh).toHaveBeenCalledTimes(1);
});

test('an export goes to the share sheet as a file, which signing out removes', async () => {
  const { File } = require('expo-file-system');
  await shareCsv('pouches.csv', 'date,time');
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([await new File(uri).text(), mimeType]).toEqual(['date,time', 'text/csv']);
  exportFiles.clear();
  expect(new File(uri).exists).toBe(false);
});
