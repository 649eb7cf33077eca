import {expect, test} from 'vitest';

import {
  listCycleWindows,
  proposeContinuousItemDueDate,
  proposeRenewedExpiry,
  proposeSurveyDates,
} from '../src';

const EXPIRY_DATE = '2030-06-15';

function proposeDates(cycleKind, position = {}) {
  return proposeSurveyDates(cycleKind, {
    expiryDate: EXPIRY_DATE,
    lastDate: null,
    referenceDate: '2025-06-15',
    ...position,
  });
}

test.each([
  ['2030-11-30', '2027-08-30', '2028-02-29'],
  ['2032-02-29', '2028-11-29', '2029-05-29'],
])('with expiry %s the second annual runs from %s to %s', (expiryDate, start, end) => {
  expect(listCycleWindows('annual', expiryDate)[1]).toEqual({start, end});
});

test.each([
  ['annual', '2026-03-15', '2026-09-15'],
  ['class_intermediate', '2027-03-15', '2028-09-15'],
  ['statutory_intermediate', '2027-03-15', '2027-09-15'],
  ['audit_intermediate', '2027-06-15', '2028-06-15'],
  ['renewal', '2030-03-15', '2030-06-15'],
])('the first %s survey opens on %s and is due on %s', (cycleKind, windowStart, windowEnd) => {
  expect(proposeDates(cycleKind)).toEqual({dueDate: windowEnd, windowStart, windowEnd});
});

test('a statutory intermediate falls back to the window of the third annual', () => {
  expect(proposeDates('statutory_intermediate', {referenceDate: '2027-09-16'})).toEqual({
    dueDate: '2028-09-15',
    windowStart: '2028-03-15',
    windowEnd: '2028-09-15',
  });
});

test('an intermediate that missed every window keeps its past due date', () => {
  expect(proposeDates('statutory_intermediate', {referenceDate: '2029-01-01'}).dueDate).toBe(
    '2028-09-15',
  );
});

test.each(['2026-03-15', '2026-09-15'])(
  'an annual done on %s is next due by the anniversary',
  lastDate => {
    expect(proposeDates('annual', {lastDate, referenceDate: lastDate}).dueDate).toBe('2027-09-15');
  },
);

test.each([
  ['annual', '2029-06-01'],
  ['class_intermediate', '2027-06-01'],
  ['statutory_intermediate', '2027-06-01'],
])('no %s survey is left in the cycle after one on %s', (cycleKind, lastDate) => {
  expect(proposeDates(cycleKind, {lastDate, referenceDate: lastDate}).dueDate).toBeNull();
});

test.each([
  ['2030-03-14', '2035-03-14'],
  ['2030-03-15', '2035-06-15'],
  ['2030-07-01', '2035-06-15'],
])('a renewal done on %s expires on %s', (completionDate, expected) => {
  expect(proposeRenewedExpiry(EXPIRY_DATE, completionDate)).toBe(expected);
});

test.each([
  ['2026-01-31', '2029-01-31'],
  ['2028-02-29', '2030-06-15'],
])('a bottom survey done on %s is next due on %s', (lastDate, expected) => {
  expect(proposeDates('bottom', {lastDate}).dueDate).toBe(expected);
});

test('a continuous item is due five years after its credit', () => {
  expect(proposeContinuousItemDueDate('2028-02-29')).toBe('2033-02-28');
});
