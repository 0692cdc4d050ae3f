import type {ReactElement} from 'react';
import type {Document} from '../../../../api/generated';
import type {ListQueryState} from '../../../../components/states/QueryList';
import {useDocumentComments} from '../../../../hooks/queries/documentComments';
import {useDocumentActivity, useDocumentVersions} from '../../../../hooks/queries/documents';
import type {DocumentSection} from '../../../../types/navigation/documents';
import CommentRow from '../comments/CommentRow';
import {toListEntries, type ListEntry} from '../listEntries';
import {collapseRepeats} from './activityLabels';
import ActivityRow from './ActivityRow';
import VersionRow from './VersionRow';

/** Fetches the rows of `section` only. */
export function useSectionEntries(document: Document, section: DocumentSection): ListQueryState<ListEntry> {
  const versionsQuery = useDocumentVersions(document.id, section === 'versions');
  const commentsQuery = useDocumentComments(document.id, section === 'comments');
  const activityQuery = useDocumentActivity(document.id, section === 'activity');

  function toEntriesQuery<Item extends {id: string}>(
    query: ListQueryState<Item>,
    renderItem: (item: Item) => ReactElement,
  ): ListQueryState<ListEntry> {
    return {...query, data: query.data && toListEntries(section, query.data, renderItem)};
  }

  switch (section) {
    case 'versions':
      return toEntriesQuery(versionsQuery, version => <VersionRow document={document} version={version} />);
    case 'comments':
      return toEntriesQuery(commentsQuery, comment => <CommentRow comment={comment} />);
    case 'activity': {
      const data = activityQuery.data && collapseRepeats(activityQuery.data);
      return toEntriesQuery({...activityQuery, data}, activity => <ActivityRow activity={activity} />);
    }
  }
}
