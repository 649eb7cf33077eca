import {findActiveUser} from '../accounts/accountService';
import {CODE_LIFETIMES, issueCode} from '../accounts/oneTimeCodes';
import type {Database} from '../database/connection';
import type {CodePurpose} from '../database/tables';
import type {MailMessage} from './smtpSender';

const TEMPLATES: Record<CodePurpose, {subject: string; opening: string; closing: string}> = {
  invitation: {
    subject: 'Your invitation to Keelmark',
    opening:
      'You have been invited to Keelmark, where you can read the class records of your ships.',
    closing: 'If it has expired, choose "Forgot password?" in the app to get a new one.',
  },
  password_reset: {
    subject: 'Your Keelmark sign-in code',
    opening: 'Someone asked for a code to sign in to your Keelmark account.',
    closing: 'If that was not you, ignore this message. Your password has not changed.',
  },
};

/** Issues a code and composes its message; null when `email` has no active account. */
export async function composeCodeMail(
  database: Database,
  email: string,
  purpose: CodePurpose,
): Promise<MailMessage | null> {
  const user = await findActiveUser(database, email);
  if (!user) {
    return null;
  }
  const {subject, opening, closing} = TEMPLATES[purpose];
  const paragraphs = [
    opening,
    'Open the app, choose "Use a one-time code", and enter this code:',
    await issueCode(database, user.id, purpose),
    `The code works once and lasts ${CODE_LIFETIMES[purpose]}. ${closing}`,
  ];
  return {to: email, subject, text: paragraphs.join('\n\n')};
}
