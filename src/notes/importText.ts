import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { withCachedFile, type ImportSource } from '@/core/cachedFile';
import { UserError } from '@/core/errors';
import { readBytes } from '@/core/fileBytes';
import type { Task } from '@/core/task';
import type { Services } from '@/services/Services';
import {
  MAX_BODY_CHARACTER_COUNT,
  normalizeLineEnds,
  truncateText,
  type LimitedText,
} from './noteText';

/** A character takes at most 4 bytes. The 2 extra ones cover a byte order mark and show an overflow. */
const MAX_READ_BYTE_COUNT = (MAX_BODY_CHARACTER_COUNT + 2) * 4;
const REPLACEMENT_CHARACTER = '\ufffd';

/** Carries the bytes for `decodeText`, because the import consumes the picker's copy of the file. */
export class UnknownEncodingError extends UserError {
  readonly bytes: Uint8Array;

  constructor(bytes: Uint8Array) {
    super('This file is not saved as Unicode', { hint: 'Tap the version that looks right.' });
    this.bytes = bytes;
  }
}

/** `encoding` is the WHATWG label that the user picked. Throws as `decodeText` does. */
export async function importText(
  { fileStorage }: Pick<Services, 'fileStorage'>,
  file: ImportSource,
  encoding?: string,
  task?: Task,
): Promise<LimitedText> {
  const bytes = await withCachedFile(fileStorage, file, ({ path }) =>
    readBytes(fileStorage, path, { maxByteCount: MAX_READ_BYTE_COUNT, task }),
  );
  return decodeText(bytes, encoding);
}

/**
 * Throws a `UserError` for an empty or binary file, and an `UnknownEncodingError` if `encoding` is
 * undefined and `bytes` are neither UTF-8 nor UTF-16 with a byte order mark.
 */
export function decodeText(bytes: Uint8Array, encoding?: string): LimitedText {
  const decoded = normalizeLineEnds(legacyHookDecode(bytes, encoding));
  const result = truncateText(decoded, MAX_BODY_CHARACTER_COUNT);
  if (result.text.includes('\0')) {
    throw new UserError('This is not a plain text file', {
      hint: 'Save it as a .txt file in UTF-8, then import it again.',
    });
  }
  if (result.text.trim() === '') {
    throw new UserError('This file is empty', { hint: 'Choose a .txt file that has text in it.' });
  }
  if (encoding === undefined && result.text.includes(REPLACEMENT_CHARACTER)) {
    throw new UnknownEncodingError(bytes);
  }
  return result;
}
