import {
  countDaysBetween,
  type CalendarDate,
  type Deadline,
  type ProposedDates,
  type WindowOverlap,
} from '@keelmark/core';

import {formatDateRange, formatWindow} from '@utils/formatting';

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

/** Describes a survey's window or, when it has none, its due date. */
export function describeNextDates(dates: ProposedDates): string {
  const window = formatWindow(dates);
  if (window !== null) {
    return i18n.t('ship.window', {window});
  }
  return dates.dueDate
    ? i18n.t('ship.due', {date: dates.dueDate})
    : i18n.t('enums.state.no_due_date');
}

export function describeOverlap({deadlines, start, end}: WindowOverlap): string {
  return i18n.t('planning.timeline.overlapSummary', {
    count: deadlines.length,
    window: formatDateRange(start, end),
  });
}
