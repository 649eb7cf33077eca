/** Removes `value` from `values` when it is present, and appends it when it is not. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}

export function getId({id}: {id: string}): string {
  return id;
}

export function findById<Item extends {id: string}>(
  items: readonly Item[] | undefined,
  id: string | null | undefined,
): Item | undefined {
  return items?.find(item => item.id === id);
}
