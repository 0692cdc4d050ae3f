/** "2027-03-15" becomes "20270315", and "2027-03-15T09:30:00.000Z" becomes "20270315T093000Z". */
export function toBasicFormat(isoValue: string): string {
  return isoValue.replace(/[-:]|\.\d+/g, '');
}

export function formatUtcInstant(instant: Date): string {
  return toBasicFormat(instant.toISOString());
}

export function wrapComponent(name: string, lines: string[]): string[] {
  return [`BEGIN:${name}`, ...lines, `END:${name}`];
}
