export const BYTES_PER_MB = 1024 * 1024;

/** Applies to PDFs and to images. */
export const MAX_FILE_BYTE_COUNT = 100 * BYTES_PER_MB;

export const MAX_PDF_PAGE_COUNT = 2000;

/** Decryption in JavaScript takes about 0.6 s a megabyte. A larger file can only be passed through. */
export const MAX_DECRYPTED_BYTE_COUNT = 10 * BYTES_PER_MB;

export const MAX_IMAGE_MEGAPIXELS = 210;

/** A larger image is scaled down at import. */
export const MAX_IMAGE_LONG_EDGE_PX = 4000;

export const MAX_JOB_IMAGE_COUNT = 50;

export const MAX_JOB_SHEET_COUNT = 10_000;

/** Print asks for confirmation above this many sheets. */
export const CONFIRMATION_SHEET_COUNT = 100;
