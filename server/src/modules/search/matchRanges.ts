import {sql} from 'drizzle-orm';
import type {Database} from '../../db/database.ts';
import type {TextRange} from './schemas.ts';

/** A character with those that fold together with it: combining marks, Hangul jamo and half-width voicing marks. */
const CHARACTER_CLUSTER = /.[\p{M}\u1160-\u11FF\uFF9E\uFF9F]*/gsu;
const NON_ASCII_CHARACTER = /\P{ASCII}/u;
const TWO_WORD_CHARACTERS = /^[\d\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}]{2}/u;
const JOINED_WORD_BOUNDARY = /^\p{Ll}[\p{Lu}\d]/u;

/** Returns, for each phrase, the ranges of `text` that match it. */
type RangeFinder = (text: string) => TextRange[][];

interface FoldedText {
  foldedText: string;
  /** For each code unit of `foldedText`, the range of the original text that it came from. */
  sourceRanges: TextRange[];
}

/** PostgreSQL folds the non-ASCII characters, so that highlighting follows the same rules as matching. */
async function loadFoldings(db: Database, texts: string[]): Promise<Map<string, string>> {
  const clusters = texts
    .filter(text => NON_ASCII_CHARACTER.test(text))
    .flatMap(text => text.match(CHARACTER_CLUSTER) ?? [])
    .filter(cluster => NON_ASCII_CHARACTER.test(cluster));
  if (clusters.length === 0) {
    return new Map();
  }
  const {rows} = await db.execute<{original: string; folded: string}>(sql`
    select original, fold_search_text(original) as folded
    from unnest(${sql.param([...new Set(clusters)])}::text[]) original`);
  return new Map(rows.map(({original, folded}) => [original, folded]));
}

function foldText(text: string, foldings: Map<string, string>): FoldedText {
  let foldedText = '';
  let offset = 0;
  const sourceRanges: TextRange[] = [];
  for (const cluster of text.match(CHARACTER_CLUSTER) ?? []) {
    foldedText += foldings.get(cluster) ?? cluster.toLowerCase();
    while (sourceRanges.length < foldedText.length) {
      sourceRanges.push({start: offset, end: offset + cluster.length});
    }
    offset += cluster.length;
  }
  return {foldedText, sourceRanges};
}

function toPhraseRegExp(phrase: string): RegExp {
  const escapedPhrase = phrase.slice(1).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(escapedPhrase.replaceAll(' ', ' *'), 'g');
}

function isBetween(pairPattern: RegExp, text: string, offset: number): boolean {
  return offset > 0 && pairPattern.test(text.slice(offset - 1, offset + 1));
}

/** Creates a finder of `phrases` that works on any of `texts`. */
export async function createRangeFinder(db: Database, phrases: string[], texts: string[]): Promise<RangeFinder> {
  const foldings = await loadFoldings(db, texts);
  const regExps = phrases.map(toPhraseRegExp);
  return text => {
    const {foldedText, sourceRanges} = foldText(text, foldings);
    return regExps.map(regExp =>
      [...foldedText.matchAll(regExp)].flatMap(({index, 0: matchedText}) => {
        const start = sourceRanges[index]?.start ?? 0;
        const end = sourceRanges[index + matchedText.length - 1]?.end ?? 0;
        const isInsideWord =
          isBetween(TWO_WORD_CHARACTERS, foldedText, index) && !isBetween(JOINED_WORD_BOUNDARY, text, start);
        return isInsideWord ? [] : [{start, end}];
      }),
    );
  };
}

/** Sorts `ranges` and joins those that overlap or touch. */
export function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges.toSorted((first, second) => first.start - second.start)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.start <= previousRange.end) {
      previousRange.end = Math.max(previousRange.end, range.end);
    } else {
      mergedRanges.push({...range});
    }
  }
  return mergedRanges;
}
