import type {ReactElement} from 'react';
import {View} from 'react-native';
import {hasErrorCode} from '../../../../api/ApiError';
import {getErrorMessage} from '../../../../api/errorMessages';
import DocumentPickerSheet from '../../../../components/documents/DocumentPickerSheet';
import SelectField from '../../../../components/forms/SelectField';
import Button from '../../../../components/primitives/Button';
import ProgressBar from '../../../../components/primitives/ProgressBar';
import FileSourceSheet from '../../../../components/sheets/FileSourceSheet';
import {NEEDS_CONNECTION_LABEL, useIsOnline} from '../../../../hooks/useIsOnline';
import {openSheet} from '../../../../stores/useSheetStore';
import type {AttachmentReference} from './orderValues';
import type {AttachmentUpload} from './useAttachmentUpload';

interface AttachmentFieldProps {
  value: AttachmentReference | null;
  upload: AttachmentUpload;
  onChange: (attachment: AttachmentReference | null) => void;
}

export default function AttachmentField({value, upload, onChange}: AttachmentFieldProps): ReactElement {
  const isOnline = useIsOnline();
  const {failure} = upload;

  function changeAttachment(attachment: AttachmentReference | null): void {
    upload.cancelUpload();
    onChange(attachment);
  }

  function openSourceSheet(): void {
    const documentPicker = <DocumentPickerSheet onPick={({id, name}) => changeAttachment({id, name})} />;
    openSheet(
      <FileSourceSheet
        title="Add an attachment"
        onPick={upload.startUpload}
        otherActions={[
          {
            icon: 'folder-outline',
            label: 'Choose from Documents',
            caption: 'The order keeps a copy of the current version',
            onPress: () => openSheet(documentPicker),
          },
        ]}
      />,
    );
  }

  return (
    <View className="gap-2">
      <SelectField
        label="Attachment"
        icon="paperclip"
        placeholder="Add a quote or an invoice"
        valueLabel={upload.progress?.fileName ?? value?.name}
        isDisabled={!isOnline}
        hint={isOnline ? undefined : NEEDS_CONNECTION_LABEL}
        errorMessage={failure && `${failure.file.name} was not attached. ${getErrorMessage(failure.error)}`}
        onPress={openSourceSheet}
        onClear={() => changeAttachment(null)}
      />
      {upload.progress && <ProgressBar fraction={upload.progress.fraction} label="Uploading the attachment" />}
      {failure && !hasErrorCode(failure.error, 'file_too_large') && (
        <Button
          variant="secondary"
          icon="refresh"
          label="Retry upload"
          needsConnection
          onPress={() => upload.startUpload(failure.file)}
        />
      )}
    </View>
  );
}
