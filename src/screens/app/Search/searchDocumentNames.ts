import type {Document, DocumentSearchResult, TextRange} from '../../../api/generated';
import {normalizeForSearch} from '../../../utils/text';

/** A character with its combining accents. */
const CHARACTER_CLUSTER = /[\s\S][\u0300-\u036f]*/gu;

/** Returns the range of `text` that contains `normalizedWord` once it is normalised. */
function findMatchRange(text: string, normalizedWord: string): TextRange | undefined {
  const clusters = text.match(CHARACTER_CLUSTER) ?? [];
  const normalizedClusters = clusters.map(normalizeForSearch);
  const matchIndex = normalizedClusters.join('').indexOf(normalizedWord);
  if (matchIndex < 0) {
    return undefined;
  }
  const range = {start: 0, end: 0};
  let normalizedOffset = 0;
  clusters.forEach((cluster, index) => {
    range.end += normalizedOffset < matchIndex + normalizedWord.length ? cluster.length : 0;
    normalizedOffset += normalizedClusters[index]?.length ?? 0;
    range.start += normalizedOffset <= matchIndex ? cluster.length : 0;
  });
  return range;
}

/** Returns the `documents` whose name contains every word of `query`, newest first. */
export function searchDocumentNames(documents: Document[], query: string): DocumentSearchResult[] {
  const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  return documents
    .map(({id, name, folderId, currentVersion, updatedAt}): DocumentSearchResult => ({
      targetType: 'document',
      id,
      title: name,
      titleMatches: words
        .flatMap(word => findMatchRange(name, word) ?? [])
        .sort((first, second) => first.start - second.start),
      snippet: '',
      snippetMatches: [],
      isAttachment: folderId === null,
      currentVersion,
      updatedAt,
    }))
    .filter(result => result.titleMatches.length === words.length)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}
