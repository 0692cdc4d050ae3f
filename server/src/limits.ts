export const MAX_FILE_SIZE_BYTES = 104_857_600;
export const MAX_JSON_SIZE_BYTES = 1_048_576;
export const MAX_CSV_SIZE_BYTES = 20_971_520;
export const MAX_NAME_LENGTH = 255;
export const MAX_TEXT_LENGTH = 16_000;
export const MAX_MENTION_COUNT = 200;
