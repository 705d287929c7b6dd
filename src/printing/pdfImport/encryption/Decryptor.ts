import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFStream,
  PDFString,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { toHex } from '@exodus/bytes/hex.js';
import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { md5 } from '@noble/hashes/legacy';
import { getEntry, getName, listItems } from '../../annotations/dictionaryValues';
import type { FileStream } from '../source/FileStream';
import { applyRc4, decryptAes } from './ciphers';
import { getCryptMethod, type CryptMethod } from './cryptMethod';

const AES_KEY_SALT = latin1fromString('sAlT');

export class Decryptor {
  private readonly streamMethod: CryptMethod;
  private readonly stringMethod: CryptMethod;

  /** @param dictionary The file's encryption dictionary. */
  constructor(
    private readonly fileKey: Uint8Array,
    private readonly dictionary: PDFDict,
  ) {
    this.streamMethod = getCryptMethod(dictionary, getName(dictionary, 'StmF'));
    this.stringMethod = getCryptMethod(dictionary, getName(dictionary, 'StrF'));
  }

  /** A stream whose first filter is /Crypt names a crypt filter of its own. */
  decryptStream(bytes: Uint8Array, { dict, ref }: FileStream): Uint8Array {
    const [filter] = listItems(getEntry(dict, 'Filter'));
    if (filter !== PDFName.of('Crypt')) return this.decryptBytes(bytes, ref, this.streamMethod);
    const [parameters] = listItems(getEntry(dict, 'DecodeParms'));
    const filterName = parameters instanceof PDFDict ? getName(parameters, 'Name') : undefined;
    return this.decryptBytes(bytes, ref, getCryptMethod(this.dictionary, filterName));
  }

  /** Replaces the strings inside `object`, which belongs to the indirect object `ref`. */
  decryptStrings(object: PDFObject, ref: PDFRef): PDFObject {
    if (object instanceof PDFString || object instanceof PDFHexString) {
      return PDFHexString.of(toHex(this.decryptBytes(object.asBytes(), ref, this.stringMethod)));
    }
    if (object instanceof PDFStream) this.decryptStrings(object.dict, ref);
    if (object instanceof PDFArray) {
      object.asArray().forEach((item, index) => object.set(index, this.decryptStrings(item, ref)));
    }
    // A digital signature's long /Contents string is not encrypted, and nothing in it is drawn.
    if (object instanceof PDFDict && !object.has(PDFName.of('ByteRange'))) {
      for (const [key, value] of object.entries()) object.set(key, this.decryptStrings(value, ref));
    }
    return object;
  }

  /** Algorithms 1 and 1.A of ISO 32000-2. */
  private decryptBytes(bytes: Uint8Array, ref: PDFRef, method: CryptMethod): Uint8Array {
    if (method === 'None') return bytes;
    if (method === 'AESV3') return decryptAes(this.fileKey, bytes);
    const { objectNumber, generationNumber } = ref;
    const hash = md5
      .create()
      .update(this.fileKey)
      .update(Uint8Array.of(objectNumber, objectNumber >> 8, objectNumber >> 16))
      .update(Uint8Array.of(generationNumber, generationNumber >> 8));
    if (method === 'AESV2') return decryptAes(hash.update(AES_KEY_SALT).digest(), bytes);
    return applyRc4(hash.digest().subarray(0, this.fileKey.length + 5), bytes);
  }
}
