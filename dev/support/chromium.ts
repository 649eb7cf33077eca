import {existsSync} from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's launch options for the Chromium that `CHROMIUM_PATH` names, or the one on PATH. */
export function getChromiumLaunchOptions() {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => CHROMIUM_NAMES.map(name => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  }
  return {executablePath, args: ['--disable-background-networking']};
}
