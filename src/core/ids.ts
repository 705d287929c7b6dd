/** Returns a lowercase ASCII identifier that is unique on this device. */
export function createId(): string {
  return `${Date.now().toString(36)}${Math.random().toString(36).slice(2, 12)}`;
}
