import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import type {Document} from '../../api/generated';
import DocumentPreview from './DocumentPreview';

interface PreviewCardProps {
  document: Document;
}

/** The top of the current version's preview. A tap opens the whole preview. */
export default function PreviewCard({document}: PreviewCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="h-60 overflow-hidden rounded-xl bg-backdrop">
      <DocumentPreview document={document} isThumbnail />
      <Pressable
        role="button"
        aria-label="Open preview"
        onPress={() => navigation.navigate('Preview', {documentId: document.id})}
        className="absolute inset-0"
      />
    </View>
  );
}
