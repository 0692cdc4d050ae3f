import type {Document, DocumentSort} from '../api/generated';
import {compareNames} from './documentNames';

const COMPARATORS: Record<DocumentSort, (first: Document, second: Document) => number> = {
  newest: (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  oldest: (first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt),
  name: (first, second) => compareNames(first.name, second.name),
};

export function sortDocuments(documents: Document[], sort: DocumentSort): Document[] {
  return [...documents].sort(COMPARATORS[sort]);
}
