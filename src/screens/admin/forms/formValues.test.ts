import {mergeValues, pickChangedValues, pickFormValues} from './formValues';

describe('pickChangedValues', () => {
  test.each([
    [null, undefined],
    ['', null],
    [[{question: 'Hull?'}], [{id: 'a', question: 'Hull?'}]],
  ])('treats %j as unchanged from %j', (value, stored) => {
    expect(pickChangedValues({value}, {value: stored})).toStrictEqual({});
  });

  test.each([
    [null, '2030-06-15'],
    [0, null],
    [false, true],
    [[], [{answer: 'yes'}]],
    [[{answer: 'no'}], [{answer: 'yes'}]],
  ])('treats %j as changed from %j', (value, stored) => {
    expect(pickChangedValues({value}, {value: stored})).toEqual({value});
  });
});

describe('mergeValues', () => {
  const base = {name: 'Petrel', yard: 'Ulsan'};

  test('adopts what only the other editor changed', () => {
    expect(mergeValues(base, {...base, name: 'Tern'}, {...base, yard: null})).toEqual({
      adoptedValues: {yard: null},
      conflictingFields: [],
    });
  });

  test('reports a field that both changed differently', () => {
    expect(mergeValues(base, {...base, yard: 'Kiel'}, {...base, yard: 'Gdansk'})).toEqual({
      adoptedValues: {},
      conflictingFields: ['yard'],
    });
  });

  test('reports no conflict when both made the same change', () => {
    const edited = {...base, yard: 'Kiel'};
    expect(mergeValues(base, edited, edited).conflictingFields).toEqual([]);
  });
});

describe('pickFormValues', () => {
  test("takes only the form's fields, and prefers a stored null to a default", () => {
    expect(pickFormValues({role: 'owner', reason: null}, {id: 'a', role: null})).toEqual({
      role: null,
      reason: null,
    });
  });

  test('returns the defaults for a new record', () => {
    expect(pickFormValues({role: 'owner'}, undefined)).toEqual({role: 'owner'});
  });
});
