type Values = Record<string, unknown>;

/** Compares only what `value` specifies, so a stored item's extra fields, such as ids, are ignored. */
function isSameValue(value: unknown, stored: unknown): boolean {
  if (Array.isArray(value) && Array.isArray(stored)) {
    return (
      value.length === stored.length &&
      value.every((item, index) => isSameValue(item, stored[index]))
    );
  }
  if (value && stored && typeof value === 'object') {
    return Object.entries(value).every(([field, item]) =>
      isSameValue(item, (stored as Values)[field]),
    );
  }
  return (value ?? '') === (stored ?? '');
}

/** Picks the fields of `values` that differ from those of `record`. */
export function pickChangedValues(values: object, record: object): Values {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => !isSameValue(value, (record as Values)[field]),
    ),
  );
}

/** Compares two edits of `base`, field by field. */
export function mergeValues(base: Values, own: Values, other: Values) {
  const ownChanges = pickChangedValues(own, base);
  const otherChanges = Object.entries(pickChangedValues(pickChangedValues(other, base), own));
  return {
    /** The values that only `other` has changed. */
    adoptedValues: Object.fromEntries(otherChanges.filter(([field]) => !(field in ownChanges))),
    /** The fields that both have changed, to different values. */
    conflictingFields: otherChanges.map(([field]) => field).filter(field => field in ownChanges),
  };
}

/** Takes the fields that `defaults` names from `record`, where it has them. */
export function pickFormValues<Defaults extends object>(
  defaults: Defaults,
  record: object | undefined,
): Defaults {
  const storedEntries = Object.entries(record ?? {}).filter(([field]) => field in defaults);
  return {...defaults, ...Object.fromEntries(storedEntries)};
}
