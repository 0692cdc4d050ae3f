import {useState, type ReactElement} from 'react';
import type {Workspace} from '../../../../api/generated';
import SelectField from '../../../../components/forms/SelectField';
import TextField from '../../../../components/forms/TextField';
import Notice from '../../../../components/primitives/Notice';
import BottomSheet from '../../../../components/sheets/BottomSheet';
import SheetButtons from '../../../../components/sheets/SheetButtons';
import {useSheetAction} from '../../../../components/sheets/useSheetAction';
import {useSameNameDocument} from '../../../../hooks/queries/documents';
import {useFolderTree} from '../../../../hooks/queries/folders';
import {useCurrentUser} from '../../../../hooks/useCurrentUser';
import type {UploadFields} from '../../../../services/documents/uploads';
import {openSheet} from '../../../../stores/useSheetStore';
import {formatFileSize} from '../../../../utils/bytes';
import {createDocumentNameRule, keepExtension} from '../../../../utils/documentNames';
import {formatFolderPath} from '../../../../utils/folderTree';
import {joinCaption} from '../../../../utils/text';
import FolderPickerSheet from '../folders/FolderPickerSheet';
import PrivacySwitch from './PrivacySwitch';
import {describeUpload, NAME_TAKEN_MESSAGE} from './uploadLabels';
import {usePrecedingUploads} from './usePrecedingUploads';

interface UploadSheetProps {
  workspace: Workspace;
  initialFields: UploadFields;
  sizeBytes: number;
  onSubmit: (fields: UploadFields) => unknown;
}

export default function UploadSheet({workspace, initialFields, sizeBytes, onSubmit}: UploadSheetProps): ReactElement {
  const {canUploadPrivately} = useCurrentUser().capabilities;
  const [typedName, setTypedName] = useState(initialFields.name);
  const [chosenFolderId, setChosenFolderId] = useState(initialFields.folderId);
  const [isPrivateChosen, setIsPrivateChosen] = useState(initialFields.isPrivate ?? false);
  const submission = useSheetAction(onSubmit);
  const isSubmitted = submission.isPending || submission.isSuccess;

  const tree = useFolderTree(workspace.id).data;
  const folderId = tree?.findFolder(chosenFolderId)?.id ?? workspace.rootFolderId;
  const name = keepExtension(typedName, initialFields.name);
  const existingDocument = useSameNameDocument(folderId, name).data ?? undefined;
  const isNameTaken = existingDocument?.capabilities.canEdit === false;
  const nameError =
    createDocumentNameRule(initialFields.name)(typedName) ?? (isNameTaken ? NAME_TAKEN_MESSAGE : undefined);
  const baseVersion = existingDocument?.currentVersion ?? 0;
  const precedingUploads = usePrecedingUploads({folderId, name, currentVersion: baseVersion});
  const versionNumber = baseVersion + precedingUploads.length + 1;
  const isNewVersion = versionNumber > 1;
  const canBePrivate = canUploadPrivately && !isNewVersion;
  // If a preceding private upload is cancelled, this one creates the document and must not share it.
  const isPrivate = canBePrivate ? isPrivateChosen : precedingUploads.some(fields => fields.isPrivate);

  function openFolderPicker(): void {
    openSheet(
      <FolderPickerSheet
        title="Choose a folder"
        purpose="upload"
        workspaceId={workspace.id}
        initialFolderId={folderId}
        onPick={setChosenFolderId}
      />,
    );
  }

  function submitUpload(): void {
    submission.mutate({name, folderId, workspaceId: workspace.id, baseVersion, isPrivate});
  }

  return (
    <BottomSheet
      title="Upload a document"
      hasUnsavedInput
      error={submission.error}
      errorMessages={{internal_error: 'The file could not be prepared. Check the free space on your device.'}}
      footer={
        <SheetButtons
          label={isNewVersion && !isNameTaken ? `Upload version ${versionNumber}` : 'Upload'}
          isDisabled={nameError !== undefined}
          isLoading={isSubmitted}
          onPress={submitUpload}
        />
      }>
      <TextField
        label="Name"
        isRequired
        icon="file-outline"
        returnKeyType="done"
        editable={!isSubmitted}
        value={typedName}
        onChangeText={setTypedName}
        hint={joinCaption(name !== typedName.trim() && `Saved as ${name}`, `File size ${formatFileSize(sizeBytes)}`)}
        errorMessage={nameError}
      />
      <SelectField
        label="Folder"
        icon="folder-outline"
        valueLabel={tree && formatFolderPath(tree.getPath(folderId))}
        isDisabled={isSubmitted}
        onPress={openFolderPicker}
      />
      {canBePrivate && <PrivacySwitch isPrivate={isPrivate} isDisabled={isSubmitted} onChange={setIsPrivateChosen} />}
      {!isNameTaken && (
        <Notice
          tone={isNewVersion ? 'warning' : 'accent'}
          icon={isNewVersion ? 'history' : 'eye-outline'}
          message={describeUpload(workspace, existingDocument?.name ?? name, versionNumber, isPrivate)}
        />
      )}
    </BottomSheet>
  );
}
