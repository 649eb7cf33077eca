import {once} from 'node:events';

import {startServer} from '../server';
import {parseSettings, settingsSchema} from '../settings';
import {runCommand} from './runCommand';

await runCommand(async () => {
  const server = await startServer(parseSettings(settingsSchema), true);
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.stop();
});
