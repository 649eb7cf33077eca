import {existsSync} from 'node:fs';
import path from 'node:path';
import {loadEnvFile} from '@keelmark/server';
import {defineConfig} from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => CHROMIUM_NAMES.map(name => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

loadEnvFile();
// Workers inherit the variable, so each run has one output directory of its own.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  workers: 2,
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
    launchOptions: {executablePath: findChromium(), args: ['--disable-background-networking']},
  },
});
