// PDF syntax is handled as binary strings, which hold one byte in each character. Hermes converts
// them to and from base64 natively, whereas a Uint8Array costs it a JavaScript loop over the bytes.

declare function atob(base64: string): string;
declare function btoa(binaryString: string): string;

export function decodeBase64(base64: string): string {
  return atob(base64);
}

export function encodeBase64(binaryString: string): string {
  return btoa(binaryString);
}
