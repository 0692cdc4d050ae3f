import {z} from 'zod';
import type {RequestContext} from '../../context.ts';
import {searchSourceEnum, type SearchSourceName} from '../../db/schema/search.ts';
import {decodeCursor, instantCursorSchema, toPage, type Page} from '../../http/pagination.ts';
import {findEntries, type Entry} from './findEntries.ts';
import {parsePhrases, toLikePatterns} from './phrases.ts';
import type {SearchQuery, SearchResult} from './schemas.ts';
import {highlightTargets} from './snippets.ts';
import {SEARCH_SOURCES} from './sources.ts';
import type {Target} from './targets.ts';

const SOURCE_NAMES = searchSourceEnum.enumValues;

const cursorSchema = z.tuple([z.enum(SOURCE_NAMES), instantCursorSchema]);

interface Hit extends Entry {
  source: SearchSourceName;
}

/** Returns up to `limit + 1` hits. Sources are read one after another, so that a search holds one connection. */
async function findHits(context: RequestContext, query: SearchQuery, phrases: string[]): Promise<Hit[]> {
  const {limit, limitPerType = Infinity} = query;
  const [firstSource, lastSortKey] = decodeCursor(cursorSchema, query.cursor) ?? [SOURCE_NAMES[0]];
  const hits: Hit[] = [];
  for (const source of SOURCE_NAMES.slice(SOURCE_NAMES.indexOf(firstSource))) {
    const {targetType} = SEARCH_SOURCES[source];
    const typeHitCount = hits.filter(hit => SEARCH_SOURCES[hit.source].targetType === targetType).length;
    const remainingCount = Math.min(limit + 1 - hits.length, limitPerType - typeHitCount);
    if (remainingCount > 0 && targetType === (query.targetType ?? targetType)) {
      const entries = await findEntries(context, {
        source,
        phrases,
        lastSortKey: source === firstSource ? lastSortKey : undefined,
        limit: remainingCount,
      });
      hits.push(...entries.map(entry => ({...entry, source})));
    }
  }
  return hits;
}

async function loadHitTargets(context: RequestContext, hits: Hit[], phrases: string[]): Promise<Target[]> {
  const targets: Target[] = [];
  for (const source of new Set(hits.map(hit => hit.source))) {
    const ids = hits.filter(hit => hit.source === source).map(hit => hit.targetId);
    const sourceTargets = await SEARCH_SOURCES[source].loadTargets(context, ids, toLikePatterns(phrases));
    targets.push(...sourceTargets.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id)));
  }
  return targets;
}

export async function listSearchResults(context: RequestContext, query: SearchQuery): Promise<Page<SearchResult>> {
  const phrases = await parsePhrases(context.db, query.query);
  const hits = phrases.length > 0 ? await findHits(context, query, phrases) : [];
  const page = toPage(hits, query.limit, hit => [hit.source, [hit.sortAt, hit.targetId]]);
  const targets = await loadHitTargets(context, page.items, phrases);
  return {
    items: await highlightTargets(context.db, targets, phrases),
    nextCursor: query.limitPerType ? null : page.nextCursor,
  };
}
