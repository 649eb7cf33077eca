import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createRequire} from 'node:module';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import {fileURLToPath, pathToFileURL} from 'node:url';

import {backend} from './testBackend';

const TSX_LOADER = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** Starts a command with the test backend's settings, in a directory that has no `.env`. */
function spawnCommand(name, args, environment, spawnOptions = {}) {
  const script = fileURLToPath(new URL(`../../src/commands/${name}.ts`, import.meta.url));
  return spawn(process.execPath, ['--import', TSX_LOADER, script, ...args], {
    cwd: backend.settings.FILES_DIR,
    env: {...process.env, ...backend.settings, ...environment},
    ...spawnOptions,
  });
}

export async function runProcess(name, args, environment = {}) {
  const child = spawnCommand(name, args, environment);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return {stdout, stderr, exitCode};
}

/** Starts the production server. `stop` sends SIGTERM and resolves to the exit code. */
export function startServerProcess(environment = {}, spawnOptions = {}) {
  const child = spawnCommand('serve', [], environment, spawnOptions);
  const exit = once(child, 'close');
  const logLines = [];
  const stderr = text(child.stderr);
  async function stop() {
    child.kill('SIGTERM');
    return (await exit)[0];
  }
  // The listener stays attached, so that the server's log never fills the pipe.
  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      const url = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (url) {
        resolve({url, stop, child, exit, logLines, stderr});
      }
    });
    stderr.then(message => reject(new Error(`The server exited before listening: ${message}`)));
  });
}
