import './test/support/stack';
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { appUrl, chromiumOptions, PHONE } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.local/playwright',
  workers: Math.min(availableParallelism(), 4),
  projects: [
    { name: 'checks', grep: /acceptance \d/, retries: 0 },
    // The emulator now and then loses a change on its way to a listener.
    { name: 'journeys', grepInvert: /acceptance \d/, retries: 1 },
  ],
  timeout: 150_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: appUrl,
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
