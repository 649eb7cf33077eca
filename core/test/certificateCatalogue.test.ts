import {expect, test} from 'vitest';

import {CERTIFICATE_CATALOGUE, ENDORSING_CYCLE_KINDS, findCatalogueEntry} from '../src';

function listShortNames(predicate) {
  return CERTIFICATE_CATALOGUE.filter(predicate).map(({shortName}) => shortName);
}

test('each of the 13 usual certificates is found by its own title', () => {
  expect(CERTIFICATE_CATALOGUE).toHaveLength(13);
  expect(CERTIFICATE_CATALOGUE.map(({title}) => findCatalogueEntry(title))).toEqual(
    CERTIFICATE_CATALOGUE,
  );
});

test('only the tonnage certificate lacks a five-year term and a renewal survey', () => {
  expect(listShortNames(({termMonths}) => termMonths !== 60)).toEqual(['Tonnage']);
  expect(listShortNames(({cycleKinds}) => !cycleKinds.includes('renewal'))).toEqual(['Tonnage']);
});

test('the audited certificates are SMC, ISSC and MLC', () => {
  expect(listShortNames(({cycleKinds}) => cycleKinds.includes('audit_intermediate'))).toEqual([
    'SMC',
    'ISSC',
    'MLC',
  ]);
});

test('no certificate has two sources for its endorsement window', () => {
  expect(
    listShortNames(({cycleKinds}) =>
      ENDORSING_CYCLE_KINDS.every(kind => cycleKinds.includes(kind)),
    ),
  ).toEqual([]);
});
