import {expect, test} from 'vitest';

import {getCertificateState, getDueState, getWorstState} from '../src';
import {buildCertificate} from './fixtures';

const TODAY = '2027-06-15';

test.each([
  ['due yesterday', 'overdue', '2027-06-14', null, null],
  ['due today', 'due_soon', TODAY, null, null],
  ['due in 30 days', 'due_soon', '2027-07-15', null, null],
  ['due in 31 days', 'ok', '2027-07-16', null, null],
  ['due in 10 days inside its window', 'in_window', '2027-06-25', '2027-06-10', '2027-06-25'],
  ['whose window opens today', 'in_window', '2027-12-15', TODAY, '2027-12-15'],
  ['whose window closes today', 'in_window', TODAY, '2027-01-01', TODAY],
  ['whose window opens tomorrow', 'ok', '2027-12-15', '2027-06-16', '2027-12-15'],
  ['whose window closed before a distant due date', 'ok', '2030-01-01', '2027-01-01', '2027-06-14'],
  ['past its due date inside its window', 'overdue', '2027-06-14', '2027-01-01', '2027-12-15'],
  ['with no dates', null, null, null, null],
])('an item %s is %s', (_, expected, dueDate, windowStart, windowEnd) => {
  expect(getDueState({dueDate, windowStart, windowEnd}, TODAY)).toBe(expected);
});

test.each([
  [['ok', 'in_window', 'overdue', 'due_soon'], 'overdue'],
  [['due_soon', 'in_window', 'ok'], 'in_window'],
  [['ok', 'due_soon'], 'due_soon'],
  [[null, 'ok'], 'ok'],
  [[], null],
])('the worst of %j is %s', (states, expected) => {
  expect(getWorstState(states)).toBe(expected);
});

test('a valid certificate past its expiry is overdue, not expired', () => {
  expect(getCertificateState(buildCertificate({expiryDate: '2027-06-14'}), TODAY)).toBe('overdue');
});

test.each(['suspended', 'withdrawn', 'expired'])('the status %s replaces the due state', status => {
  expect(getCertificateState(buildCertificate({status}), TODAY)).toBe(status);
});

test('a certificate with no expiry has no state', () => {
  expect(getCertificateState(buildCertificate({expiryDate: null}), TODAY)).toBeNull();
});
