import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

export const WEB_ROOT = fileURLToPath(new URL('../../dist', import.meta.url));

const FIND_CHROMIUM =
  'command -v chromium || command -v chromium-browser || command -v google-chrome';

export const launchOptions: LaunchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ?? execFileSync('sh', ['-c', FIND_CHROMIUM]).toString().trim(),
  // Skia draws through WebGL, which a machine without a GPU has only in software.
  args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
};

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
  reducedMotion: 'reduce',
};
