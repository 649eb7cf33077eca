import {UTCDateMini} from '@date-fns/utc/date/mini';
import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {millisecondsInDay} from 'date-fns/constants';
import {formatISO} from 'date-fns/formatISO';

/** A `YYYY-MM-DD` string with no time zone. Lexicographic order equals chronological order. */
export type CalendarDate = string;

/** Returns the calendar date of `instant` in the local time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, {representation: 'date'});
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(new UTCDateMini(date), dayCount));
}

/** Adds `monthCount` months, clamping the day to the end of the resulting month. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(new UTCDateMini(date), monthCount));
}

/** Returns the number of days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  // Date-only ISO strings parse as UTC midnight, so daylight saving time cannot skew the result.
  return (Date.parse(end) - Date.parse(start)) / millisecondsInDay;
}

export function findEarliestDate(dates: readonly (CalendarDate | null)[]): CalendarDate | null {
  return dates.filter(date => date !== null).sort()[0] ?? null;
}

/** Returns the calendar date of `instant` in UTC. */
export function toUtcCalendarDate(instant: Date): CalendarDate {
  return toCalendarDate(new UTCDateMini(instant));
}
