import {buildFleetRows} from './fleetRows';

const TODAY = '2030-03-01';

function listOrderedNames(...ships) {
  const defaults = {windows: [], earliestDueDate: null, endorsementDueDate: null, inspection: null};
  return buildFleetRows(
    ships.map(ship => ({...defaults, ...ship})),
    TODAY,
  ).map(({ship}) => ship.name);
}

test('a ship due tomorrow precedes one whose window has months left', () => {
  const windows = [{start: '2030-02-01', end: '2030-08-01'}];

  expect(
    listOrderedNames(
      {name: 'In window', earliestDueDate: '2030-08-01', windows},
      {name: 'Due soon', earliestDueDate: '2030-03-02'},
    ),
  ).toEqual(['Due soon', 'In window']);
});

test('a ship with an alert precedes one with an earlier due date', () => {
  expect(
    listOrderedNames(
      {name: 'Due soon', earliestDueDate: '2030-03-02'},
      {name: 'Suspended', earliestDueDate: '2031-01-01', classStatus: 'suspended'},
    ),
  ).toEqual(['Suspended', 'Due soon']);
});

test('a ship with no due dates is last', () => {
  expect(listOrderedNames({name: 'Undated'}, {name: 'OK', earliestDueDate: '2034-01-01'})).toEqual([
    'OK',
    'Undated',
  ]);
});
