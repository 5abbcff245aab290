import { bytesToHex } from '@noble/hashes/utils.js'

/** Must be cryptographically secure. */
export type GenerateRandomBytes = (byteCount: number) => Uint8Array

/** Returns a lowercase UUID v4 (RFC 9562). */
export function generateId(generateRandomBytes: GenerateRandomBytes): string {
  const bytes = generateRandomBytes(16).map((byte, index) => {
    if (index === 6) return (byte & 0x0f) | 0x40
    if (index === 8) return (byte & 0x3f) | 0x80
    return byte
  })
  return bytesToHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')
}

export function generateSalt(generateRandomBytes: GenerateRandomBytes): string {
  return bytesToHex(generateRandomBytes(32))
}
