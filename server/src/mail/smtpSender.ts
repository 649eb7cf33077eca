import type {FastifyBaseLogger} from 'fastify';
import {createTransport} from 'nodemailer';
import {z} from 'zod';

import type {Settings} from '../settings';

export interface MailMessage {
  to: string;
  subject: string;
  /** Plain text. */
  text: string;
}

const SMTP_TIMEOUT_MS = 30_000;

/** A permanent (5xx) refusal of the recipient, which no retry can overcome. */
const rejectedRecipientSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(500),
});

/** Returns a function that sends one message, and rejects when a retry could succeed. */
export function createSmtpSender({SMTP_URL, MAIL_FROM}: Settings, logger: FastifyBaseLogger) {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return async function sendMail(message: MailMessage): Promise<void> {
    try {
      await transport.sendMail({from: MAIL_FROM, ...message});
    } catch (error) {
      if (!rejectedRecipientSchema.safeParse(error).success) {
        throw error;
      }
      logger.error({recipient: message.to}, 'The SMTP server rejected the recipient permanently');
    }
  };
}
