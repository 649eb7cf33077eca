import {availableParallelism} from 'node:os';
import {loadEnvFile} from '@keelmark/server';
import {defineConfig} from '@playwright/test';

import {getChromiumLaunchOptions} from '../dev/support/chromium';

loadEnvFile();
// Workers inherit the variable, so each run has one output directory of its own.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  // More than three workers' servers could exhaust PostgreSQL's default 100 connections.
  workers: availableParallelism() > 2 ? 3 : 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: getChromiumLaunchOptions(),
  },
});
