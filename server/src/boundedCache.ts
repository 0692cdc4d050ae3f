export interface BoundedCache<Value> {
  get(key: string): Value | undefined;
  set(key: string, value: Value): void;
}

/** A cache that empties itself when it is full. It suits values that are cheap to compute again. */
export function createBoundedCache<Value>(maxEntryCount: number): BoundedCache<Value> {
  const valuesByKey = new Map<string, Value>();
  return {
    get: key => valuesByKey.get(key),
    set(key, value) {
      if (valuesByKey.size >= maxEntryCount && !valuesByKey.has(key)) {
        valuesByKey.clear();
      }
      valuesByKey.set(key, value);
    },
  };
}
