import type {FastifyServerOptions} from 'fastify';

import {openDatabase, runLongTask} from './database/connection';
import {migrateDatabase} from './database/migrate';
import {FileStore} from './files/fileStore';
import {createApi} from './http/api';
import {composeMail} from './mail/composeMail';
import {MailQueue} from './mail/mailQueue';
import {createSmtpSender} from './mail/smtpSender';
import {runMaintenance} from './maintenance';
import {addRoutes} from './routes';
import type {Services} from './services';
import type {Settings} from './settings';

const MAINTENANCE_INTERVAL_MS = 60 * 60_000;

export interface RunningServer {
  url: string;
  services: Services;
  /** Finishes the requests and the mail under way, then releases every resource. */
  stop: () => Promise<void>;
}

function createRethrower(message: string) {
  return (cause: unknown): never => {
    throw new Error(message, {cause});
  };
}

/** Migrates the database, starts the mail worker and listens. A failure releases every resource. */
export async function startServer(
  settings: Settings,
  logger: FastifyServerOptions['logger'],
): Promise<RunningServer> {
  const api = await createApi({logger, trustProxy: settings.TRUST_PROXY});
  const database = openDatabase(settings.DATABASE_URL);
  const mailQueue = new MailQueue(settings.DATABASE_URL, api.log);
  const services = {
    database,
    databaseUrl: settings.DATABASE_URL,
    mailQueue,
    fileStore: new FileStore(settings.FILES_DIR),
  };
  api.decorate('services', services);
  addRoutes(api);

  const maintenanceTimer = setInterval(() => {
    runMaintenance(services).catch((error: unknown) =>
      api.log.error(`Maintenance failed: ${String(error)}`),
    );
  }, MAINTENANCE_INTERVAL_MS);

  async function stop(): Promise<void> {
    clearInterval(maintenanceTimer);
    // `close` ends only the connections that are idle now, and waits for the others to time out.
    api.server.keepAliveTimeout = 1;
    await api.close();
    await mailQueue.stop();
    await database.destroy();
  }

  try {
    await services.fileStore
      .prepareTemporaryDirectory()
      .catch(createRethrower('Cannot use the directory named by FILES_DIR'));
    await runLongTask(settings.DATABASE_URL, migrateDatabase);
    const sendMail = createSmtpSender(settings, api.log);
    await mailQueue.start(database, async job => {
      const message = await composeMail(database, job);
      if (message) {
        await sendMail(message);
      }
    });
    await runMaintenance(services);
    const url = await api
      .listen({host: settings.HOST, port: settings.PORT})
      .catch(createRethrower('Cannot listen on the address named by HOST and PORT'));
    return {url, services, stop};
  } catch (error) {
    await stop();
    throw error;
  }
}
