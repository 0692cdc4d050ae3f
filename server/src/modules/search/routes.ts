import {createPageSchema} from '../../http/pagination.ts';
import {defineRoute} from '../../http/route.ts';
import {searchQuerySchema, searchResultSchema} from './schemas.ts';
import {listSearchResults} from './service.ts';

export const searchRoutes = [
  defineRoute({
    method: 'get',
    path: '/search',
    operationId: 'listSearchResults',
    summary: 'Search everything that the caller can open. Results are grouped by type, newest first',
    query: searchQuerySchema,
    response: createPageSchema('SearchResultPage', searchResultSchema),
    handle: (context, {query}) => listSearchResults(context, query),
  }),
];
