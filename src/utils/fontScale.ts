/** The largest font scale at which `textLength` characters fit a line that holds `lineLength` at a scale of 1. */
export function getMaxFontScale(textLength: number, lineLength: number): number {
  return Math.max(1, lineLength / textLength);
}
