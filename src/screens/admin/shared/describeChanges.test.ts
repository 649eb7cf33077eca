import {describeChanges} from './describeChanges';

test('an id is left out when the name of its record is there', () => {
  const before = {ownerCompanyId: 'a', ownerCompanyName: 'Seller'};
  const after = {ownerCompanyId: 'b', ownerCompanyName: 'Buyer'};

  expect(describeChanges({before, after})).toEqual([
    {field: 'ownerCompanyName', beforeText: 'Seller', afterText: 'Buyer'},
  ]);
});

test('a changed link without a name is described in words', () => {
  expect(describeChanges({before: {certificateId: 'a'}, after: {certificateId: 'b'}})).toEqual([
    {field: 'certificateId', beforeText: null, afterText: 'Moves to another certificate'},
  ]);
});

test('a deletion has only earlier values, without internal fields', () => {
  expect(describeChanges({before: {flagCode: 'MT', sha256: 'ab12'}, after: null})).toEqual([
    {field: 'flagCode', beforeText: 'Malta', afterText: null},
  ]);
});

test.each([
  ['Hull\nDeck sound\nRudder', 'Hull\nDeck wasted\nRudder', 'Deck sound', 'Deck wasted'],
  ['Hull', 'Hull\nDeck', '–', 'Deck'],
  ['Hull\nDeck', 'Deck\nHull', 'Hull\nDeck', 'Deck\nHull'],
])('a change from %j to %j reads %j to %j', (before, after, beforeText, afterText) => {
  expect(describeChanges({before: {text: before}, after: {text: after}})).toEqual([
    {field: 'text', beforeText, afterText},
  ]);
});
