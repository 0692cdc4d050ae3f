import {useState, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {Document} from '../../../../api/generated';
import KeepOfflineCard from '../../../../components/previews/KeepOfflineCard';
import PreviewCard from '../../../../components/previews/PreviewCard';
import SegmentedControl from '../../../../components/primitives/SegmentedControl';
import Text from '../../../../components/primitives/Text';
import RowsSkeleton from '../../../../components/skeleton/RowsSkeleton';
import SkeletonFrame from '../../../../components/skeleton/SkeletonFrame';
import QueryList from '../../../../components/states/QueryList';
import QueryView from '../../../../components/states/QueryView';
import {useDocument} from '../../../../hooks/queries/documents';
import {useIsOnline} from '../../../../hooks/useIsOnline';
import {openSheet} from '../../../../stores/useSheetStore';
import type {DocumentSection} from '../../../../types/navigation/documents';
import {splitDocumentName} from '../../../../utils/documentNames';
import DocumentActionBar from '../actions/DocumentActionBar';
import DocumentMenuButton from '../actions/DocumentMenuButton';
import AddCommentRow from '../comments/AddCommentRow';
import CommentSheet from '../comments/CommentSheet';
import VersionUploads from '../upload/VersionUploads';
import {useSectionEntries} from './useSectionEntries';

// At a font scale of 1. A phone's header truncates a longer name, so the page repeats it in full.
const MAX_HEADER_NAME_LENGTH = 22;

const SECTIONS = [
  {value: 'versions', label: 'Versions'},
  {value: 'comments', label: 'Comments'},
  {value: 'activity', label: 'Activity'},
] as const;

const SKELETON = (
  <SkeletonFrame>
    <View className="gap-3 p-3">
      <View className="h-60 rounded-xl bg-divider" />
      <View className="h-20 rounded-xl bg-divider" />
      <View className="h-14 rounded-xl bg-divider" />
    </View>
  </SkeletonFrame>
);

interface DetailOptions {
  initialSection?: DocumentSection;
  /** Set in a pane, which has no header to name the document. */
  hasTitle?: boolean;
  onDeleted: () => void;
}

function DocumentContent({
  document,
  initialSection = 'versions',
  hasTitle,
  onDeleted,
}: DetailOptions & {document: Document}): ReactElement {
  const [section, setSection] = useState(initialSection);
  const entriesQuery = useSectionEntries(document, section);
  // Under an offline copy, the list's own "Not available offline" would seem to mean the document.
  const isSectionUnavailable = !useIsOnline() && entriesQuery.data === undefined;
  const {fontScale} = useWindowDimensions();
  const isHeaderTruncated = splitDocumentName(document.name).baseName.length * fontScale > MAX_HEADER_NAME_LENGTH;

  function startComment(): void {
    setSection('comments');
    openSheet(<CommentSheet document={document} />);
  }

  // One list serves all sections, so that switching between them does not load the preview again.
  return (
    <QueryList
      query={isSectionUnavailable ? {...entriesQuery, data: []} : entriesQuery}
      getGroup={entry => entry.group}
      renderItem={entry => entry.renderRow()}
      skeleton={<RowsSkeleton rowCount={3} />}
      emptyState={
        <Text className="p-4 text-center text-foreground-muted">
          {isSectionUnavailable ? `The ${section} will load when you reconnect.` : `No ${section} yet.`}
        </Text>
      }
      header={
        <>
          {!hasTitle && isHeaderTruncated && <Text variant="cardTitle">{document.name}</Text>}
          {hasTitle && (
            <View className="-my-2 -mr-2 flex-row items-center">
              <Text role="heading" variant="sectionTitle" className="min-w-0 flex-1">
                {document.name}
              </Text>
              <DocumentMenuButton document={document} onDeleted={onDeleted} />
            </View>
          )}
          <PreviewCard document={document} />
          <DocumentActionBar document={document} onComment={startComment} onDeleted={onDeleted} />
          <VersionUploads document={document} />
          <KeepOfflineCard document={document} />
          {document.capabilities.canComment && (
            <SegmentedControl segments={SECTIONS} value={section} onChange={setSection} />
          )}
          {section === 'comments' && <AddCommentRow documentId={document.id} onPress={startComment} />}
        </>
      }
    />
  );
}

interface DocumentDetailProps extends DetailOptions {
  documentId: string;
}

export default function DocumentDetail({documentId, ...options}: DocumentDetailProps): ReactElement {
  return (
    <QueryView query={useDocument(documentId)} skeleton={SKELETON}>
      {document => <DocumentContent {...options} document={document} />}
    </QueryView>
  );
}
