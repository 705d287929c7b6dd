import {
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFString,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { clampValue } from '@/core/geometry';
import { getEntry, getName, getNumber, listItems } from '../../annotations/dictionaryValues';
import { createProtectedPdfError } from '../../messages';
import { PdfFormatError } from '../source/PdfFormatError';
import type { PdfSource } from '../source/PdfSource';
import { CRYPT_FILTER_VERSION, getCryptMethod } from './cryptMethod';
import { Decryptor } from './Decryptor';
import { deriveFileKey, type EncryptionParameters } from './fileKey';

const PRINT_PERMISSION_BIT = 1 << 2;

/**
 * Resolves undefined for a file that is not encrypted. Throws the protected message if the file
 * needs a password or a certificate, or denies printing.
 */
export async function createDecryptor(source: PdfSource): Promise<Decryptor | undefined> {
  const { trailer } = source.crossReferences;
  if (!trailer.has(PDFName.of('Encrypt'))) return undefined;
  await source.loadGraph(trailer.get(PDFName.of('Encrypt')));
  await source.loadGraph(trailer.get(PDFName.of('ID')));
  const dictionary = getEntry(trailer, 'Encrypt');
  if (!(dictionary instanceof PDFDict)) throw new PdfFormatError('/Encrypt is not a dictionary.');

  const parameters = readParameters(dictionary, trailer);
  const isPrintAllowed = (parameters.permissions & PRINT_PERMISSION_BIT) !== 0;
  if (getName(dictionary, 'Filter') !== 'Standard' || !isPrintAllowed) {
    throw createProtectedPdfError();
  }
  // Such a file encrypts only its attachments, and opens without their password.
  const methods = ['StmF', 'StrF'].map(key => getCryptMethod(dictionary, getName(dictionary, key)));
  if (methods.every(method => method === 'None')) return undefined;

  const fileKey = await deriveFileKey(parameters, source.reader.task);
  if (!fileKey) throw createProtectedPdfError();
  return new Decryptor(fileKey, dictionary);
}

function readParameters(dictionary: PDFDict, trailer: PDFDict): EncryptionParameters {
  return {
    revision: getNumber(dictionary, 'R') ?? 2,
    keyByteCount: getKeyByteCount(dictionary),
    permissions: getNumber(dictionary, 'P') ?? 0,
    isMetadataEncrypted: getEntry(dictionary, 'EncryptMetadata') !== PDFBool.False,
    fileId: toBytes(listItems(getEntry(trailer, 'ID'))[0]),
    ownerEntry: toBytes(getEntry(dictionary, 'O')),
    userEntry: toBytes(getEntry(dictionary, 'U')),
    encryptedKey: toBytes(getEntry(dictionary, 'UE')),
  };
}

function getKeyByteCount(dictionary: PDFDict): number {
  const version = getNumber(dictionary, 'V') ?? 1;
  if (version >= CRYPT_FILTER_VERSION) return 16;
  const bitCount = version > 1 ? (getNumber(dictionary, 'Length') ?? 40) : 40;
  // Some producers write the length in bytes.
  return clampValue(bitCount < 40 ? bitCount : bitCount >> 3, 5, 16);
}

function toBytes(object: PDFObject | undefined): Uint8Array {
  const isString = object instanceof PDFString || object instanceof PDFHexString;
  return isString ? object.asBytes() : new Uint8Array();
}
