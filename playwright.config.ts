import { defineConfig } from '@playwright/test';

import { launchOptions, phoneOptions } from './e2e/support/phone';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // These only catch hangs, so they leave room for a slow or busy machine.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...phoneOptions,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
