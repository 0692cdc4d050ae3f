const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Doubles with each failure. The jitter keeps devices from returning all at once after a server restart. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
