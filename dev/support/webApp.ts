import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createRequire} from 'node:module';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {setTimeout as sleep} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

import {findFreePort} from './ports';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const EXPO_OPTIONS = {
  cwd: fileURLToPath(new URL('..', import.meta.url)),
  env: {
    ...process.env,
    BROWSER: 'none',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    // Turns off network discovery.
    EXPO_UNSTABLE_HEADLESS: '1',
  },
};
const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 250;

interface WebDevServer {
  url: string;
  /** Resolves when the process has exited, for any reason. */
  exited: Promise<unknown>;
}

/** Writes the production build of the browser app to `outputDirectory`. */
export async function exportWebApp(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', path.resolve(outputDirectory)],
    EXPO_OPTIONS,
  );
}

/** Polls `url` until it answers, and returns the body. */
async function waitForPage(url: string, isRunning: () => boolean): Promise<string> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (isRunning() && Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response) {
      return response.text();
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The Expo dev server did not start on ${url}`);
}

/** Requests the page's script, so that the first visit finds the bundle already built. */
async function buildBundle(url: string, page: string): Promise<void> {
  const scriptPath = /<script src="([^"]+)"/.exec(page)?.[1];
  if (scriptPath) {
    await (await fetch(new URL(scriptPath, url))).arrayBuffer();
  }
}

/** Starts Expo's web dev server, which ends with this process. Resolves once the app is built. */
export async function startWebDevServer(): Promise<WebDevServer> {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn(
    process.execPath,
    [EXPO_CLI, 'start', '--web', '--localhost', '--port', String(port)],
    {...EXPO_OPTIONS, stdio: ['ignore', 'pipe', 'inherit']},
  );
  // Expo advertises `url`, which has no API behind it, so those lines are not printed.
  createInterface(child.stdout).on('line', line => {
    if (!line.includes(url)) {
      console.log(line);
    }
  });
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill());

  await buildBundle(
    url,
    await waitForPage(url, () => (child.exitCode ?? child.signalCode) === null),
  );
  return {url, exited};
}
