import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import canonicalize from 'canonicalize'

/** Returns the RFC 8785 form of `value` in UTF-8. Undefined properties are omitted. */
export function encodeCanonicalJson(value: unknown): Uint8Array {
  const json = canonicalize(value)
  if (json === undefined) throw new TypeError(`value of type ${typeof value} is not JSON`)
  return utf8ToBytes(json)
}

export function hashCanonicalJson(value: unknown): string {
  return hashBytes(encodeCanonicalJson(value))
}

export function hashBytes(bytes: Uint8Array): string {
  return bytesToHex(sha256(bytes))
}

/** Ignores property order. On Hermes this is much cheaper than comparing two hashes. */
export function isSameJson(left: unknown, right: unknown): boolean {
  return canonicalize(left) === canonicalize(right)
}
