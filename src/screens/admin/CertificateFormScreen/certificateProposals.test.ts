import {listSurveyOffers, proposeEndorsementWindow, proposeExpiry} from './certificateProposals';

const TODAY = '2030-04-01';
const CLASS = {
  title: 'Certificate of Class',
  replacesId: null,
  issueDate: '2030-04-01',
  expiryDate: '2035-06-15',
  chosenCycleKinds: {},
};
const RENEWAL = {...CLASS, replacesId: 'old'};

function buildRecords(...periodicalSurveys) {
  return {certificates: [{id: 'old', expiryDate: '2030-06-15'}], periodicalSurveys};
}

function listDueDates(draft, records = buildRecords(), today = TODAY) {
  return listSurveyOffers(draft, records, today).map(({name, dates}) => [name, dates.dueDate]);
}

test.each([
  ['a catalogue certificate', CLASS, '2035-04-01'],
  ['a short name in capitals', {...CLASS, title: 'LOAD LINE'}, '2035-04-01'],
  ['a renewal within its window', RENEWAL, '2035-06-15'],
  ['an early renewal', {...RENEWAL, issueDate: '2030-03-14'}, '2035-03-14'],
  ['a tonnage certificate', {...CLASS, title: 'International Tonnage Certificate (1969)'}, null],
  ['an unknown title', {...CLASS, title: 'Deratting'}, null],
  ['an incomplete issue date', {...CLASS, issueDate: undefined}, null],
])('proposeExpiry for %s', (_, draft, expected) => {
  expect(proposeExpiry(draft, buildRecords())).toBe(expected);
});

describe('listSurveyOffers', () => {
  test("offers the catalogue's surveys", () => {
    expect(listDueDates(CLASS)).toEqual([
      ['Class annual survey', '2031-09-15'],
      ['Class intermediate survey', '2033-09-15'],
      ['Class renewal survey', '2035-06-15'],
      ['Class bottom survey', '2033-06-15'],
    ]);
  });

  test('offers none without an expiry', () => {
    expect(listDueDates({...CLASS, expiryDate: undefined})).toEqual([]);
  });

  test('leaves out the surveys that a stored certificate has', () => {
    const draft = {...CLASS, id: 'old', title: 'International Load Line Certificate'};
    const records = buildRecords({name: 'Annual', certificateId: 'old', cycleKind: 'annual'});

    expect(listDueDates(draft, records)).toEqual([['Load Line renewal survey', '2035-06-15']]);
  });

  test('a renewal takes over an unlinked survey that has the standard name', () => {
    const survey = {name: 'Class Renewal Survey', certificateId: null, cycleKind: null};

    const offers = listSurveyOffers(RENEWAL, buildRecords(survey), TODAY);

    expect(offers.filter(({existing}) => existing)).toMatchObject([
      {existing: survey, dates: {dueDate: '2035-06-15'}},
    ]);
  });

  test('a chosen survey is offered instead of the standard one of its cycle', () => {
    const records = buildRecords({id: 'hull', name: 'SS Hull', certificateId: null});

    expect(listDueDates({...RENEWAL, chosenCycleKinds: {hull: 'renewal'}}, records)).toEqual([
      ['SS Hull', '2035-06-15'],
      ['Class annual survey', '2031-09-15'],
      ['Class intermediate survey', '2033-09-15'],
      ['Class bottom survey', '2033-06-15'],
    ]);
  });

  test('proposes the annual window after the last endorsement, even when it has closed', () => {
    const draft = {...CLASS, lastEndorsedDate: '2031-06-01'};

    expect(listDueDates(draft, buildRecords(), '2034-01-01')[0]).toEqual([
      'Class annual survey',
      '2032-09-15',
    ]);
  });

  test.each([
    ['the last docking', undefined, '2031-02-28'],
    ['the visit that credits it', '2030-04-01', '2033-04-01'],
  ])('counts the bottom survey of a renewal from %s', (_, visitDate, expected) => {
    const records = buildRecords({
      name: 'Docking',
      certificateId: 'old',
      cycleKind: 'bottom',
      lastDate: '2028-02-29',
    });

    expect(listDueDates({...RENEWAL, visitDate}, records)).toContainEqual(['Docking', expected]);
  });
});

test.each([
  ['Certificate of Class', '2031-03-15', '2031-09-15'],
  ['Safety Management Certificate', '2032-06-15', '2033-06-15'],
  ['International Sewage Pollution Prevention Certificate', null, null],
])('the endorsement window of a %s is %s to %s', (title, windowStart, windowEnd) => {
  const offers = listSurveyOffers({...CLASS, title}, buildRecords(), TODAY);

  expect(proposeEndorsementWindow(offers)).toEqual({windowStart, windowEnd});
});
