import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/findChromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/browser/buildTestWeb.ts',
  tsconfig: 'tsconfig.json',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    // Precaching slows every new context. A test of offline reloads passes `serviceWorkers: 'allow'`.
    serviceWorkers: 'block',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
});
