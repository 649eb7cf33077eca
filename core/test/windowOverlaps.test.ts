import fc from 'fast-check';
import {expect, test} from 'vitest';

import {addCalendarDays, findWindowOverlaps, getDueState} from '../src';

const TODAY = '2027-01-01';
const getDate = dayCount => addCalendarDays(TODAY, dayCount);

/** A survey whose window runs from `startDay` to `endDay`, counted from `TODAY`. */
function buildDeadline(startDay, endDay, fields = {}) {
  const [windowStart, windowEnd] = [startDay, endDay].map(getDate);
  return {kind: 'periodical_survey', windowStart, windowEnd, dueDate: windowEnd, ...fields};
}

function listOverlaps(...deadlines) {
  return findWindowOverlaps(deadlines, TODAY).map(overlap => [
    overlap.start,
    overlap.end,
    overlap.deadlines.length,
  ]);
}

test('an overlap is the period that all its windows share', () => {
  expect(
    listOverlaps(buildDeadline(10, 90), buildDeadline(30, 60), buildDeadline(40, 200)),
  ).toEqual([[getDate(40), getDate(60), 3]]);
});

test('windows that share one day overlap, and adjacent ones do not', () => {
  expect(listOverlaps(buildDeadline(1, 10), buildDeadline(10, 20))).toEqual([
    [getDate(10), getDate(10), 2],
  ]);
  expect(listOverlaps(buildDeadline(1, 10), buildDeadline(11, 20))).toEqual([]);
});

test('a chain of windows is not one attendance', () => {
  expect(listOverlaps(buildDeadline(1, 10), buildDeadline(5, 25), buildDeadline(20, 30))).toEqual([
    [getDate(5), getDate(10), 2],
  ]);
});

test('an overlap starts no earlier than today', () => {
  expect(listOverlaps(buildDeadline(-30, 10), buildDeadline(-20, 20))).toEqual([
    [TODAY, getDate(10), 2],
  ]);
});

test('an overlap ends on a due date that falls inside a window', () => {
  expect(listOverlaps(buildDeadline(1, 90, {dueDate: getDate(45)}), buildDeadline(1, 90))).toEqual([
    [getDate(1), getDate(45), 2],
  ]);
});

test.each([
  ['an overdue survey', {dueDate: getDate(-1)}],
  ['a survey with no window', {windowStart: null, windowEnd: null}],
  ["a certificate's window", {kind: 'certificate'}],
])('%s is not counted', (_name, fields) => {
  expect(listOverlaps(buildDeadline(-10, 10), buildDeadline(-10, 10, fields))).toEqual([]);
});

test('every survey of an overlap is in window on its first and last day', () => {
  const deadlineArbitrary = fc
    .tuple(fc.integer({min: -50, max: 100}), fc.nat(80), fc.nat(100))
    .map(([startDay, length, dueOffset]) =>
      buildDeadline(startDay, startDay + length, {dueDate: getDate(startDay + dueOffset)}),
    );
  fc.assert(
    fc.property(fc.array(deadlineArbitrary), allDeadlines => {
      const states = findWindowOverlaps(allDeadlines, TODAY).flatMap(({start, end, deadlines}) =>
        deadlines.flatMap(deadline => [getDueState(deadline, start), getDueState(deadline, end)]),
      );
      expect(states.filter(state => state !== 'in_window')).toEqual([]);
    }),
  );
});
