export const CONVERSION_TIMEOUT_MS = 120_000;
/** A conversion that takes longer is started again, with the full timeout, on the workers for slow files. */
export const FIRST_CONVERSION_TIMEOUT_MS = 20_000;
export const MAX_PIXEL_COUNT = 100_000_000;
/** The longest side of an image rendition, in pixels. */
export const MAX_RENDITION_DIMENSION = 4096;
/** The preview of a larger text or table file is an excerpt of this size. */
export const MAX_TEXT_PREVIEW_SIZE_BYTES = 2_097_152;
export const MAX_EXTRACTED_TEXT_SIZE_BYTES = 1_000_000;
