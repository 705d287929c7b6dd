import { cbc } from '@noble/ciphers/aes';

export const AES_BLOCK_BYTE_COUNT = 16;

/** RC4 encrypts and decrypts alike. It is obsolete, so @noble/ciphers omits it. */
export function applyRc4(key: Uint8Array, bytes: Uint8Array): Uint8Array {
  const state = new Uint8Array(256);
  for (let i = 0; i < 256; i++) state[i] = i;
  for (let i = 0, j = 0; i < 256; i++) {
    const value = state[i];
    j = (j + value + key[i % key.length]) & 0xff;
    state[i] = state[j];
    state[j] = value;
  }
  const output = new Uint8Array(bytes.length);
  for (let index = 0, i = 0, j = 0; index < bytes.length; index++) {
    i = (i + 1) & 0xff;
    const value = state[i];
    j = (j + value) & 0xff;
    state[i] = state[j];
    state[j] = value;
    output[index] = bytes[index] ^ state[(value + state[i]) & 0xff];
  }
  return output;
}

/** `bytes` starts with the IV. As in viewers, a partial block and bad padding are tolerated. */
export function decryptAes(key: Uint8Array, bytes: Uint8Array): Uint8Array {
  const end = bytes.length - (bytes.length % AES_BLOCK_BYTE_COUNT);
  if (end <= AES_BLOCK_BYTE_COUNT) return new Uint8Array();
  const cipher = cbc(key, bytes.subarray(0, AES_BLOCK_BYTE_COUNT), { disablePadding: true });
  const output = cipher.decrypt(bytes.subarray(AES_BLOCK_BYTE_COUNT, end));
  const paddingByteCount = output[output.length - 1];
  if (paddingByteCount > AES_BLOCK_BYTE_COUNT) return output;
  return output.subarray(0, output.length - paddingByteCount);
}
