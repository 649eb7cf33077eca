import {toCalendarDate, type CalendarDate} from '@keelmark/core';

// Formats use the device's locale. A calendar date is parsed and formatted in UTC, so the device's
// time zone cannot shift it by a day.

function createDateFormatter(options: Intl.DateTimeFormatOptions) {
  const format = new Intl.DateTimeFormat(undefined, {...options, timeZone: 'UTC'});
  return (date: CalendarDate): string => format.format(new Date(date));
}

export const formatDate = createDateFormatter({day: 'numeric', month: 'short', year: 'numeric'});

export const formatMonth = createDateFormatter({month: 'long', year: 'numeric'});

export const formatShortMonth = createDateFormatter({month: 'short'});

export function formatOptionalDate(date: CalendarDate | null): string | null {
  return date === null ? null : formatDate(date);
}

/** Each date has non-breaking spaces, so that a line breaks only between the two. */
export function formatDateRange(start: CalendarDate, end: CalendarDate): string {
  return [start, end].map(date => formatDate(date).replace(/ /g, '\u00a0')).join(' – ');
}

export function formatWindow(item: {
  windowStart: CalendarDate | null;
  windowEnd: CalendarDate | null;
}): string | null {
  const {windowStart, windowEnd} = item;
  return windowStart && windowEnd ? formatDateRange(windowStart, windowEnd) : null;
}

/** Formats the day on which `instant` falls in the device's time zone. */
export function formatDayOf(instant: number | string): string {
  return formatDate(toCalendarDate(new Date(instant)));
}

/** Formats an instant in the device's current time zone. */
export function formatTimestamp(instant: number | string): string {
  return new Date(instant).toLocaleString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  });
}

const numberFormat = new Intl.NumberFormat(undefined, {maximumFractionDigits: 1});

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatFileSize(byteCount: number): string {
  const kilobytes = byteCount / 1024;
  return kilobytes < 1000
    ? `${formatNumber(Math.ceil(kilobytes))} KB`
    : `${formatNumber(kilobytes / 1024)} MB`;
}

/** Joins the parts that are present into one line. */
export function joinFacts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getDeviceLocale(): string {
  return new Intl.DateTimeFormat().resolvedOptions().locale;
}
