import {existsSync} from 'node:fs';
import path from 'node:path';
import {defineConfig} from '@playwright/test';
import {BACKEND_PORT, CONTROL_PORT, PREVIEW_PORT} from './test/ports';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    directories.flatMap(directory => CHROMIUM_NAMES.map(name => path.join(directory, name))).find(existsSync);
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
}

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: {timeout: 25_000},
  workers: 2,
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromiumPath()},
  },
  webServer: [
    {
      command: `node --import tsx test/backend/main.ts ${BACKEND_PORT} ${CONTROL_PORT}`,
      cwd: 'server',
      port: CONTROL_PORT,
      timeout: 180_000,
      gracefulShutdown: {signal: 'SIGTERM', timeout: 30_000},
    },
    {
      command: 'vite build --config dev/vite.config.mts --logLevel error && vite preview --config dev/vite.config.mts',
      env: {PREVIEW_PORT: String(PREVIEW_PORT), PORT: String(BACKEND_PORT)},
      port: PREVIEW_PORT,
      timeout: 180_000,
    },
  ],
});
