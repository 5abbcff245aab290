import { xchacha20poly1305 } from '@noble/ciphers/chacha.js'
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js'
import { base64 } from '@scure/base'
import type { GenerateRandomBytes } from './random'

const NONCE_BYTE_COUNT = 24

export interface CipherParameters {
  /** 32 bytes in hex. */
  key: string
  associatedData?: Uint8Array
}

/** Returns a random nonce followed by the output of XChaCha20-Poly1305, in base64. */
export function encryptBytes(
  plaintext: Uint8Array,
  { key, associatedData }: CipherParameters,
  generateRandomBytes: GenerateRandomBytes,
): string {
  const nonce = generateRandomBytes(NONCE_BYTE_COUNT)
  const cipher = xchacha20poly1305(hexToBytes(key), nonce, associatedData)
  return base64.encode(concatBytes(nonce, cipher.encrypt(plaintext)))
}

/** Returns null if `ciphertext` is malformed or fails authentication. */
export function decryptBytes(
  ciphertext: string,
  { key, associatedData }: CipherParameters,
): Uint8Array | null {
  try {
    const bytes = base64.decode(ciphertext)
    const nonce = bytes.subarray(0, NONCE_BYTE_COUNT)
    const cipher = xchacha20poly1305(hexToBytes(key), nonce, associatedData)
    return cipher.decrypt(bytes.subarray(NONCE_BYTE_COUNT))
  } catch {
    return null
  }
}
