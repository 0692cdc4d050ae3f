import type {ErrorMessages} from '../../../../api/errorMessages';

export const FOLDER_ERROR_MESSAGES: ErrorMessages = {
  validation_failed: 'Folders can be at most 32 levels deep.',
  conflict: 'A folder cannot be moved into one of its own folders.',
  name_taken: 'There is already a folder with that name.',
  folder_not_empty: 'This folder is not empty. It may hold documents that only your colleagues can see.',
};
