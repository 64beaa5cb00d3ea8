// Generates the iOS and Android projects and bundles, and reads them. Nothing is compiled or run.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, test } from 'node:test';

// Prebuild rewrites ios/ and android/, which a developer may have set up for signing.
const scratch = mkdtempSync(join(tmpdir(), 'pouch-native-'));
const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const expo = (cwd, ...words) => execFileSync(process.execPath, [cli, ...words], { cwd, env });
const read = (path) => readFileSync(join(scratch, path), 'utf8').replace(/>\s+</g, '><');
const captured = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const androidManifest = () => read('android/app/src/main/AndroidManifest.xml');

before(() => {
  for (const input of ['app.config.ts', 'assets', 'package.json', 'plugins']) {
    cpSync(input, join(scratch, input), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'), 'junction');
  expo(scratch, 'prebuild', '--no-install');
});
after(() => rmSync(scratch, { recursive: true }));

test('an Android release forbids cleartext and backs nothing up', () => {
  assert.match(androidManifest(), /android:usesCleartextTraffic="false"/);
  assert.match(androidManifest(), /android:allowBackup="false"/);
});

test('Android asks only for the network and haptics, counting what linked libraries add', () => {
  const libraries = Object.keys(JSON.parse(read('package.json')).dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path));
  const manifests = androidManifest() + libraries.map(read).join('');
  const asked = captured(manifests, /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g);
  const blocked = captured(androidManifest(), /\.(\w+)" tools:node="remove"/g);
  assert.deepEqual(
    new Set(asked.filter((name) => !blocked.includes(name))),
    new Set(['ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE']),
  );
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

test('the app bundles for iOS and Android', () => {
  const output = join(scratch, 'bundles');
  // Hermes' compiler is not built for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  expo('.', 'export', '-p', 'ios', '-p', 'android', '--output-dir', output, ...bytecode);
  assert.deepEqual(readdirSync(join(output, '_expo/static/js')), ['android', 'ios']);
});
