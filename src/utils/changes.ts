/** Returns the fields of `values` that differ from `previousValues`. Fields are compared as JSON. */
export function pickChangedFields<Values extends object>(previousValues: Values, values: Values): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(previousValues[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
