import {expect, test} from 'vitest';

import {getDeadlineKey, listDeadlines} from '../src';
import {
  buildCertificate,
  buildContinuousItem,
  buildRecommendation,
  buildRecords,
  buildSurvey,
} from './fixtures';

test('deadlines of every kind are sorted by due date', () => {
  const survey = buildSurvey({dueDate: '2028-01-01'});
  const records = buildRecords({
    certificates: [buildCertificate({expiryDate: '2029-01-01'})],
    periodicalSurveys: [survey],
    continuousItems: [buildContinuousItem({surveyId: survey.id, dueDate: '2030-01-01'})],
    recommendations: [buildRecommendation({dueDate: '2027-01-01'})],
  });
  expect(listDeadlines(records)).toMatchObject([
    {kind: 'recommendation', dueDate: '2027-01-01', title: 'R1: Renew the hatch seal'},
    {kind: 'periodical_survey', dueDate: '2028-01-01', itemId: survey.id},
    {kind: 'certificate', dueDate: '2029-01-01', title: 'Load Line'},
    {kind: 'continuous_items', dueDate: '2030-01-01', itemId: survey.id},
  ]);
});

test.each([
  ['a withdrawn certificate', {certificates: [buildCertificate({status: 'withdrawn'})]}],
  ['a replaced certificate', {certificates: [buildCertificate({replacedById: 'renewal'})]}],
  ['a draft certificate', {certificates: [buildCertificate({draft: true})]}],
  ['a certificate with no expiry', {certificates: [buildCertificate({expiryDate: null})]}],
  ['a survey with no next date', {periodicalSurveys: [buildSurvey()]}],
  ['a draft survey', {periodicalSurveys: [buildSurvey({draft: true, dueDate: '2028-01-01'})]}],
  ['a memorandum', {recommendations: [buildRecommendation({kind: 'memorandum'})]}],
  ['a cleared recommendation', {recommendations: [buildRecommendation({status: 'cleared'})]}],
  ['a draft recommendation', {recommendations: [buildRecommendation({draft: true})]}],
  ['an undated recommendation', {recommendations: [buildRecommendation({dueDate: null})]}],
])('%s is no deadline', (_, lists) => {
  expect(listDeadlines(buildRecords(lists))).toEqual([]);
});

test.each(['suspended', 'expired'])('a certificate marked %s stays a deadline', status => {
  const records = buildRecords({certificates: [buildCertificate({status})]});
  expect(listDeadlines(records)).toMatchObject([{certificateStatus: status}]);
});

test('continuous items form one deadline per due date', () => {
  const survey = buildSurvey();
  const continuousItems = ['2028-01-01', '2027-01-01', '2028-01-01'].map(dueDate =>
    buildContinuousItem({surveyId: survey.id, dueDate}),
  );
  expect(listDeadlines(buildRecords({periodicalSurveys: [survey], continuousItems}))).toMatchObject(
    [
      {dueDate: '2027-01-01', itemCount: 1},
      {dueDate: '2028-01-01', itemCount: 2},
    ],
  );
});

test('a survey and its items due on one day have different keys', () => {
  const survey = buildSurvey({dueDate: '2028-01-01'});
  const continuousItems = [buildContinuousItem({surveyId: survey.id, dueDate: '2028-01-01'})];
  const deadlines = listDeadlines(buildRecords({periodicalSurveys: [survey], continuousItems}));
  expect(new Set(deadlines.map(getDeadlineKey)).size).toBe(2);
});

test('a long recommendation is truncated between code points', () => {
  const recommendations = [buildRecommendation({text: '🚢'.repeat(121)})];
  expect(listDeadlines(buildRecords({recommendations}))[0].title).toBe(`R1: ${'🚢'.repeat(120)}…`);
});
