import {groupBy} from '@keelmark/core';

import {normalizeName, quoteValue, RowError, type FieldValue} from '../rows';

/**
 * Returns a function that gives the id of the one record of a ship with a label, and otherwise
 * throws a `RowError` on `field`. `noun` names such a record in the message.
 */
export function createReferenceResolver(
  records: readonly {id: string; shipId: string; label: string}[],
  field: string,
  noun: string,
): (shipId: string, label: FieldValue) => string {
  const recordsByKey = groupBy(records, ({shipId, label}) => shipId + normalizeName(label));
  return (shipId, label) => {
    const matches = recordsByKey.get(shipId + normalizeName(label));
    if (!matches) {
      throw new RowError(field, `This ship has no ${noun} ${quoteValue(label)}. Import it first`);
    }
    if (matches.length > 1) {
      throw new RowError(field, `This ship has more than one ${noun} ${quoteValue(label)}`);
    }
    return matches[0].id;
  };
}
