import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { createExcerpt } from './note';

export interface EncodingChoice {
  /** The WHATWG label. */
  label: string;
  name: string;
  /** Part of the file in this encoding, by which the user recognises the right one. */
  sample: string;
}

const ENCODING_NAMES: Record<string, string> = {
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1257': 'Baltic',
  'windows-1256': 'Arabic',
  'windows-1255': 'Hebrew',
  'windows-874': 'Thai',
  'windows-1258': 'Vietnamese',
  gb18030: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  shift_jis: 'Japanese',
  'euc-kr': 'Korean',
  macintosh: 'Western European (Mac)',
  'koi8-r': 'Cyrillic (KOI8-R)',
  // For a UTF-8 file with a few damaged bytes.
  'utf-8': 'Unicode (UTF-8)',
};

const SAMPLE_BYTE_COUNT = 200;
const CONTEXT_BYTE_COUNT = 16;
const MAX_ASCII_BYTE = 0x7f;
const SPACE_BYTE = 0x20;

export function listEncodingChoices(bytes: Uint8Array): EncodingChoice[] {
  const sampleBytes = findSample(bytes);
  return Object.entries(ENCODING_NAMES).map(([label, name]) => ({
    label,
    name,
    sample: createExcerpt(legacyHookDecode(sampleBytes, label)),
  }));
}

/** ASCII reads the same in every encoding, so the sample starts at a word near the first other byte. */
function findSample(bytes: Uint8Array): Uint8Array {
  const index = bytes.findIndex(byte => byte > MAX_ASCII_BYTE);
  const contextStart = Math.max(index - CONTEXT_BYTE_COUNT, 0);
  const spaceOffset = bytes.subarray(contextStart, index).findIndex(byte => byte <= SPACE_BYTE);
  const start = contextStart === 0 ? 0 : contextStart + spaceOffset + 1;
  return bytes.subarray(start, start + SAMPLE_BYTE_COUNT);
}
