import { defineConfig } from '@playwright/test';
import which from 'which';

import { TIME_ZONE } from './support/environment';

function findChromium(): string {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const path =
    process.env.CHROMIUM_PATH ??
    names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

export default defineConfig({
  globalSetup: './support/startServer.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'flows', testDir: 'flows', use: { screenshot: 'only-on-failure' } },
    { name: 'screenshots', testDir: 'screens', timeout: 300_000, use: { deviceScaleFactor: 1.5 } },
    { name: 'widget-images', testDir: 'widgetImages', use: { deviceScaleFactor: 3 } },
  ],
});
