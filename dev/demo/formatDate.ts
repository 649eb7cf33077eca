import type {CalendarDate} from '@keelmark/core';

const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', {dateStyle: 'long', timeZone: 'UTC'});

export function formatDate(date: CalendarDate): string {
  return DATE_FORMAT.format(new Date(date));
}
