import { createPrivateKey, createPublicKey, randomBytes, sign } from 'node:crypto'
import canonicalize from 'canonicalize'
import { hashBytes } from '../../src/domain/crypto.js'

const ED25519_PKCS8_PREFIX = '302e020100300506032b657004220420'

export interface Signer {
  publicKey: string
  displayName: string
  sign<const Content extends object>(content: Content): Content & { signature: string }
}

interface RequestToSign {
  method: string
  path: string
  body?: Uint8Array
  now: Date
}

export function createSigner(
  displayName = 'Guest',
  secretKey = randomBytes(32).toString('hex'),
): Signer {
  const key = Buffer.from(ED25519_PKCS8_PREFIX + secretKey, 'hex')
  const privateKey = createPrivateKey({ key, format: 'der', type: 'pkcs8' })
  const publicKey = createPublicKey(privateKey)
  return {
    publicKey: publicKey.export({ format: 'der', type: 'spki' }).subarray(-32).toString('hex'),
    displayName,
    sign(content) {
      const signature = sign(null, Buffer.from(canonicalize(content)!), privateKey)
      return { ...content, signature: signature.toString('base64') }
    },
  }
}

export function createRequestHeaders(
  signer: Signer,
  request: RequestToSign,
): Record<string, string> {
  const { timestamp, signature } = signRequest(signer, request)
  return {
    ...(request.body && { 'Content-Type': 'application/json' }),
    'Kinpact-Key': signer.publicKey,
    'Kinpact-Timestamp': timestamp,
    'Kinpact-Signature': signature,
  }
}

export function createLivePath(signer: Signer, roundId: string, now: Date) {
  const path = `/rounds/${roundId}/live`
  const { timestamp, signature } = signRequest(signer, { method: 'GET', path, now })
  return `${path}?${new URLSearchParams({ publicKey: signer.publicKey, timestamp, signature })}`
}

function signRequest(
  signer: Signer,
  { method, path, body = new Uint8Array(), now }: RequestToSign,
) {
  const timestamp = now.toISOString()
  return signer.sign({
    version: 1,
    type: 'request',
    method,
    path,
    timestamp,
    bodyHash: hashBytes(body),
  })
}
