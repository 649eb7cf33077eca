import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {
  addCalendarDays,
  getDueState,
  getShipState,
  getWorstState,
  listDeadlines,
  listShipAlerts,
  summarizeShip,
} from '../src';
import {
  buildCertificate,
  buildContinuousItem,
  buildRecommendation,
  buildRecords,
  buildSurvey,
} from './fixtures';

const TODAY = '2027-06-15';

test('the summary gives the worst state of the deadlines on every day', () => {
  const days = Array.from({length: 160}, (_, index) => addCalendarDays(TODAY, index));
  const date = fc.constantFrom(...days.slice(5, -5));
  const window = fc.oneof(
    fc.constant({}),
    fc.tuple(date, date).map(dates => {
      const [windowStart, windowEnd] = dates.toSorted();
      return {windowStart, windowEnd};
    }),
  );
  const generateList = (build, fields) =>
    fc.array(
      fc.tuple(fc.record(fields), window).map(([values, dates]) => build({...values, ...dates})),
      {maxLength: 3},
    );
  const shipRecords = fc.record({
    certificates: generateList(buildCertificate, {
      expiryDate: fc.option(date),
      status: fc.constantFrom('valid', 'suspended', 'withdrawn'),
      draft: fc.boolean(),
    }),
    periodicalSurveys: generateList(buildSurvey, {
      id: fc.constantFrom('hull', 'engine'),
      dueDate: fc.option(date),
    }),
    continuousItems: generateList(buildContinuousItem, {
      surveyId: fc.constant('engine'),
      dueDate: date,
    }),
    recommendations: generateList(buildRecommendation, {
      dueDate: fc.option(date),
      status: fc.constantFrom('open', 'cleared'),
    }),
  });

  fc.assert(
    fc.property(shipRecords, records => {
      const summary = summarizeShip(records);
      const deadlines = listDeadlines(records);
      expect(days.map(day => getShipState(summary, day))).toEqual(
        days.map(day => getWorstState(deadlines.map(deadline => getDueState(deadline, day)))),
      );
    }),
    {seed: 1, numRuns: 500},
  );
});

test('a ship with no deadlines has no state', () => {
  expect(getShipState(summarizeShip(buildRecords()), TODAY)).toBeNull();
});

test('the open count includes undated recommendations, but no memoranda or drafts', () => {
  const recommendations = [
    {},
    {dueDate: null},
    {kind: 'memorandum'},
    {draft: true},
    {status: 'cleared'},
  ].map(buildRecommendation);
  expect(summarizeShip(buildRecords({recommendations})).openRecommendationCount).toBe(2);
});

describe('alerts', () => {
  const closedWindow = {windowStart: '2027-01-01', windowEnd: '2027-06-14'};

  function listAlerts(classStatus, certificates) {
    return listShipAlerts({...summarizeShip(buildRecords({certificates})), classStatus}, TODAY);
  }

  test.each([
    ['in_class', []],
    [null, []],
    ['suspended', ['class_suspended']],
    ['withdrawn', ['class_withdrawn']],
  ])('class status %s raises %j', (classStatus, expected) => {
    expect(listAlerts(classStatus, [])).toEqual(expected);
  });

  test.each([
    ['that is suspended', ['certificate_suspended'], {status: 'suspended'}],
    ['that is expired', ['certificate_expired'], {status: 'expired'}],
    ['that is expired and replaced', [], {status: 'expired', replacedById: 'renewal'}],
    ['that is a suspended draft', [], {status: 'suspended', draft: true}],
    ['whose window closed unendorsed', ['endorsement_missed'], closedWindow],
    [
      'endorsed only before its window',
      ['endorsement_missed'],
      {...closedWindow, lastEndorsedDate: '2026-12-31'},
    ],
    ['endorsed in its window', [], {...closedWindow, lastEndorsedDate: '2027-01-01'}],
    ['whose window closes today', [], {...closedWindow, windowEnd: TODAY}],
    ['that is withdrawn and unendorsed', [], {...closedWindow, status: 'withdrawn'}],
  ])('a certificate %s raises %j', (_, expected, fields) => {
    expect(listAlerts('in_class', [buildCertificate(fields)])).toEqual(expected);
  });
});
