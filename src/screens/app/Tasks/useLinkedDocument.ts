import {useQuery} from '@tanstack/react-query';
import {isAccessRefusal} from '../../../api/ApiError';
import {getDocumentQueryOptions} from '../../../hooks/queries/documents';

interface LinkedDocument {
  label: string;
  isRefused: boolean;
}

/** A link grants no access, so a task holds only the document's id and its name is requested as the reader. */
export function useLinkedDocument(documentId: string | null): LinkedDocument {
  const {data, error} = useQuery({...getDocumentQueryOptions(documentId ?? ''), enabled: documentId !== null});
  return isAccessRefusal(error)
    ? {label: 'A document that you cannot open', isRefused: true}
    : {label: data?.name ?? 'Document', isRefused: false};
}
