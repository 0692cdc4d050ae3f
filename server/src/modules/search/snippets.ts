import type {Database} from '../../db/database.ts';
import {createRangeFinder, mergeRanges} from './matchRanges.ts';
import type {SearchResult, TextRange} from './schemas.ts';
import type {Target} from './targets.ts';

const SNIPPET_LENGTH = 160;
/** Short enough for the match to be within the two lines that a phone shows, in wide scripts too. */
const LEADING_CONTEXT_LENGTH = 24;
/** A passage keeps its start when no more precedes the match. In bytes, so that a wide character counts for more. */
const MAX_UNCUT_CONTEXT_SIZE_BYTES = 48;
const ELLIPSIS = '…';

const graphemeSegmenter = new Intl.Segmenter();

function getGraphemeStart(text: string, offset: number): number {
  return graphemeSegmenter.segment(text).containing(offset)?.index ?? text.length;
}

function getSnippetStart(passage: string, matchStart: number): number {
  const minStart = matchStart - LEADING_CONTEXT_LENGTH;
  if (minStart <= 0 || Buffer.byteLength(passage.slice(0, matchStart)) <= MAX_UNCUT_CONTEXT_SIZE_BYTES) {
    return 0;
  }
  const wordStart = passage.indexOf(' ', minStart - 1) + 1;
  return wordStart > 0 && wordStart <= matchStart ? wordStart : getGraphemeStart(passage, minStart);
}

/** Cuts `passage` around `anchorRange`. */
function createSnippet(
  passage: string,
  ranges: TextRange[],
  anchorRange = ranges[0],
): Pick<SearchResult, 'snippet' | 'snippetMatches'> {
  const start = getSnippetStart(passage, anchorRange?.start ?? 0);
  const end = getGraphemeStart(passage, start + SNIPPET_LENGTH);
  const prefix = start > 0 ? ELLIPSIS : '';
  const suffix = end < passage.length ? ELLIPSIS : '';
  const toSnippetOffset = (offset: number): number => Math.min(Math.max(offset, start), end) - start + prefix.length;
  return {
    snippet: prefix + passage.slice(start, end) + suffix,
    snippetMatches: mergeRanges(ranges)
      .map(range => ({start: toSnippetOffset(range.start), end: toSnippetOffset(range.end)}))
      .filter(range => range.start < range.end),
  };
}

export async function highlightTargets(db: Database, targets: Target[], phrases: string[]): Promise<SearchResult[]> {
  const singleLineTargets = targets.map(target => ({...target, passage: target.passage.replace(/\s+/g, ' ')}));
  const texts = singleLineTargets.flatMap(target => [target.title, target.passage]);
  const findRanges = await createRangeFinder(db, phrases, texts);
  return singleLineTargets.map(target => {
    // A message's title is its author's name, which is not searched.
    const titleRanges = findRanges(target.targetType === 'message' ? '' : target.title);
    const passageRanges = findRanges(target.passage);
    // The snippet shows a phrase that the title does not, if there is one.
    const [anchorRange] = passageRanges.filter((_ranges, index) => titleRanges[index]?.length === 0).flat();
    return {
      ...target,
      ...createSnippet(target.passage, passageRanges.flat(), anchorRange),
      titleMatches: mergeRanges(titleRanges.flat()),
    };
  });
}
