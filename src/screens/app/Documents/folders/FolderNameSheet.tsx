import type {ReactElement} from 'react';
import TextPromptSheet from '../../../../components/sheets/TextPromptSheet';
import {FOLDER_ERROR_MESSAGES} from './folderErrorMessages';

interface FolderNameSheetProps {
  title: string;
  submitLabel: string;
  initialValue?: string;
  onSubmit: (name: string) => Promise<unknown>;
}

export default function FolderNameSheet(promptProps: FolderNameSheetProps): ReactElement {
  return <TextPromptSheet {...promptProps} label="Name" icon="folder-outline" errorMessages={FOLDER_ERROR_MESSAGES} />;
}
