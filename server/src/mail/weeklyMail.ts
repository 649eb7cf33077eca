import {
  ALERT_LABELS,
  DUE_SOON_DAYS,
  listShipAlerts,
  toUtcCalendarDate,
  type CalendarDate,
  type FleetShip,
} from '@keelmark/core';
import {sql} from 'kysely';

import {canReadShip, type Reader} from '../access/access';
import type {Database} from '../database/connection';
import {describeItem, describeState, formatDay} from '../exports/exportText';
import {listFleetDeadlines} from '../fleet/deadlineQueries';
import type {Services} from '../services';
import {findSubscriber, UNSUBSCRIBE_TEXT} from './recipients';
import type {MailMessage} from './smtpSender';

const MAX_LISTED_COUNT = 200;

/** Queues this week's list for each subscriber. The row update lets only one server do so. */
export async function queueWeeklyMails({database, mailQueue}: Services): Promise<void> {
  const currentWeek = sql<string>`date_trunc('week', now())::date`;
  await database.transaction().execute(async transaction => {
    const users = await transaction
      .updateTable('users')
      .set({weeklyMailWeek: currentWeek})
      .where('weeklyMailOn', 'is', true)
      .where('weeklyMailWeek', 'is distinct from', currentWeek)
      .returning('id')
      .execute();
    await mailQueue.enqueue(
      transaction,
      users.map(({id}) => ({kind: 'weekly_deadlines', userId: id})),
    );
  });
}

/** Alerts and missing dates are listed, so that a short list does not read as all clear. */
function listShipWarnings(
  ships: readonly Omit<FleetShip, 'inspection'>[],
  today: CalendarDate,
): string[] {
  return ships.flatMap(ship => {
    const warnings: string[] = listShipAlerts(ship, today).map(alert => ALERT_LABELS[alert]);
    if (ship.earliestDueDate === null) {
      warnings.push('No due dates recorded');
    }
    return warnings.length > 0 ? [`- ${ship.name}: ${warnings.join(', ')}`] : [];
  });
}

async function describeDeadlines(
  database: Database,
  reader: Reader,
  today: CalendarDate,
): Promise<string> {
  const {items, nextCursor} = await listFleetDeadlines(database, reader, {
    today,
    state: ['overdue', 'in_window', 'due_soon'],
    limit: MAX_LISTED_COUNT,
  });
  const scope = `overdue, in window or due within ${DUE_SOON_DAYS} days`;
  if (items.length === 0) {
    return `No recorded date is ${scope}.`;
  }
  return [
    `These are ${scope}:`,
    ...items.map(
      item =>
        `- ${formatDay(item.dueDate)} (${describeState(item, today)}) ${item.shipName}: ${describeItem(item)}`,
    ),
    ...(nextCursor ? [`These are the first ${MAX_LISTED_COUNT}. The app lists the rest.`] : []),
  ].join('\n');
}

/** Null when the user has no ships, or no longer wants this mail. */
export async function composeWeeklyMail(
  database: Database,
  userId: string,
): Promise<MailMessage | null> {
  const reader = await findSubscriber(database, userId, 'weeklyMailOn');
  if (!reader) {
    return null;
  }
  const ships = await database
    .selectFrom('fleet_ships')
    .selectAll()
    .where(canReadShip(reader, 'fleet_ships.id'))
    .orderBy('name')
    .execute();
  if (ships.length === 0) {
    return null;
  }

  const today = toUtcCalendarDate(new Date());
  const warnings = listShipWarnings(ships, today);
  const paragraphs = [
    `Your fleet's due dates as of ${formatDay(today)} (UTC).`,
    ...(warnings.length > 0 ? [['These ships need attention:', ...warnings].join('\n')] : []),
    await describeDeadlines(database, reader, today),
    'Open the full list in the app: keelmark://due',
    UNSUBSCRIBE_TEXT,
  ];
  return {
    to: reader.email,
    subject: `Due dates as of ${formatDay(today)}`,
    text: paragraphs.join('\n\n'),
  };
}
