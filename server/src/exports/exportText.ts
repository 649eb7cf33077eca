import {getDisplayState, STATE_LABELS, type CalendarDate, type Deadline} from '@keelmark/core';

// Documents and mail can be passed on to anyone, so their dates name the month in one fixed format.
const dateFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
});

export function formatDay(date: CalendarDate): string {
  return dateFormat.format(new Date(date));
}

/** Replaces each run of white space and control characters with one space. */
export function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function describeWindow({
  windowStart,
  windowEnd,
}: Pick<Deadline, 'windowStart' | 'windowEnd'>): string | null {
  return windowStart && windowEnd ? `${formatDay(windowStart)} to ${formatDay(windowEnd)}` : null;
}

export function describeState(deadline: Deadline, today: CalendarDate): string {
  return STATE_LABELS[getDisplayState(deadline, today) ?? 'no_due_date'];
}

export function describeItem({kind, title, itemCount}: Deadline): string {
  return kind === 'continuous_items'
    ? `${title}: ${itemCount} ${itemCount === 1 ? 'item' : 'items'}`
    : title;
}
