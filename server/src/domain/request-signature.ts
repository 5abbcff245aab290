import { ApiError } from './api-error.js'
import { hashBytes, verifySignature } from './crypto.js'
import { isValidTimestamp } from './input-rules.js'

const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000
const PUBLIC_KEY_PATTERN = /^[0-9a-f]{64}$/
const SIGNATURE_PATTERN = /^[A-Za-z0-9+/]{85}[AQgw]==$/

interface SignedRequest {
  method: string
  path: string
  body?: Uint8Array
  publicKey?: string
  timestamp?: string
  signature?: string
}

/** Returns the sender's public key. It runs before schema validation, so it trusts no field. */
export async function authenticateRequest(request: SignedRequest, now: Date): Promise<string> {
  const { method, path, body = new Uint8Array() } = request
  const { publicKey = '', timestamp = '', signature = '' } = request

  const isWellFormed =
    PUBLIC_KEY_PATTERN.test(publicKey) &&
    SIGNATURE_PATTERN.test(signature) &&
    isValidTimestamp(timestamp)
  if (!isWellFormed) {
    throw new ApiError(
      'invalid_signature',
      'The request key, timestamp or signature is missing or malformed.',
    )
  }

  const bodyHash = hashBytes(body)
  const document = { version: 1, type: 'request', method, path, timestamp, bodyHash, signature }
  if (!(await verifySignature(document, publicKey))) {
    throw new ApiError('invalid_signature', 'The request signature is invalid.')
  }

  if (Math.abs(now.getTime() - Date.parse(timestamp)) > MAX_CLOCK_SKEW_MS) {
    throw new ApiError('clock_skew', 'The timestamp is more than 5 minutes from serverTime.', {
      serverTime: now,
    })
  }
  return publicKey
}
