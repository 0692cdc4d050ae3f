/** Only the server writes metrics whose key has this prefix. */
export const BUILT_IN_PREFIX = 'builtin.';

export const OPEN_TASKS_KEY = `${BUILT_IN_PREFIX}tasks.open`;
export const OVERDUE_TASKS_KEY = `${BUILT_IN_PREFIX}tasks.overdue`;
export const COMPLETED_TASKS_KEY = `${BUILT_IN_PREFIX}tasks.completed`;

export function getSpendKey(currency: string): string {
  return `${BUILT_IN_PREFIX}spend.${currency}`;
}

export function isBuiltInKey(metricKey: string): boolean {
  return metricKey.startsWith(BUILT_IN_PREFIX);
}
