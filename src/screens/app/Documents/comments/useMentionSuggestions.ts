import type {UserReference} from '../../../../api/generated';
import {useDocumentReaders} from '../../../../hooks/queries/documentAccess';
import {useCurrentUser} from '../../../../hooks/useCurrentUser';
import {suggestUsers} from '../../../../utils/mentions';

/** Suggests the document's readers. The server is searched only when they do not fit in one cached page. */
export function useMentionSuggestions(documentId: string, query: string | undefined): UserReference[] {
  const user = useCurrentUser();
  const firstPageQuery = useDocumentReaders(documentId, '');
  const searchQuery = useDocumentReaders(documentId, firstPageQuery.hasNextPage ? (query ?? '') : '');
  const readers = searchQuery.data ?? firstPageQuery.data ?? [];
  return query === undefined ? [] : suggestUsers(readers, query).filter(reader => reader.id !== user.id);
}
