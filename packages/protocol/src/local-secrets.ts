import { hkdf } from '@noble/hashes/hkdf.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import { utf8 } from '@scure/base'
import { decryptBytes, encryptBytes } from './encryption'
import type { KeyPair } from './keys'
import type { GenerateRandomBytes } from './random'

const STORAGE_KEY_INFO = 'kinpact/v1/storage'

/** Derives the key, in hex, that encrypts a member's answers on their phone. No curve operation. */
export function deriveStorageKey(keyPair: KeyPair): string {
  const secretKey = hexToBytes(keyPair.secretKey)
  return bytesToHex(hkdf(sha256, secretKey, undefined, utf8ToBytes(STORAGE_KEY_INFO), 32))
}

export function encryptLocalSecret(
  plaintext: string,
  storageKey: string,
  generateRandomBytes: GenerateRandomBytes,
): string {
  return encryptBytes(utf8ToBytes(plaintext), { key: storageKey }, generateRandomBytes)
}

/** Returns null if `ciphertext` is corrupt or was encrypted under another `storageKey`. */
export function decryptLocalSecret(ciphertext: string, storageKey: string): string | null {
  const plaintext = decryptBytes(ciphertext, { key: storageKey })
  return plaintext && utf8.encode(plaintext)
}
