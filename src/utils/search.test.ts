import {searchItems} from './search';

const NAMES = ['Sjøvik Star', 'Ægir', 'São Tomé', 'Łódź Trader', 'Kırklareli', 'Ωμέγα'];

test.each([
  ['sjovik', 'Sjøvik Star'],
  ['AEGIR', 'Ægir'],
  ['sao tome', 'São Tomé'],
  ['lodz', 'Łódź Trader'],
  ['kirk', 'Kırklareli'],
  ['ωμεγα', 'Ωμέγα'],
])('"%s" matches %s without its diacritics', (searchText, expectedName) => {
  expect(searchItems(NAMES, searchText, name => [name])).toEqual([expectedName]);
});

test('words match in any order and across fields', () => {
  const rows = [
    ['Eider Gas', 'Renew the fire pump'],
    ['Eider Gas', 'Repair the side shell'],
    ['Dovre Trader', 'Test the fire pump'],
  ];

  expect(searchItems(rows, ' pump  eider ', row => row)).toEqual([rows[0]]);
});
