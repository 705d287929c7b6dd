import { fromHex } from '@exodus/bytes/hex.js';
import { cbc } from '@noble/ciphers/aes';
import { equalBytes } from '@noble/ciphers/utils';
import { md5 } from '@noble/hashes/legacy';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2';
import { concatBytes } from '@noble/hashes/utils';
import { yieldToUi, type Task } from '@/core/task';
import { AES_BLOCK_BYTE_COUNT, applyRc4 } from './ciphers';

// The standard security handler of ISO 32000-2, 7.6.4, for the empty user password only. The
// constants and the algorithm numbers are the standard's.

export interface EncryptionParameters {
  revision: number;
  keyByteCount: number;
  permissions: number;
  isMetadataEncrypted: boolean;
  fileId: Uint8Array;
  /** The entries /O, /U and /UE. */
  ownerEntry: Uint8Array;
  userEntry: Uint8Array;
  encryptedKey: Uint8Array;
}

const PASSWORD_PADDING = fromHex(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
);

/** Resolves undefined if the file needs a password to open. */
export async function deriveFileKey(
  parameters: EncryptionParameters,
  task: Task,
): Promise<Uint8Array | undefined> {
  if (parameters.revision >= 5) return decryptAes256Key(parameters, task);
  const key = computeMd5Key(parameters);
  return isMd5KeyValid(key, parameters) ? key : undefined;
}

/** Algorithm 2. */
function computeMd5Key(parameters: EncryptionParameters): Uint8Array {
  const { revision, keyByteCount, permissions, ownerEntry, fileId } = parameters;
  const hash = md5
    .create()
    .update(PASSWORD_PADDING)
    .update(ownerEntry.subarray(0, 32))
    .update(Uint8Array.of(permissions, permissions >> 8, permissions >> 16, permissions >> 24))
    .update(fileId);
  if (revision >= 4 && !parameters.isMetadataEncrypted) hash.update(fromHex('ffffffff'));
  let key = hash.digest().subarray(0, keyByteCount);
  if (revision >= 3) {
    for (let round = 0; round < 50; round++) key = md5(key).subarray(0, keyByteCount);
  }
  return key;
}

/** Algorithms 4 to 6. */
function isMd5KeyValid(key: Uint8Array, parameters: EncryptionParameters): boolean {
  const { revision, fileId, userEntry } = parameters;
  let expectedEntry = revision >= 3 ? md5(concatBytes(PASSWORD_PADDING, fileId)) : PASSWORD_PADDING;
  for (let round = 0; round < (revision >= 3 ? 20 : 1); round++) {
    const roundKey = key.map(byte => byte ^ round);
    expectedEntry = applyRc4(roundKey, expectedEntry);
  }
  return equalBytes(expectedEntry, userEntry.subarray(0, expectedEntry.length));
}

/** Algorithm 2.A. */
async function decryptAes256Key(
  { revision, userEntry, encryptedKey }: EncryptionParameters,
  task: Task,
): Promise<Uint8Array | undefined> {
  if (userEntry.length < 48 || encryptedKey.length < 32) return undefined;
  const validationHash = await hashSalt(userEntry.subarray(32, 40), revision, task);
  if (!equalBytes(validationHash, userEntry.subarray(0, 32))) return undefined;
  const intermediateKey = await hashSalt(userEntry.subarray(40, 48), revision, task);
  const cipher = cbc(intermediateKey, new Uint8Array(AES_BLOCK_BYTE_COUNT), {
    disablePadding: true,
  });
  return cipher.decrypt(encryptedKey.subarray(0, 32));
}

/** Algorithm 2.B. Revision 5 has no rounds. */
async function hashSalt(salt: Uint8Array, revision: number, task: Task): Promise<Uint8Array> {
  let hash = sha256(salt);
  if (revision === 5) return hash;
  for (let roundCount = 0, lastByte = 0; roundCount < 64 || lastByte > roundCount - 32;) {
    const cipher = cbc(hash.subarray(0, 16), hash.subarray(16, 32), { disablePadding: true });
    const encrypted = cipher.encrypt(concatBytes(...new Array<Uint8Array>(64).fill(hash)));
    const byteSum = encrypted.subarray(0, 16).reduce((sum, byte) => sum + byte);
    hash = [sha256, sha384, sha512][byteSum % 3](encrypted);
    lastByte = encrypted[encrypted.length - 1];
    roundCount++;
    await yieldToUi(task);
  }
  return hash.subarray(0, 32);
}
