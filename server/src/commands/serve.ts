import {startServer} from '../server';
import {parseSettings, settingsSchema} from '../settings';
import {runCommand} from './runCommand';

// A query string can hold search text, or a secret that a client put there by mistake.
const LOGGER_OPTIONS = {
  redact: {paths: ['req.url'], censor: (url: unknown) => String(url).split('?')[0]},
};

/** The listeners stay attached, because npm forwards a signal that the process group also got. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

await runCommand(async () => {
  const server = await startServer(parseSettings(settingsSchema), LOGGER_OPTIONS);
  await waitForStopSignal();
  await server.stop();
});
