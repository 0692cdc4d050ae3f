import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import type {Document} from '../../../../api/generated';
import {getDocumentQueryOptions} from '../../../../hooks/queries/documents';

/** Returns a function that opens a filed document's screen, and the preview of any other attachment. */
export function useOpenAttachment(): (documentId: string) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return documentId => {
    const document = queryClient.getQueryData<Document>(getDocumentQueryOptions(documentId).queryKey);
    navigation.navigate(document?.folderId ? 'Document' : 'Preview', {documentId});
  };
}
