import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

const FALLBACK_NAME = 'Document';

/** File systems allow 255 bytes, and a receiving app can add a suffix such as " (1)". */
const MAX_NAME_BYTE_COUNT = 180;

const SOURCE_EXTENSION_PATTERN = /\.(?:pdf|jpe?g|png|heic|heif|webp|gif|txt)$/i;
/** Controls, direction overrides, and what a file system or a file URL gives a meaning to. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069/\\:*?"<>|#%]/gu;
const WINDOWS_DEVICE_NAME_PATTERN = /^(?:con|prn|aux|nul|com\d|lpt\d)$/i;

/** Returns a name that is safe on iOS, Android and Windows. Letters of any script are kept. */
export function createExportFileName(title: string): string {
  const cleanedName = title
    .trim()
    .replace(SOURCE_EXTENSION_PATTERN, '')
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const name = truncateToByteCount(cleanedName, MAX_NAME_BYTE_COUNT).replace(/[. ]+$/, '');
  return `${name === '' || WINDOWS_DEVICE_NAME_PATTERN.test(name) ? FALLBACK_NAME : name}.pdf`;
}

function truncateToByteCount(text: string, maxByteCount: number): string {
  let truncatedText = '';
  for (const character of text) {
    if (utf8fromStringLoose(truncatedText + character).length > maxByteCount) break;
    truncatedText += character;
  }
  return truncatedText;
}
