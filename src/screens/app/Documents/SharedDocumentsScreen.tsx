import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import EmptyState from '../../../components/states/EmptyState';
import QueryList from '../../../components/states/QueryList';
import {useSharedDocuments} from '../../../hooks/queries/documents';
import DocumentSplitView from './browser/DocumentSplitView';

export default function SharedDocumentsScreen(): ReactElement {
  const documentsQuery = useSharedDocuments();
  return (
    <ScreenLayout title="Shared with me" subtitle="From other workspaces">
      <DocumentSplitView>
        {renderDocument => (
          <QueryList
            query={documentsQuery}
            emptyState={
              <EmptyState
                icon="account-multiple-outline"
                title="Nothing shared yet"
                message="Documents that colleagues share from workspaces you are not in appear here."
              />
            }
            renderItem={document => renderDocument(document)}
          />
        )}
      </DocumentSplitView>
    </ScreenLayout>
  );
}
