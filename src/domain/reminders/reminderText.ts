import {describeDeadline} from '@i18n/describeDeadline';
import {i18n} from '@i18n/i18n';
import type {LocalNotification} from '@infra/device/notifications';

import {getDeadlineLink} from '../fleet/deadlineLinks';
import type {DeadlineGroup} from './reminderPlan';

const MAX_LISTED_COUNT = 4;

function getReminderLink([first, ...others]: DeadlineGroup, fleetLink: string): string {
  if (others.length === 0) {
    return getDeadlineLink(first.shipId, first);
  }
  return others.every(({shipId}) => shipId === first.shipId)
    ? `/ships/${first.shipId}/schedule`
    : fleetLink;
}

/** `fleetLink` is opened when `deadlines` belong to several ships. */
export function composeReminder(
  id: string,
  deadlines: DeadlineGroup,
  fleetLink: string,
): LocalNotification {
  const lines = deadlines
    .slice(0, MAX_LISTED_COUNT)
    .map(deadline => `${deadline.shipName}: ${describeDeadline(deadline)}`);
  if (deadlines.length > MAX_LISTED_COUNT) {
    lines.push(i18n.t('settings.reminders.more', {count: deadlines.length - MAX_LISTED_COUNT}));
  }
  const date = deadlines[0].dueDate;
  const isOneDate = deadlines.every(({dueDate}) => dueDate === date);
  return {
    id,
    title: i18n.t(isOneDate ? 'settings.reminders.dueOn' : 'settings.reminders.dueFrom', {
      count: deadlines.length,
      date,
    }),
    body: lines.join('\n'),
    link: getReminderLink(deadlines, fleetLink),
  };
}
