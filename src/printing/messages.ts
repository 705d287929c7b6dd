import { toUserError, UserError } from '@/core/errors';
import { formatCount } from '@/core/text';
import { StorageFullError } from '@/services/FileStorage';
import {
  BYTES_PER_MB,
  MAX_DECRYPTED_BYTE_COUNT,
  MAX_FILE_BYTE_COUNT,
  MAX_IMAGE_MEGAPIXELS,
  MAX_JOB_IMAGE_COUNT,
  MAX_JOB_SHEET_COUNT,
  MAX_PDF_PAGE_COUNT,
} from './limits';

export const UNSUPPORTED_FILE_MESSAGE = 'Only PNG, JPEG and PDF can be printed';
export const PROTECTED_PDF_MESSAGE = 'This PDF is protected and cannot be printed';
export const UNREADABLE_FILE_MESSAGE = 'File could not be read';
export const RENDER_FAILED_MESSAGE = 'Could not prepare the file — try again';

export function createUnsupportedFileError(): UserError {
  return new UserError(UNSUPPORTED_FILE_MESSAGE, {
    hint: 'Save or export it as a PDF, then try again.',
  });
}

/** For an image format that only the photo library route converts. */
export function createUnsupportedImageError(): UserError {
  return new UserError(UNSUPPORTED_FILE_MESSAGE, {
    hint: 'Save this picture to your photo library, then print it from Photos.',
  });
}

export function createProtectedPdfError(cause?: unknown): UserError {
  return new UserError(PROTECTED_PDF_MESSAGE, {
    hint: 'Ask the sender for a copy without a password or printing restrictions.',
    cause,
  });
}

export function createUnreadableFileError(cause?: unknown): UserError {
  return new UserError(UNREADABLE_FILE_MESSAGE, {
    hint: 'It may be empty, damaged or not fully downloaded.',
    cause,
  });
}

/** Describes any value thrown during an import. Whatever has no message of its own is unreadable. */
export function toImportError(error: unknown): UserError {
  return error instanceof UserError || error instanceof StorageFullError
    ? toUserError(error, UNREADABLE_FILE_MESSAGE)
    : createUnreadableFileError(error);
}

export function createFileTooLargeError(): UserError {
  return new UserError(`Files over ${MAX_FILE_BYTE_COUNT / BYTES_PER_MB} MB cannot be printed`, {
    hint: 'Save a smaller copy, then try again.',
  });
}

export function createTooManyPdfPagesError(): UserError {
  return new UserError(`PDFs over ${formatCount(MAX_PDF_PAGE_COUNT, 'page')} cannot be printed`, {
    hint: 'Split it into shorter files, then try again.',
  });
}

export function createEncryptedPdfTooLargeError(): UserError {
  return new UserError(
    `Encrypted PDFs over ${MAX_DECRYPTED_BYTE_COUNT / BYTES_PER_MB} MB can only be printed as they are`,
    { hint: 'Print one copy of the whole file on its own, in colour, at one page per sheet.' },
  );
}

export function createTooManyPixelsError(): UserError {
  return new UserError(`Images over ${MAX_IMAGE_MEGAPIXELS} megapixels cannot be printed`, {
    hint: 'Save a smaller copy, then try again.',
  });
}

export function createTooManyImagesError(): UserError {
  return new UserError(`One job can hold up to ${MAX_JOB_IMAGE_COUNT} images`, {
    hint: 'Print the rest as another job.',
  });
}

export function createTooManySheetsError(): UserError {
  return new UserError(`One job can print up to ${formatCount(MAX_JOB_SHEET_COUNT, 'sheet')}`, {
    hint: 'Choose fewer copies or pages.',
  });
}

export function createNoPagesError(): UserError {
  return new UserError('No pages are selected', { hint: 'Include at least one page.' });
}
