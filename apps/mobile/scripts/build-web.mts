// Exports the browser build to dist/, unless dist/ was already built from the same inputs.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const inputs = [
  'app',
  'assets',
  'public',
  'src',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package.json',
  'tailwind.config.js',
  '../../packages',
  '../../pnpm-lock.yaml',
];
const ignored = /^node_modules$|\.test\.tsx?$|\.tsbuildinfo$/;
const stampFile = 'dist/.inputs';

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !ignored.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

function hashInputs(): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  const inlinedSettings = Object.entries(process.env).filter(([name]) =>
    name.startsWith('EXPO_PUBLIC_'),
  );
  return hash.update(JSON.stringify(inlinedSettings.sort())).digest('hex');
}

function run(script: string, ...args: string[]) {
  execFileSync(process.execPath, [createRequire(import.meta.url).resolve(script), ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

const stamp = hashInputs();
if (!existsSync(stampFile) || readFileSync(stampFile, 'utf8') !== stamp) {
  console.log('Building the app for the browser. The first build takes a minute or two.');
  run('expo/bin/cli', 'export', '--platform', 'web');
  run('@shopify/react-native-skia/scripts/setup-canvaskit.js', 'dist');
  writeFileSync(stampFile, stamp);
}
