import type {ReactElement} from 'react';
import {View} from 'react-native';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import DocumentPreview from '../../../components/previews/DocumentPreview';
import QueryView from '../../../components/states/QueryView';
import {useDocument} from '../../../hooks/queries/documents';
import type {RootScreenProps} from '../../../types/navigation';

export default function PreviewScreen({route}: RootScreenProps<'Preview'>): ReactElement {
  const documentQuery = useDocument(route.params.documentId);
  return (
    <ScreenLayout title={documentQuery.data?.name ?? 'Preview'}>
      <View className="flex-1 bg-backdrop">
        <QueryView query={documentQuery}>{document => <DocumentPreview document={document} />}</QueryView>
      </View>
    </ScreenLayout>
  );
}
