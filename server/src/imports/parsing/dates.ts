import {addCalendarDays, type CalendarDate, type DateOrder} from '@keelmark/core';
import {z} from 'zod';

import {quoteValue} from '../rows';
import {createOptionError} from './columns';

const MONTH_NAMES = Array.from({length: 12}, (_, index) =>
  new Date(2000, index).toLocaleString('en', {month: 'long'}).toLowerCase(),
);

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]?\s+/i;
/** A UTC time other than midnight is left in place, because its local date is unknown. */
const TIME_SUFFIX =
  /(T|,?\s+)(00:00(:00(\.0+)?)?(Z| UTC)|\d\d?:\d\d(:\d\d(\.\d+)?)?(\s?[ap]m|\s?[+-]\d\d(:?\d\d)?)?)$/i;

const NUMERIC_DATE = /^(\d\d?)[-./]\s?(\d\d?)[-./]\s?(\d{4})$/;
const UNAMBIGUOUS_DATES = [
  /^(?<year>\d{4})[-./](?<month>\d\d?|[a-z]{3,})[-./](?<day>\d\d?)$/i,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?)(st|nd|rd|th)?[-./\s]*(?<month>[a-z]{3,})[-./,\s]*(?<year>\d{4})$/i,
  /^(?<month>[a-z]{3,})[-./\s]*(?<day>\d\d?)(st|nd|rd|th)?[-./,\s]+(?<year>\d{4})$/i,
];

/** Excel's serial dates from 1954 to 2119. A smaller number is more likely a year or a count. */
const SERIAL_DATE = /^[2-7]\d{4}(\.\d+)?$/;
const SERIAL_DATE_EPOCH = '1899-12-30';

function removeWeekdayAndTime(text: string): string {
  return text.replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, '');
}

function buildDate(year = '', month = '', day = ''): CalendarDate | null {
  const monthNumber =
    Number(month) || MONTH_NAMES.findIndex(name => name.startsWith(month.toLowerCase())) + 1;
  const date = `${year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.regexes.date.test(date) ? date : null;
}

/** Returns null unless `cell` is a real date with a four-digit year. */
export function parseDate(cell: string, order: DateOrder): CalendarDate | null {
  const text = removeWeekdayAndTime(cell);
  for (const pattern of UNAMBIGUOUS_DATES) {
    const parts = pattern.exec(text)?.groups;
    if (parts) {
      return buildDate(parts.year, parts.month, parts.day);
    }
  }
  const [, first, second, year] = NUMERIC_DATE.exec(text) ?? [];
  if (year) {
    return order === 'dmy' ? buildDate(year, second, first) : buildDate(year, first, second);
  }
  return SERIAL_DATE.test(text) ? addCalendarDays(SERIAL_DATE_EPOCH, parseInt(text, 10)) : null;
}

/** Finds a cell that is a date only day first, one only month first, and one that is two dates. */
function findOrderEvidence(cells: readonly string[]) {
  const evidence: Partial<Record<DateOrder | 'ambiguous', string>> = {};
  for (const cell of new Set(cells)) {
    const dayFirst = parseDate(cell, 'dmy');
    const monthFirst = parseDate(cell, 'mdy');
    if (dayFirst !== monthFirst) {
      const validOrder = dayFirst ? 'dmy' : 'mdy';
      evidence[dayFirst && monthFirst ? 'ambiguous' : validOrder] ??= quoteValue(cell);
    }
  }
  return evidence;
}

/** Decides the order for all `cells` of one column. Throws an error that asks when it cannot. */
export function decideDateOrder(
  heading: string,
  cells: readonly string[],
  requestedOrder: DateOrder | undefined,
): DateOrder {
  const evidence = findOrderEvidence(cells);
  const {dmy, mdy, ambiguous} = evidence;
  const createError = (problem: string) =>
    createOptionError('dateOrder', `${quoteValue(heading)} has ${problem}`);
  const question = 'Choose the date order: day first or month first';

  if (requestedOrder) {
    const counterexample = evidence[requestedOrder] ? undefined : (dmy ?? mdy);
    if (counterexample && ambiguous) {
      throw createError(`${counterexample}, which does not fit the chosen order. ${question}`);
    }
    return requestedOrder;
  }
  if (dmy && mdy) {
    throw createError(`both ${dmy} and ${mdy}. ${question}`);
  }
  if (ambiguous && !dmy && !mdy) {
    throw createError(`dates such as ${ambiguous}, which can be read two ways. ${question}`);
  }
  return mdy ? 'mdy' : 'dmy';
}
