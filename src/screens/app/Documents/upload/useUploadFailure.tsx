import {ERROR_MESSAGES} from '../../../../api/errorMessages';
import type {ButtonProps} from '../../../../components/primitives/Button';
import {useAppServices} from '../../../../hooks/useAppServices';
import type {UploadPayload} from '../../../../services/documents/uploads';
import type {OutboxEntry} from '../../../../stores/useOutboxStore';
import {openSheet} from '../../../../stores/useSheetStore';
import {NAME_TAKEN_MESSAGE} from './uploadLabels';
import {useUploadEditor} from './useUploadEditor';
import VersionConflictSheet from './VersionConflictSheet';

const FAILURE_MESSAGES: typeof ERROR_MESSAGES = {
  ...ERROR_MESSAGES,
  version_conflict: 'A document with this name was added or changed before yours arrived.',
  not_found: 'Its folder is no longer available.',
};

interface UploadFailureDetails {
  message: string;
  action: ButtonProps | undefined;
}

/** Why an upload failed, and the action that can resolve it. */
export function useUploadFailure(entry: OutboxEntry<UploadPayload>): UploadFailureDetails {
  const {clientId, errorCode = 'internal_error', errorField, payload} = entry;
  const {outbox} = useAppServices();
  const editUpload = useUploadEditor(entry);
  const isNameTaken = errorCode === 'forbidden' && errorField === 'name';

  function getResolution(): ButtonProps | undefined {
    switch (errorCode) {
      case 'version_conflict':
        return {label: 'Choose what to do', onPress: () => openSheet(<VersionConflictSheet entry={entry} />)};
      case 'forbidden':
      case 'not_found':
      case 'validation_failed':
        return editUpload && {label: 'Change name or folder', onPress: () => editUpload(payload.fields.name)};
      case 'executable_refused':
      case 'file_too_large':
        return undefined;
      default:
        return {label: 'Retry', onPress: () => outbox.retryEntry(clientId)};
    }
  }

  return {message: isNameTaken ? NAME_TAKEN_MESSAGE : FAILURE_MESSAGES[errorCode], action: getResolution()};
}
