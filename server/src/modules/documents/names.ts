/** Two names are the same when their keys are equal. */
export function toNameKey(name: string): string {
  return name.toLowerCase().normalize('NFC');
}

/** Returns the lower-case extension without its dot. Trailing dots and spaces are ignored, as Windows ignores them. */
export function getExtension(name: string): string {
  return /\.([^.\s]+)[.\s]*$/.exec(name)?.[1]?.toLowerCase() ?? '';
}
