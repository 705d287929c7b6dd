import type { PDFDict } from '@cantoo/pdf-lib';
import { getDictionary, getName, getNumber } from '../../annotations/dictionaryValues';
import { createProtectedPdfError } from '../../messages';

/** The /CFM of a crypt filter: none, RC4, AES-128 or AES-256. */
const CRYPT_METHODS = ['None', 'V2', 'AESV2', 'AESV3'] as const;
export type CryptMethod = (typeof CRYPT_METHODS)[number];

/** The first /V whose encryption dictionary names crypt filters. Earlier ones use RC4. */
export const CRYPT_FILTER_VERSION = 4;

/** Returns the cipher of a crypt filter in the encryption dictionary `dictionary`. */
export function getCryptMethod(dictionary: PDFDict, filterName = 'Identity'): CryptMethod {
  if ((getNumber(dictionary, 'V') ?? 1) < CRYPT_FILTER_VERSION) return 'V2';
  if (filterName === 'Identity') return 'None';
  const filter = getDictionary(getDictionary(dictionary, 'CF'), filterName);
  const method = CRYPT_METHODS.find(candidate => candidate === getName(filter, 'CFM'));
  if (!method) throw createProtectedPdfError();
  return method;
}
