// The server enforces these. The app repeats them to refuse input before it is queued.
export const MAX_FILE_SIZE_BYTES = 104_857_600;
export const MAX_NAME_LENGTH = 255;
export const MAX_TEXT_LENGTH = 16_000;
export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PAGE_SIZE = 200;
