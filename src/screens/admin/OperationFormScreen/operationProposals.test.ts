import {listOperationTargets, NO_DATES, proposeEndorsementDates} from './operationProposals';

const VISIT = {id: 'visit', date: '2027-04-01', operations: []};
const CERTIFICATE = {
  id: 'class',
  title: 'Certificate of Class',
  expiryDate: '2030-06-15',
  replacesId: null,
};
const ANNUAL = {id: 'annual', name: 'Annual', cycleKind: 'annual', certificateId: 'class'};

function buildRecords(lists) {
  return {
    certificates: [CERTIFICATE],
    periodicalSurveys: [],
    continuousItems: [],
    recommendations: [],
    ...lists,
  };
}

function listTargets(lists, visit = VISIT) {
  return listOperationTargets(buildRecords(lists), visit);
}

test('an annual survey endorses its certificate and follows the anniversary', () => {
  expect(listTargets({periodicalSurveys: [ANNUAL]})).toMatchObject([
    {
      targetIds: {surveyId: 'annual', certificateId: 'class'},
      dates: {windowStart: '2028-03-15', windowEnd: '2028-09-15', dueDate: '2028-09-15'},
    },
  ]);
});

test('a bottom survey endorses nothing and counts from the visit', () => {
  expect(listTargets({periodicalSurveys: [{...ANNUAL, cycleKind: 'bottom'}]})).toMatchObject([
    {targetIds: {certificateId: null}, dates: {dueDate: '2030-04-01'}},
  ]);
});

test('a survey without a cycle has no proposal', () => {
  expect(listTargets({periodicalSurveys: [{...ANNUAL, cycleKind: null}]})).toMatchObject([
    {dates: NO_DATES},
  ]);
});

test('a survey follows the renewal that the same visit issues', () => {
  const renewal = {id: 'new', visitId: 'visit', replacesId: 'class', expiryDate: '2032-04-01'};

  expect(
    listTargets({certificates: [CERTIFICATE, renewal], periodicalSurveys: [ANNUAL]}),
  ).toMatchObject([{targetIds: {certificateId: null}, dates: {dueDate: '2028-07-01'}}]);
});

test('recommendations are offered unless cleared elsewhere or drafted in another visit', () => {
  const recommendations = [
    {id: 'open', status: 'open'},
    {id: 'cleared here', status: 'cleared'},
    {id: 'cleared elsewhere', status: 'cleared'},
    {id: 'own draft', status: 'open', draft: true, visitId: 'visit'},
    {id: 'other draft', status: 'open', draft: true, visitId: 'other'},
  ];
  const visit = {...VISIT, operations: [{recommendationId: 'cleared here'}]};

  expect(listTargets({recommendations}, visit).map(({id}) => id)).toEqual([
    'open',
    'cleared here',
    'own draft',
  ]);
});

test.each([
  ['the catalogue', 'Certificate of Class', [], '2028-09-15'],
  ['its annual survey', 'Fitness', [ANNUAL], '2028-09-15'],
  ['nothing', 'Fitness', [], null],
])(
  'the window of a certificate whose cycle is known from %s',
  (_, title, periodicalSurveys, windowEnd) => {
    const records = buildRecords({certificates: [{...CERTIFICATE, title}], periodicalSurveys});

    expect(proposeEndorsementDates('class', records, VISIT)).toMatchObject({
      windowEnd,
      dueDate: null,
    });
  },
);
