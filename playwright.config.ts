import './test/support/stack';
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { appUrl, chromiumOptions, PHONE } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.local/playwright',
  workers: Math.min(availableParallelism(), 4),
  retries: 0,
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
