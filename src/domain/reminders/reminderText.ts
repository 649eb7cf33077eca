import {appendQuery} from '@api/paths';
import {describeDeadline} from '@i18n/describeDeadline';
import {i18n} from '@i18n/i18n';
import type {LocalNotification} from '@infra/device/notifications';

import {getDeadlineLink} from '../fleet/deadlineLinks';
import type {DeadlineGroup} from './reminderPlan';

const MAX_LISTED_COUNT = 4;

function getReminderLink([first, ...others]: DeadlineGroup, hasDueTable: boolean): string {
  const last = others.at(-1);
  if (!last) {
    return getDeadlineLink(first.shipId, first);
  }
  if (others.every(({shipId}) => shipId === first.shipId)) {
    return `/ships/${first.shipId}/schedule`;
  }
  return hasDueTable ? appendQuery('/due', {from: first.dueDate, to: last.dueDate}) : '/fleet';
}

/** `deadlines` are sorted by due date. */
export function composeReminder(
  id: string,
  deadlines: DeadlineGroup,
  hasDueTable: boolean,
): LocalNotification {
  const lines = deadlines
    .slice(0, MAX_LISTED_COUNT)
    .map(deadline => `${deadline.shipName}: ${describeDeadline(deadline)}`);
  if (deadlines.length > MAX_LISTED_COUNT) {
    lines.push(i18n.t('common.andMore', {count: deadlines.length - MAX_LISTED_COUNT}));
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
    link: getReminderLink(deadlines, hasDueTable),
  };
}
