import {fileURLToPath} from 'node:url';
import {runCommand} from '@keelmark/server';

import {loadDemoFleet} from '../demo/loadDemoFleet';
import {startBackend} from '../support/backend';
import {startGateway} from '../support/gateway';
import {startWebDevServer} from '../support/webApp';
import {prepareDemoData, type DataLocation} from './demoData';
import {printInstructions, printMail} from './output';

const DATABASE_NAME = 'keelmark_dev';
const DATA_DIRECTORY = fileURLToPath(new URL('../.data', import.meta.url));
const PREFERRED_PORT = 4300;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Uses a backend of its own, so that the test logins' invitations are not printed. */
async function loadDemoData(location: DataLocation): Promise<void> {
  console.log(`Loading the demo fleet into ${DATABASE_NAME}...`);
  const backend = await startBackend(location);
  await loadDemoFleet(backend);
  await backend.stop();
}

async function runServices(): Promise<never> {
  const location = await prepareDemoData({
    databaseName: DATABASE_NAME,
    dataDirectory: DATA_DIRECTORY,
    load: loadDemoData,
    log: console.log,
  });
  console.log('Building the app for the browser...');
  const [backend, webServer] = await Promise.all([
    startBackend({...location, onMail: printMail}),
    startWebDevServer(),
  ]);
  const gateway = await startGateway({
    apiUrl: backend.server.url,
    app: {url: webServer.url},
    port: PREFERRED_PORT,
  });
  printInstructions(gateway.url);

  await webServer.exited;
  throw new Error('The Expo dev server exited');
}

// Exiting is a complete shutdown: the dev server ends with this process, every other service runs
// inside it, and each write is one transaction.
for (const signal of STOP_SIGNALS) {
  process.on(signal, () => process.exit(0));
}
await runCommand(runServices);
