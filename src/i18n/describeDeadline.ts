import {countDaysBetween, type CalendarDate, type Deadline} from '@keelmark/core';

import {i18n} from './i18n';

export function describeDaysLeft(dueDate: CalendarDate, today: CalendarDate): string {
  const count = countDaysBetween(today, dueDate);
  if (count === 0) {
    return i18n.t('common.dueToday');
  }
  return count > 0
    ? i18n.t('common.daysLeft', {count})
    : i18n.t('common.daysOverdue', {count: -count});
}

export function describeDeadline({kind, title, itemCount}: Deadline): string {
  return kind === 'continuous_items'
    ? `${title}: ${i18n.t('fleet.due.itemCount', {count: itemCount})}`
    : title;
}
