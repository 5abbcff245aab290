import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'
import { ed25519 } from './curve'
import type { GenerateRandomBytes } from './random'

/** An Ed25519 key pair in hex. Store both halves, so that loading it takes no curve operation. */
export interface KeyPair {
  secretKey: string
  publicKey: string
}

/** One curve operation. */
export function generateKeyPair(generateRandomBytes: GenerateRandomBytes): KeyPair {
  return deriveKeyPair(bytesToHex(generateRandomBytes(32)))
}

/** One curve operation. */
export function deriveKeyPair(secretKey: string): KeyPair {
  return { secretKey, publicKey: bytesToHex(ed25519.getPublicKey(hexToBytes(secretKey))) }
}

/** The order of every list that the protocol orders by key. It does not depend on the locale. */
export function comparePublicKeys(left: string, right: string): number {
  if (left === right) return 0
  return left < right ? -1 : 1
}
