/** The server enforces the same limits. */
export const MAX_NAME_LENGTH = 120;
export const MAX_TEXT_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 10;
export const MAX_PHOTO_BYTES = 25 * 1024 * 1024;
export const MAX_REFERENCE_PHOTO_COUNT = 5;
export const MAX_ASSIGNMENT_COUNT = 1000;
export const MAX_BULK_ASSET_COUNT = 5000;
export const MAX_LABEL_COUNT = 20000;
export const MAX_DOCUMENT_COUNT = 10;
export const MAX_DOCUMENT_BYTES = 25 * 1024 * 1024;
