import {expect, test} from 'vitest';

import {imoNumberSchema, parseImoNumber} from '../src';

test.each(['9074729', 'IMO 9074729', 'imo9074729', ' 907 4729 ', 'ＩＭＯ　９０７４７２９'])(
  '"%s" is the ID number 9074729',
  input => {
    expect(parseImoNumber(input)).toBe('9074729');
    expect(imoNumberSchema.parse(input)).toBe('9074729');
  },
);

test.each(['9074728', '907472', '90747290', '907472X', '-9074729', 'IMO', ''])(
  '"%s" is an invalid ID number',
  input => {
    expect(parseImoNumber(input)).toBeNull();
    expect(imoNumberSchema.safeParse(input).error.issues[0].message).toBe('Invalid ID number');
  },
);
