import {randomUUID} from 'node:crypto';

function createBuilder(defaults) {
  return (fields = {}) => ({id: randomUUID(), version: 1, ...defaults, ...fields});
}

export const buildCertificate = createBuilder({
  title: 'Load Line',
  kind: 'statutory',
  issueDate: '2025-06-15',
  expiryDate: '2030-06-15',
  lastEndorsedDate: null,
  windowStart: null,
  windowEnd: null,
  status: 'valid',
  visitId: null,
  replacesId: null,
  replacedById: null,
  draft: false,
});

export const buildSurvey = createBuilder({
  name: 'Annual',
  lastDate: null,
  dueDate: null,
  windowStart: null,
  windowEnd: null,
  certificateId: null,
});

export const buildContinuousItem = createBuilder({
  code: 'M1',
  description: 'Main bearing',
  lastCreditedDate: null,
  dueDate: '2027-09-15',
});

export const buildRecommendation = createBuilder({
  number: 'R1',
  kind: 'recommendation',
  text: 'Renew the hatch seal',
  imposedDate: '2026-01-10',
  dueDate: '2027-09-15',
  status: 'open',
  clearedDate: null,
  draft: false,
});

export const buildOperation = createBuilder({
  result: 'completed',
  surveyId: null,
  continuousItemId: null,
  certificateId: null,
  recommendationId: null,
  nextDueDate: null,
  nextWindowStart: null,
  nextWindowEnd: null,
});

export function buildRecords(lists = {}) {
  return {
    certificates: [],
    periodicalSurveys: [],
    continuousItems: [],
    recommendations: [],
    ...lists,
  };
}
