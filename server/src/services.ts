import type {Database} from './database/connection';
import type {FileStore} from './files/fileStore';
import type {MailQueue} from './mail/mailQueue';

/** The external resources that request handlers use. */
export interface Services {
  database: Database;
  /** For child processes, which open their own connections. */
  databaseUrl: string;
  fileStore: FileStore;
  mailQueue: MailQueue;
}
