import {MAX_NAME_LENGTH} from '../../limits.ts';

/** Two names are the same when their keys are equal. */
export function toNameKey(name: string): string {
  // A capital sigma has two lower-case forms, and the extension after it decides which one toLowerCase gives.
  return name.toLowerCase().replaceAll('ς', 'σ').normalize('NFC');
}

/** Returns the lower-case extension without its dot. Trailing dots and spaces are ignored, as Windows ignores them. */
export function getExtension(name: string): string {
  return /\.([^.\s]+)[.\s]*$/.exec(name)?.[1]?.toLowerCase() ?? '';
}

/** Inserts `suffix` before the extension, and shortens the rest to keep the name within its limit. */
export function addNameSuffix(name: string, suffix: string): string {
  const extension = /(?<=.)\.\w{1,10}$/.exec(name)?.[0] ?? '';
  const baseLength = Math.min(name.length, MAX_NAME_LENGTH - suffix.length) - extension.length;
  return name.slice(0, baseLength).replace(/\p{Surrogate}$/u, '') + suffix + extension;
}
