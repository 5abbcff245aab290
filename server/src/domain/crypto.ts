import { createPublicKey, hash, verify, type KeyObject } from 'node:crypto'
import { promisify } from 'node:util'
import { ed25519 } from '@noble/curves/ed25519.js'
import canonicalize from 'canonicalize'
import { LRUCache } from 'lru-cache'

const verifyInThreadPool = promisify(verify)
const importedKeys = new LRUCache<string, KeyObject>({ max: 1000, memoMethod: importPublicKey })

export function hashBytes(bytes: Uint8Array): string {
  return hash('sha256', bytes)
}

export function hashCanonicalJson(value: object): string {
  return hashBytes(encodeCanonicalJson(value))
}

/** Verifies `signature` over the canonical JSON of the document's other fields. */
export function verifySignature<Document extends { signature: string }>(
  { signature, ...content }: Document,
  publicKey: string,
): Promise<boolean> {
  return verifyInThreadPool(
    null,
    encodeCanonicalJson(content),
    importedKeys.memo(publicKey),
    Buffer.from(signature, 'base64'),
  )
}

/** `node:crypto` also accepts small-order and mixed-order keys, which break key agreement. */
export function isPrimeOrderKey(publicKey: string): boolean {
  try {
    const point = ed25519.Point.fromHex(publicKey)
    return !point.isSmallOrder() && point.isTorsionFree()
  } catch {
    return false
  }
}

/** A JWK imports about ten times as fast as DER. */
function importPublicKey(publicKey: string): KeyObject {
  const x = Buffer.from(publicKey, 'hex').toString('base64url')
  return createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'Ed25519', x } })
}

function encodeCanonicalJson(value: object): Buffer {
  return Buffer.from(canonicalize(value) ?? '')
}
