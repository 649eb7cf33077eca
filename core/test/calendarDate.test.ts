import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';

import {
  addCalendarDays,
  addCalendarMonths,
  calendarDateSchema,
  countDaysBetween,
  getDueState,
  toCalendarDate,
} from '../src';

describe.each([
  {timeZone: 'America/Los_Angeles', lateEvening: '2027-03-14T23:30-07:00'},
  {timeZone: 'Pacific/Kiritimati', lateEvening: '2027-03-14T23:30+14:00'},
  {timeZone: 'Europe/Berlin', lateEvening: '2027-03-14T23:30+01:00'},
])('in $timeZone', ({timeZone, lateEvening}) => {
  const hourLater = new Date(Date.parse(lateEvening) + 3_600_000);

  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
  });
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  test('the date changes at local midnight', () => {
    expect(toCalendarDate(new Date(lateEvening))).toBe('2027-03-14');
    expect(toCalendarDate(hourLater)).toBe('2027-03-15');
  });

  test('an item due today is not overdue at 23:30, and is an hour later', () => {
    const item = {dueDate: '2027-03-14'};
    expect(getDueState(item, toCalendarDate(new Date(lateEvening)))).toBe('due_soon');
    expect(getDueState(item, toCalendarDate(hourLater))).toBe('overdue');
  });

  test.each([
    ['2027-03-13', '2027-03-15'],
    ['2027-03-27', '2027-03-29'],
    ['2027-10-30', '2027-11-01'],
    ['2027-11-06', '2027-11-08'],
    ['1994-12-29', '1994-12-31'],
  ])('%s and %s are two days apart across a clock change', (start, end) => {
    expect(addCalendarDays(start, 2)).toBe(end);
    expect(addCalendarDays(end, -2)).toBe(start);
    expect(countDaysBetween(start, end)).toBe(2);
    expect(countDaysBetween(end, start)).toBe(-2);
  });

  test.each([
    ['2027-01-31', 1, '2027-02-28'],
    ['2027-11-30', 3, '2028-02-29'],
    ['2027-05-01', -3, '2027-02-01'],
  ])('%s plus %i months is %s', (date, monthCount, expected) => {
    expect(addCalendarMonths(date, monthCount)).toBe(expected);
  });
});

test.each(['2027-02-29', '2027-1-5', '2027-01-05T00:00:00Z', '0027-01-05', ''])(
  '"%s" is not a calendar date',
  input => {
    expect(calendarDateSchema.safeParse(input).success).toBe(false);
  },
);
