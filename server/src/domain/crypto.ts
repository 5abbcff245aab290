import { createPublicKey, hash, verify } from 'node:crypto'
import { promisify } from 'node:util'
import { ed25519 } from '@noble/curves/ed25519.js'
import canonicalize from 'canonicalize'

const verifyInThreadPool = promisify(verify)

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
  // A JWK imports about ten times as fast as DER.
  const key = createPublicKey({
    format: 'jwk',
    key: { kty: 'OKP', crv: 'Ed25519', x: Buffer.from(publicKey, 'hex').toString('base64url') },
  })
  return verifyInThreadPool(
    null,
    encodeCanonicalJson(content),
    key,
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

function encodeCanonicalJson(value: object): Buffer {
  return Buffer.from(canonicalize(value) ?? '')
}
