import {createTimelineScale, findDeadlinesNear, getDefaultSpan} from './timelineScale';

const TODAY = '2027-01-31';

function buildDeadline(dueDate, windowStart = null) {
  return {dueDate, windowStart, windowEnd: windowStart && dueDate};
}

function createScale(span, ...dueDates) {
  return createTimelineScale(
    span,
    dueDates.map(dueDate => buildDeadline(dueDate)),
    TODAY,
  );
}

function expectInsideScale(scale, date) {
  expect(scale.getFraction(date)).toBeGreaterThan(0);
  expect(scale.getFraction(date)).toBeLessThan(1);
}

test('the cycle shows the five years up to the last due date, with a tick a year', () => {
  const scale = createScale('cycle', '2027-09-15', '2030-06-15');
  expectInsideScale(scale, '2025-06-15');
  expectInsideScale(scale, '2030-06-15');
  expect(scale.ticks.map(({label}) => label)).toEqual(['2026', '2027', '2028', '2029', '2030']);
});

test.each([[[]], [['2001-01-01']], [['2032-01-31']], [['2200-12-31']]])(
  'the cycle contains today with the due dates %j',
  dueDates => {
    expectInsideScale(createScale('cycle', ...dueDates), TODAY);
  },
);

test('the year contains today and the next twelve months', () => {
  const scale = createScale('year', '2030-06-15');
  expectInsideScale(scale, TODAY);
  expect(scale.end).toBe('2028-02-01');
});

test('a date outside the scale is clamped to its edge', () => {
  const {getFraction} = createScale('year');
  expect(['1990-01-01', '2090-01-01'].map(getFraction)).toEqual([0, 1]);
});

test.each([
  ['2028-01-31', 'year'],
  ['2028-02-01', 'cycle'],
])('with the last due date on %s, the default span is the %s', (dueDate, expected) => {
  expect(getDefaultSpan([buildDeadline(dueDate)], TODAY)).toBe(expected);
});

describe('a tap', () => {
  const scale = createScale('year');
  const overdue = buildDeadline('2020-01-01');
  const mark = buildDeadline('2027-03-01');
  const bar = buildDeadline('2027-11-01', '2027-05-01');
  const beyondScale = buildDeadline('2030-01-01', '2029-10-01');

  test.each([
    ['beside a mark finds it', '2027-03-05', [mark]],
    ['inside a window finds it', '2027-08-01', [bar]],
    ['on the left edge finds an earlier date, which is drawn there', '2026-12-01', [overdue]],
    ['on the right edge finds no later date, which is not drawn', '2028-02-01', []],
    ['between deadlines finds none', '2027-04-01', []],
  ])('%s', (_name, date, expected) => {
    const position = {fraction: scale.getFraction(date), tolerance: 0.03};
    expect(findDeadlinesNear(scale, [overdue, mark, bar, beyondScale], position)).toEqual(expected);
  });
});
