import {sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/database.ts';

/** Quotation marks and sentence punctuation, in their folded forms. */
const SURROUNDING_PUNCTUATION = /^( ["'(<,])+|( ["')>,.;:!?\u060C\u061F])+$/g;

/**
 * Returns each word of `query` as a phrase: its tokens after `to_search_text`, which must occur in that order.
 * "PO-12" becomes " po - 12". The longest phrase is first, since it says most about where the match is.
 */
export async function parsePhrases(db: Database, query: string): Promise<string[]> {
  const {rows} = await db.execute<{phrase: string}>(
    sql`select to_search_text(word) as phrase from unnest(${sql.param(query.split(/\s+/))}::text[]) word`,
  );
  const phrases = rows.map(({phrase}) => phrase.replace(SURROUNDING_PUNCTUATION, '') || phrase).filter(Boolean);
  return [...new Set(phrases)].sort((first, second) => second.length - first.length);
}

/** An array with one LIKE pattern for each of `phrases`. */
export function toLikePatterns(phrases: string[]): SQL {
  const patterns = phrases.map(phrase => `%${phrase.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`${sql.param(patterns)}::text[]`;
}
