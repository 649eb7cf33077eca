import {destination} from 'pino';

import {startServer} from '../server';
import {parseSettings, settingsSchema} from '../settings';
import {runCommand} from './runCommand';

const LOGGER_OPTIONS = {
  // Writes in blocks, off the event loop. Pending lines are flushed when the process exits.
  stream: destination({sync: false, minLength: 8192, periodicFlush: 100}),
  // A query string can hold search text, or a secret that a client put there by mistake.
  redact: {paths: ['req.url'], censor: (url: unknown) => String(url).split('?')[0]},
};

/** The listeners stay attached, because npm forwards a signal that the process group also got. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

await runCommand(async () => {
  // Subscribed first, because a signal can follow the "listening" log line at once.
  const stopSignal = waitForStopSignal();
  const server = await startServer(parseSettings(settingsSchema), LOGGER_OPTIONS);
  await stopSignal;
  await server.stop();
});
