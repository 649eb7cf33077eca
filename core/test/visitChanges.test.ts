import {describe, expect, test} from 'vitest';

import {planVisitChanges} from '../src';
import {
  buildCertificate,
  buildContinuousItem,
  buildOperation,
  buildRecommendation,
  buildSurvey,
} from './fixtures';

const VISIT_DATE = '2027-06-01';
const WINDOW = {windowStart: '2027-03-15', windowEnd: '2027-09-15'};
const NEXT_WINDOW = {nextWindowStart: '2028-03-15', nextWindowEnd: '2028-09-15'};
const MOVED_WINDOW = {windowStart: '2028-03-15', windowEnd: '2028-09-15'};

const certificate = buildCertificate(WINDOW);
const survey = buildSurvey({...WINDOW, dueDate: '2027-09-15', certificateId: certificate.id});
const item = buildContinuousItem({surveyId: survey.id});
const recommendation = buildRecommendation();
const TARGETS = [
  {surveyId: survey.id},
  {continuousItemId: item.id},
  {certificateId: certificate.id},
  {recommendationId: recommendation.id},
];

function planChanges(operations, {lastVisitDate = null, ...lists} = {}) {
  const visit = {id: 'visit', date: VISIT_DATE, operations: operations.map(buildOperation)};
  const records = {
    certificates: [certificate],
    periodicalSurveys: [survey],
    continuousItems: [item],
    recommendations: [recommendation],
    ...lists,
  };
  return planVisitChanges(visit, records, lastVisitDate);
}

function listNewValues(operations, options) {
  return planChanges(operations, options).changes.map(({after}) => after);
}

describe('a completed operation', () => {
  test('credits a survey, which is next due at the end of its window', () => {
    expect(planChanges([{surveyId: survey.id, ...NEXT_WINDOW}])).toEqual({
      changes: [
        {
          entity: 'periodical_survey',
          id: survey.id,
          label: 'Annual',
          before: {lastDate: null, dueDate: '2027-09-15', ...WINDOW},
          after: {lastDate: VISIT_DATE, dueDate: '2028-09-15', ...MOVED_WINDOW},
        },
      ],
      warnings: [],
    });
  });

  test('keeps the due date that staff entered', () => {
    const operation = {surveyId: survey.id, nextDueDate: '2028-06-15', ...NEXT_WINDOW};
    expect(listNewValues([operation])).toMatchObject([{dueDate: '2028-06-15'}]);
  });

  test('warns of a survey with no next date', () => {
    const {changes, warnings} = planChanges([{surveyId: survey.id}]);
    expect(changes[0].after.dueDate).toBeNull();
    expect(warnings).toEqual([{code: 'no_next_date', label: 'Annual'}]);
  });

  test('credits a continuous item for five years, and not its survey', () => {
    expect(listNewValues([{continuousItemId: item.id, surveyId: survey.id}])).toEqual([
      {lastCreditedDate: VISIT_DATE, dueDate: '2032-06-01'},
    ]);
  });

  test('endorses a certificate and moves its window, never its expiry', () => {
    const operation = {certificateId: certificate.id, nextDueDate: '2035-01-01', ...NEXT_WINDOW};
    expect(listNewValues([operation])).toEqual([{lastEndorsedDate: VISIT_DATE, ...MOVED_WINDOW}]);
  });

  test('keeps a certificate window that has not opened', () => {
    const certificates = [{...certificate, ...MOVED_WINDOW}];
    expect(listNewValues([{certificateId: certificate.id}], {certificates})).toEqual([
      {lastEndorsedDate: VISIT_DATE},
    ]);
  });

  test('warns of a certificate left with no window', () => {
    expect(planChanges([{certificateId: certificate.id}]).warnings).toEqual([
      {code: 'no_next_window', label: 'Load Line'},
    ]);
  });

  test('clears a recommendation', () => {
    expect(listNewValues([{recommendationId: recommendation.id}])).toEqual([
      {status: 'cleared', clearedDate: VISIT_DATE},
    ]);
  });

  test('leaves a cleared recommendation unchanged', () => {
    const recommendations = [{...recommendation, status: 'cleared', clearedDate: '2027-01-01'}];
    expect(listNewValues([{recommendationId: recommendation.id}], {recommendations})).toEqual([]);
  });
});

describe('a postponed operation', () => {
  test('moves due dates and the window end, and credits or endorses nothing', () => {
    const operations = TARGETS.map(target => ({
      ...target,
      result: 'postponed',
      nextDueDate: '2027-12-15',
    }));
    expect(planChanges(operations).changes.map(({entity, after}) => [entity, after])).toEqual([
      ['periodical_survey', {dueDate: '2027-12-15', windowEnd: '2027-12-15'}],
      ['continuous_item', {dueDate: '2027-12-15'}],
      ['recommendation', {dueDate: '2027-12-15'}],
    ]);
  });

  test('moves nothing without a new date', () => {
    expect(listNewValues(TARGETS.map(target => ({...target, result: 'postponed'})))).toEqual([]);
  });
});

test('a partial operation moves nothing', () => {
  expect(
    listNewValues(TARGETS.map(target => ({...target, result: 'partial', ...NEXT_WINDOW}))),
  ).toEqual([]);
});

describe('an older visit', () => {
  test('leaves records that were credited after it unchanged', () => {
    const {changes, warnings} = planChanges(
      TARGETS.map(target => ({...target, ...NEXT_WINDOW})),
      {
        periodicalSurveys: [{...survey, lastDate: '2027-06-02'}],
        continuousItems: [{...item, lastCreditedDate: '2027-06-02'}],
        certificates: [{...certificate, lastEndorsedDate: '2027-06-02'}],
        recommendations: [{...recommendation, imposedDate: '2027-06-02'}],
      },
    );
    expect(changes).toEqual([]);
    expect(warnings.map(({code}) => code)).toEqual(Array(4).fill('later_dates_kept'));
  });

  test('gives its credit without moving a date back', () => {
    const earlierWindow = {nextWindowStart: '2027-07-01', nextWindowEnd: '2027-08-01'};
    const operations = TARGETS.slice(0, 3).map(target => ({...target, ...earlierWindow}));
    expect(listNewValues(operations, {lastVisitDate: '2027-06-02'})).toEqual([
      {lastDate: VISIT_DATE},
      {lastCreditedDate: VISIT_DATE},
      {lastEndorsedDate: VISIT_DATE},
    ]);
  });

  test('does not postpone to an earlier date', () => {
    const operations = TARGETS.map(target => ({
      ...target,
      result: 'postponed',
      nextDueDate: '2027-08-01',
    }));
    expect(listNewValues(operations, {lastVisitDate: '2027-06-02'})).toEqual([]);
  });
});

describe('a renewal', () => {
  test('moves the surveys to the new certificate', () => {
    const renewal = buildCertificate({visitId: 'visit', replacesId: certificate.id, draft: true});
    expect(listNewValues([], {certificates: [certificate, renewal]})).toEqual([
      {certificateId: renewal.id},
    ]);
  });

  test('in another draft visit moves nothing', () => {
    const renewal = buildCertificate({visitId: 'other', replacesId: certificate.id, draft: true});
    expect(listNewValues([], {certificates: [certificate, renewal]})).toEqual([]);
  });
});

test('two endorsements of one certificate give the same plan in either order', () => {
  const operations = [
    {certificateId: certificate.id, ...NEXT_WINDOW},
    {certificateId: certificate.id},
  ];
  expect(planChanges(operations)).toMatchObject({changes: [{after: MOVED_WINDOW}], warnings: []});
  expect(planChanges(operations.toReversed())).toEqual(planChanges(operations));
});
