import {createRequiredRule, type TextRule} from './fieldRules';

const nameCollator = new Intl.Collator(undefined, {numeric: true, sensitivity: 'base'});

export function compareNames(firstName: string, secondName: string): number {
  return nameCollator.compare(firstName, secondName);
}

/** Two names in a folder are the same when their keys are equal. */
export function toNameKey(name: string): string {
  return name.trim().toLowerCase().normalize('NFC');
}

/** `extension` includes its dot, and is empty when the name has none. */
export function splitDocumentName(name: string): {baseName: string; extension: string} {
  const [, baseName = name, extension = ''] = /^(.+)(\.\d?[a-z][a-z0-9]{0,9})$/i.exec(name) ?? [];
  return {baseName, extension};
}

/** "Report.pdf" gives "Report (2).pdf", which gives "Report (3).pdf". */
export function incrementNameSuffix(name: string): string {
  const {baseName, extension} = splitDocumentName(name);
  const [, stem = baseName, copyNumber = '1'] = /^(.+) \((\d{1,3})\)$/.exec(baseName) ?? [];
  return `${stem} (${Number(copyNumber) + 1})${extension}`;
}

/** The extension decides how a file is previewed and opened, so a typed name keeps that of `originalName`. */
export function keepExtension(typedName: string, originalName: string): string {
  const name = typedName.trim();
  const {extension} = splitDocumentName(originalName);
  return hasExtension(name, extension) ? name : name + extension;
}

export function hasExtension(name: string, extension: string): boolean {
  const normalizeEnding = (text: string): string => text.toLowerCase().replace(/\.jpeg$/, '.jpg');
  return normalizeEnding(name).endsWith(normalizeEnding(extension));
}

export function createDocumentNameRule(originalName: string): TextRule {
  const validateName = createRequiredRule('Enter a name.');
  return typedName => validateName(typedName) ?? validateName(keepExtension(typedName, originalName));
}
