import {STATE_LABELS} from '@keelmark/core';
import {sql} from 'kysely';

import {canReadShip, listShipReaders} from '../access/access';
import type {Database} from '../database/connection';
import {formatDay} from '../exports/exportText';
import {findRecords, getRecord} from '../records/recordQueries';
import {loadVisitContent, type StoredVisit} from '../visits/visitService';
import type {MailJob, MailQueue} from './mailQueue';
import {findSubscriber, UNSUBSCRIBE_TEXT} from './recipients';
import type {MailMessage} from './smtpSender';

export async function queueVisitMails(
  transaction: Database,
  mailQueue: MailQueue,
  {id: visitId, shipId, publishedAt}: StoredVisit,
): Promise<void> {
  const readers = await listShipReaders(transaction, shipId);
  const userIds = new Set(
    readers.filter(({companyName}) => companyName !== null).map(({userId}) => userId),
  );
  await mailQueue.enqueue(
    transaction,
    [...userIds].map(userId => ({kind: 'visit_published', userId, visitId, publishedAt})),
  );
}

function formatList(heading: string, lines: readonly string[]): string[] {
  return lines.length === 0 ? [] : [[heading, ...lines.map(line => `- ${line}`)].join('\n')];
}

/** Null when the user may no longer read the visit, or no longer wants this mail. */
export async function composeVisitMail(
  database: Database,
  {userId, visitId, publishedAt}: Extract<MailJob, {kind: 'visit_published'}>,
): Promise<MailMessage | null> {
  const reader = await findSubscriber(database, userId, 'publishMailOn');
  if (!reader) {
    return null;
  }
  const [visit] = await findRecords(
    database,
    'visit',
    sql`id = ${visitId} and published and ${canReadShip(reader, 'record.shipId')}`,
  );
  // A visit that was unpublished and published again has a later job of its own.
  if (visit?.publishedAt !== publishedAt) {
    return null;
  }

  const ship = await getRecord(database, 'ship', visit.shipId);
  const {certificates, recommendations} = await loadVisitContent(database, visit);
  const paragraphs = [
    `The survey of ${ship.name} (IMO ${ship.imoNumber}) at ${visit.port} on ${formatDay(visit.date)} has been published.`,
    ...formatList(
      'Operations:',
      visit.operations.map(({description, result}) => `${description}: ${STATE_LABELS[result]}`),
    ),
    ...formatList(
      'New certificates:',
      certificates.map(({title}) => title),
    ),
    ...formatList(
      'New recommendations and memoranda:',
      recommendations.map(
        ({number, text, dueDate}) =>
          `${number}${dueDate ? `, due ${formatDay(dueDate)}` : ''}: ${text}`,
      ),
    ),
    `Open it in the app: keelmark://ships/${ship.id}/history/${visit.id}`,
    UNSUBSCRIBE_TEXT,
  ];
  return {
    to: reader.email,
    subject: `Survey published: ${ship.name}`,
    text: paragraphs.join('\n\n'),
  };
}
