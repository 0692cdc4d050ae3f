/** Two names in a folder are the same when their keys are equal. */
export function toNameKey(name: string): string {
  return name.trim().toLowerCase().normalize('NFC');
}

/** `extension` includes its dot, and is empty when the name has none. */
export function splitDocumentName(name: string): {baseName: string; extension: string} {
  const [, baseName = name, extension = ''] = /^(.+)(\.[a-z0-9]{1,10})$/i.exec(name) ?? [];
  return {baseName, extension};
}

/** "Report.pdf" gives "Report (2).pdf", which gives "Report (3).pdf". */
export function incrementNameSuffix(name: string): string {
  const {baseName, extension} = splitDocumentName(name);
  const [, stem = baseName, copyNumber = '1'] = /^(.+) \((\d{1,3})\)$/.exec(baseName) ?? [];
  return `${stem} (${Number(copyNumber) + 1})${extension}`;
}
