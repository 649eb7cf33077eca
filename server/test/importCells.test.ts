import {CLASS_STATUSES, FLAG_CODES} from '@keelmark/core';
import {describe, expect, it} from 'vitest';

import {createCellReader} from '../src/imports/parsing/cellValues';
import {decideDateOrder} from '../src/imports/parsing/dates';
import {RowError} from '../src/imports/rows';

function readCell(type, cell) {
  const field = {name: 'field', heading: 'Field', type, enumValues: CLASS_STATUSES};
  return createCellReader(field, 'dmy')(cell);
}

describe('a cell', () => {
  it.each([
    ...['IMO 9074729', '9074729.0', '9,074,729', '9.074.729', '9.074729E+06'].map(cell => [
      'imoNumber',
      cell,
      '9074729',
    ]),
    ...['56068', '56,068', '56 068', "56'068", '56068.0', '56,068.00', '56.068,00'].map(cell => [
      'integer',
      cell,
      56068,
    ]),
    ...[
      '2030-06-05',
      '2030/6/5',
      '20300605',
      '2030-06-05 00:00:00',
      '2030-06-05T00:00:00.000Z',
      '5.6.2030',
      '5 June 2030',
      '05-JUN-2030',
      'June 5th, 2030',
      'Wednesday, 5 June 2030',
      '47639',
    ].map(cell => ['date', cell, '2030-06-05']),
    ['reference', '17.0', '17'],
    ['reference', '1,204', '1204'],
    ['reference', '007', '007'],
    ['reference', '17.1', '17.1'],
    ['reference', '12345678901234567890', '12345678901234567890'],
    ['enum', 'IN CLASS', 'in_class'],
    ['boolean', 'Yes', true],
    ['boolean', 'FALSE', false],
  ])('of type %s reads %j as %j', (type, cell, expected) => {
    expect(readCell(type, cell)).toBe(expected);
  });

  it.each([
    ['date', 'N/A'],
    ['date', 'No expiry'],
    ['integer', '-'],
    ['flag', 'Unknown'],
    ['flag', 'Not Known'],
    ['flag', '-'],
    ['text', 'Unknown'],
  ])('of type %s reads %j as empty', (type, cell) => {
    expect(readCell(type, cell)).toBeUndefined();
  });

  it.each([
    ['imoNumber', '9074728'],
    ['imoNumber', '9.07E+06'],
    ['integer', '56.068'],
    ['integer', '56.000'],
    ['integer', '1603.5'],
    ['integer', '56,06'],
    ['date', '30/02/2030'],
    ['date', '05/06/30'],
    ['date', 'June 2030'],
    ['date', '2030'],
    ['date', '2030-06-04T22:00:00Z'],
    ['date', 'Not issued'],
    ['date', '#N/A'],
    ['text', '#REF!'],
    ['enum', 'Laid up'],
    ['flag', 'Malta + Italy'],
    ['flag', 'Guyana False'],
    ['flag', 'Greece (Liberia)'],
    ['flag', 'Malta (ITA)'],
    ['flag', 'Korea'],
    ['flag', 'Congo'],
  ])('of type %s rejects %j by name', (type, cell) => {
    const result = readCell(type, cell);
    expect(result).toBeInstanceOf(RowError);
    expect(result.message).toContain(`"${cell}"`);
  });
});

describe('a flag', () => {
  it.each([
    ['mlt', 'MT'],
    ['Panama (PAN)', 'PA'],
    ['Morocco (MAR)', 'MA'],
    ['Portugal (MAR)', 'PT'],
    ['Portugal (MAR) (PMD)', 'PT'],
    ['Denmark (DIS) (DIS)', 'DK'],
    ['Norway (Int. Register)', 'NO'],
    ['St. Kitts-Nevis', 'KN'],
    ['St Vincent & The Grenadines', 'VC'],
    ['Marshall Is.', 'MH'],
    ['Republic of Liberia', 'LR'],
    ['Hong Kong, China', 'HK'],
    ["China, People's Republic Of", 'CN'],
    ['Republic of China', 'TW'],
    ['Korea (South)', 'KR'],
    ['Korea Democratic Republic', 'KP'],
    ['Curacao', 'CW'],
    ['U.K.', 'GB'],
  ])('%j is %s', (cell, expected) => {
    expect(readCell('flag', cell)).toBe(expected);
  });

  it('can be any ISO code', () => {
    expect(FLAG_CODES.map(code => readCell('flag', code))).toEqual(FLAG_CODES);
  });
});

describe("a column's date order", () => {
  it.each([
    [['12/01/2026', '12/31/2026'], undefined, 'mdy'],
    [['12/01/2026', '31/12/2026'], undefined, 'dmy'],
    [['12/01/2026'], 'mdy', 'mdy'],
    [['31/12/2026', '12/31/2026'], 'mdy', 'mdy'],
  ])('for %j with the requested order %s is %s', (cells, requestedOrder, expected) => {
    expect(decideDateOrder('Due', cells, requestedOrder)).toBe(expected);
  });

  it.each([
    [['12/01/2026', 'N/A', '2026-12-31'], undefined, 'can be read two ways'],
    [['12/01/2026', '31/02/2026'], undefined, 'can be read two ways'],
    [['31/12/2026', '12/31/2026'], undefined, 'both "31/12/2026" and "12/31/2026"'],
    [['12/01/2026', '12/31/2026'], 'dmy', 'does not fit the chosen order'],
  ])('for %j with the requested order %s is asked for', (cells, requestedOrder, message) => {
    expect(() => decideDateOrder('Due', cells, requestedOrder)).toThrow(message);
  });

  it('is not asked for when it makes no difference', () => {
    expect(() => decideDateOrder('Due', ['01/01/2026', '2026-02-03'], undefined)).not.toThrow();
  });
});
