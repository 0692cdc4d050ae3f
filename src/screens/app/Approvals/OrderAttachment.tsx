import type {ReactElement} from 'react';
import {View} from 'react-native';
import PreviewCard from '../../../components/previews/PreviewCard';
import Icon from '../../../components/primitives/Icon';
import Text from '../../../components/primitives/Text';
import SkeletonFrame from '../../../components/skeleton/SkeletonFrame';
import QueryView from '../../../components/states/QueryView';
import {useDocument} from '../../../hooks/queries/documents';

const PREVIEW_SKELETON = (
  <SkeletonFrame>
    <View className="h-60 rounded-xl bg-divider" />
  </SkeletonFrame>
);

interface OrderAttachmentProps {
  documentId: string;
  name: string | null;
}

export default function OrderAttachment({documentId, name}: OrderAttachmentProps): ReactElement {
  const documentQuery = useDocument(documentId);
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-1.5 px-1">
        <Icon name="paperclip" size={18} />
        <Text role="heading" variant="cardTitle" numberOfLines={2} className="min-w-0 flex-1">
          {name}
        </Text>
      </View>
      <QueryView query={documentQuery} skeleton={PREVIEW_SKELETON}>
        {document => <PreviewCard document={document} />}
      </QueryView>
    </View>
  );
}
