/** Files in one selection, the entries of its zips included. */
export const MAX_ENTRY_COUNT = 250_000;
/** The central directory of one zip, which is read into memory whole. */
export const MAX_ZIP_DIRECTORY_BYTE_COUNT = 100_000_000;
/** All JSON indexes of one selection together. */
export const MAX_INDEX_BYTE_COUNT = 150_000_000;
export const MAX_SIDECAR_BYTE_COUNT = 1_000_000;
export const MAX_PHOTO_BYTE_COUNT = 150_000_000;
export const MAX_PHOTO_PIXEL_COUNT = 250_000_000;
/** An import stops before it leaves the database and the system less free space than this. */
export const RESERVED_STORAGE_BYTE_COUNT = 100_000_000;
