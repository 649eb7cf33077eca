import type {ShipRecords} from '@keelmark/core';

import {
  buildCertificate,
  buildContinuousItem,
  buildPeriodicalSurvey,
  buildRecommendation,
  getRelativeDate,
} from './builders';
import {SEED_IDS} from './seedConstants';

const {albatross, bittern, dunlin} = SEED_IDS;
const IN_DRAFT_VISIT = {shipId: albatross, visitId: SEED_IDS.draftVisit, draft: true};

function createCertificates(): ShipRecords['certificates'] {
  return [
    buildCertificate({
      id: SEED_IDS.classCertificate,
      shipId: albatross,
      title: 'Certificate of Class',
      kind: 'class',
      expiryDate: getRelativeDate(1000),
      lastEndorsedDate: getRelativeDate(-60),
      documentId: SEED_IDS.certificateCopy,
    }),
    buildCertificate({shipId: albatross, title: 'Tonnage Certificate'}),
    buildCertificate({
      ...IN_DRAFT_VISIT,
      title: 'Short-term Load Line Certificate',
      expiryDate: getRelativeDate(5),
    }),
    buildCertificate({
      shipId: bittern,
      title: 'Safety Radio Certificate',
      expiryDate: getRelativeDate(-1),
    }),
    buildCertificate({
      shipId: dunlin,
      title: 'Certificate of Class',
      kind: 'class',
      expiryDate: getRelativeDate(500),
      status: 'suspended',
    }),
  ];
}

function createRecommendations(): ShipRecords['recommendations'] {
  return [
    buildRecommendation({
      shipId: albatross,
      number: 'R-01',
      text: 'Renew the port windlass brake lining.',
      imposedDate: getRelativeDate(-400),
      status: 'cleared',
      clearedDate: getRelativeDate(-60),
    }),
    buildRecommendation({
      shipId: albatross,
      number: 'R-02',
      text: 'Renew the wasted air pipe heads.',
      dueDate: getRelativeDate(20),
    }),
    buildRecommendation({
      shipId: albatross,
      number: 'M-01',
      kind: 'memorandum',
      text: 'An engine power limitation is fitted.',
    }),
    buildRecommendation({
      ...IN_DRAFT_VISIT,
      number: 'R-03',
      text: 'Crop and renew the cracked side shell.',
      dueDate: getRelativeDate(3),
    }),
    buildRecommendation({
      shipId: bittern,
      number: 'R-07',
      text: 'Fair the indented sheer strake at the next dry-docking.',
    }),
  ];
}

export function createSeedRecords(): ShipRecords {
  const machinerySurvey = buildPeriodicalSurvey({
    shipId: albatross,
    name: 'Continuous machinery survey',
    continuous: true,
  });
  const machineryItem = {surveyId: machinerySurvey.id, dueDate: getRelativeDate(200)};
  return {
    certificates: createCertificates(),
    recommendations: createRecommendations(),
    periodicalSurveys: [
      buildPeriodicalSurvey({
        shipId: albatross,
        name: 'Intermediate survey',
        dueDate: getRelativeDate(10),
        windowStart: getRelativeDate(-5),
        windowEnd: getRelativeDate(10),
      }),
      buildPeriodicalSurvey({
        shipId: albatross,
        name: 'Bottom survey',
        lastDate: getRelativeDate(-400),
        dueDate: getRelativeDate(695),
      }),
      machinerySurvey,
    ],
    continuousItems: [
      buildContinuousItem({
        ...machineryItem,
        code: 'ME-120',
        description: 'Main engine turbocharger',
        lastCreditedDate: getRelativeDate(-1626),
      }),
      buildContinuousItem({...machineryItem, code: 'PU-310', description: 'Fire pump'}),
    ],
  };
}
