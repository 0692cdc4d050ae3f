/** Lists the key path of every value inside `input`, objects and arrays included. */
export function listKeyPaths(input) {
  if (typeof input !== 'object' || input === null) {
    return [];
  }
  return Object.entries(input).flatMap(([key, child]) => [
    [key],
    ...listKeyPaths(child).map(keyPath => [key, ...keyPath]),
  ]);
}

export function getValue(input, keyPath) {
  return keyPath.reduce((parent, key) => parent?.[key], input);
}

/** Returns a copy of `input` that has `value` at `keyPath`. */
export function replaceValue(input, [key, ...remainingKeys], value) {
  const child = remainingKeys.length === 0 ? value : replaceValue(input?.[key], remainingKeys, value);
  return Array.isArray(input) ? input.with(Number(key), child) : {...input, [key]: child};
}
