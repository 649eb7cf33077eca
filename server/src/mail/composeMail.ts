import type {Database} from '../database/connection';
import {composeCodeMail} from './codeMail';
import type {MailJob} from './mailQueue';
import type {MailMessage} from './smtpSender';
import {composeVisitMail} from './visitMail';
import {composeWeeklyMail} from './weeklyMail';

/** Composes the message of `job` from the current records; null when none is to be sent. */
export function composeMail(database: Database, job: MailJob): Promise<MailMessage | null> {
  switch (job.kind) {
    case 'code':
      return composeCodeMail(database, job.email, job.purpose);
    case 'visit_published':
      return composeVisitMail(database, job);
    case 'weekly_deadlines':
      return composeWeeklyMail(database, job.userId);
  }
}
