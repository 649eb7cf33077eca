import {EventEmitter, once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

import {LOOPBACK_HOST} from './ports';

const MAIL_TIMEOUT_MS = 30_000;

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
}

export interface MailCatcher {
  smtpUrl: string;
  /** The messages that `takeMail` has not returned yet, oldest first. */
  inbox: CaughtMail[];
  /** Removes and returns the oldest message to `recipient`, waiting for one if necessary. */
  takeMail: (recipient: string) => Promise<CaughtMail>;
  stop: () => Promise<void>;
}

/** Returns the one-time code, which stands alone on a line of `mail`. */
export function extractCode(mail: CaughtMail): string {
  const code = /^[A-Z0-9]{6,}$/m.exec(mail.text)?.[0];
  if (!code) {
    throw new Error(`The message "${mail.subject}" to ${mail.to} contains no code`);
  }
  return code;
}

/** Starts an SMTP server on the loopback interface that keeps every message in memory. */
export async function startMailCatcher(
  options: {port?: number; onMail?: (mail: CaughtMail) => void} = {},
): Promise<MailCatcher> {
  const inbox: CaughtMail[] = [];
  const events = new EventEmitter().setMaxListeners(0);

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, {envelope}, callback) {
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(({subject = '', text = ''}) => {
          for (const {address} of envelope.rcptTo) {
            const mail = {to: address, subject, text};
            inbox.push(mail);
            options.onMail?.(mail);
          }
          events.emit('mail');
          callback();
        }, callback);
    },
  });
  // A sender that is killed mid-session resets its connection, which is not the catcher's failure.
  smtpServer.on('error', () => undefined);
  const socketServer = smtpServer.listen(options.port ?? 0, LOOPBACK_HOST);
  await once(socketServer, 'listening');

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(socketServer.address() as AddressInfo).port}`,
    inbox,
    async takeMail(recipient) {
      const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
      for (;;) {
        const mail = inbox.find(({to}) => to === recipient);
        if (mail) {
          inbox.splice(inbox.indexOf(mail), 1);
          return mail;
        }
        await once(events, 'mail', {signal});
      }
    },
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
