import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import type {Document} from '../../../api/generated';
import DocumentPickerSheet from '../../../components/documents/DocumentPickerSheet';
import SelectField from '../../../components/forms/SelectField';
import {getDocumentQueryOptions} from '../../../hooks/queries/documents';
import {openSheet} from '../../../stores/useSheetStore';
import {useLinkedDocument} from './useLinkedDocument';

interface LinkedDocumentFieldProps {
  workspaceId: string;
  value: string | null;
  onChange: (documentId: string | null) => void;
}

export default function LinkedDocumentField({workspaceId, value, onChange}: LinkedDocumentFieldProps): ReactElement {
  const queryClient = useQueryClient();
  const {label} = useLinkedDocument(value);

  function pickDocument(document: Document): void {
    // Gives the link its name while offline.
    queryClient.setQueryData(getDocumentQueryOptions(document.id).queryKey, document);
    onChange(document.id);
  }

  return (
    <SelectField
      label="Linked document"
      icon="file-link-outline"
      placeholder="None"
      hint="Linking a document does not share it."
      valueLabel={value ? label : undefined}
      onPress={() => openSheet(<DocumentPickerSheet workspaceId={workspaceId} onPick={pickDocument} />)}
      onClear={() => onChange(null)}
    />
  );
}
