// Generates the iOS and Android projects and bundles, and reads them. Nothing is compiled or run.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { before, test } from 'node:test';

const expo = (...words) =>
  execFileSync(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), ...words],
    {
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
const read = (path) => readFileSync(path, 'utf8').replace(/>\s+</g, '><');
const captured = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const androidManifest = () => read('android/app/src/main/AndroidManifest.xml');

before(() => expo('prebuild', '--clean', '--no-install'));

test('an Android release forbids cleartext and backs nothing up', () => {
  assert.match(androidManifest(), /android:usesCleartextTraffic="false"/);
  assert.match(androidManifest(), /android:allowBackup="false"/);
});

test('Android asks only for the network and haptics', () => {
  const asked = captured(androidManifest(), /<uses-permission android:name="[\w.]+\.(\w+)"\/>/g);
  assert.deepEqual(asked, ['INTERNET', 'VIBRATE']);
});

test('an iOS release forbids cleartext, also on the local network', () => {
  const project = read('ios/PouchTracker.xcodeproj/project.pbxproj');
  const plists = project.matchAll(/INFOPLIST_FILE = "?PouchTracker\/([\w.-]+)[^]*?\tname = (\w+)/g);
  assert.deepEqual(Object.fromEntries([...plists].map(([, file, build]) => [build, file])), {
    Debug: 'Info-Debug.plist',
    Release: 'Info.plist',
  });
  assert.deepEqual(
    captured(read('ios/PouchTracker/Info.plist'), /<key>NSAllows\w+<\/key><(\w+)/g),
    ['false', 'false'],
  );
});

test('iOS asks for no permission, and only for the capabilities in use', () => {
  const info = read('ios/PouchTracker/Info.plist');
  assert.doesNotMatch(info, /UsageDescription|LiveActivities/);
  assert.match(info, /UIBackgroundModes<\/key><array><string>processing<\/string><\/array>/);
  assert.deepEqual(captured(read('ios/PouchTracker/PouchTracker.entitlements'), /<key>(.*?)</g), [
    'com.apple.security.application-groups',
  ]);
});

test('both projects hold the widget', () => {
  assert.match(read('ios/ExpoWidgetsTarget/index.swift'), /QuickLog\(\)/);
  assert.match(androidManifest(), /<receiver android:name="\.widget\.QuickLog"/);
  assert.match(
    read('android/app/src/main/java/app/pouchtracker/widget/QuickLog.java'),
    /setWindow/,
  );
});

test('the app bundles for iOS and Android', (context) => {
  const output = mkdtempSync(join(tmpdir(), 'pouch-export-'));
  context.after(() => rmSync(output, { recursive: true }));
  // Hermes' compiler is not built for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  expo('export', '-p', 'ios', '-p', 'android', '--output-dir', output, ...bytecode);
  assert.deepEqual(readdirSync(join(output, '_expo/static/js')), ['android', 'ios']);
});
