import {ERROR_MESSAGES} from '../api/errorMessages';
import {MAX_FILE_SIZE_BYTES} from '../config/limits';
import type {FileSource, PickedFile} from '../types/nativeFiles';
import {useNativeServices} from './useAppServices';

const FAILURE_MESSAGES = {
  permission_denied: "Allow Portico to use the camera and photos in your device's settings.",
  camera_unavailable: 'This device has no camera available.',
  unreadable: 'That file could not be opened. Try another one.',
};

/** Returns a function that opens the system picker. It resolves with null after telling the user why there is no file. */
export function usePickFile(): (source: FileSource) => Promise<PickedFile | null> {
  const {filePicker, fileStore, toast} = useNativeServices();
  return async source => {
    const result = await filePicker.pickFile(source).catch(() => ({status: 'unreadable'}) as const);
    if (result.status !== 'picked') {
      if (result.status !== 'cancelled') {
        toast.showMessage(FAILURE_MESSAGES[result.status]);
      }
      return null;
    }
    const {file} = result;
    if (file.sizeBytes === 0 || file.sizeBytes > MAX_FILE_SIZE_BYTES) {
      toast.showMessage(file.sizeBytes === 0 ? 'That file is empty.' : ERROR_MESSAGES.file_too_large);
      await fileStore.removePath(file.path);
      return null;
    }
    return file;
  };
}
