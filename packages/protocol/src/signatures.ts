import type {
  Commitment,
  GradesDocument,
  PartialSum,
  RecordEntry,
  RequestCredentials,
  RoundDocument,
  UnsignedRequest,
} from '@kinpact/api'
import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import { base64 } from '@scure/base'
import { encodeCanonicalJson, hashBytes } from './canonical-json'
import { ed25519 } from './curve'
import type { KeyPair } from './keys'

export type SignedDocument = RoundDocument | Commitment | GradesDocument | PartialSum | RecordEntry

interface DocumentFields {
  type: SignedDocument['type'] | 'request'
  signature?: never
}

/** Adds `version` and `signature` to `fields`. One curve operation. */
export function signDocument<Fields extends DocumentFields>(
  fields: Fields,
  keyPair: KeyPair,
): Fields & { version: 1; signature: string } {
  const document = { version: 1 as const, ...fields }
  const signature = ed25519.sign(encodeCanonicalJson(document), hexToBytes(keyPair.secretKey))
  return { ...document, signature: base64.encode(signature) }
}

/** Verifies `signature` against the author that `document` names. One curve operation. */
export function verifyDocumentSignature(document: SignedDocument): boolean {
  const { signature, ...unsignedDocument } = document
  try {
    return ed25519.verify(
      base64.decode(signature),
      encodeCanonicalJson(unsignedDocument),
      hexToBytes(getAuthorKey(document)),
      { zip215: false },
    )
  } catch {
    // The decoders throw for a malformed signature or key.
    return false
  }
}

/** One curve operation. */
export function signRequest(request: UnsignedRequest, keyPair: KeyPair): RequestCredentials {
  const { method, path, timestamp, body } = request
  const bodyHash = hashBytes(utf8ToBytes(body))
  const { signature } = signDocument(
    { type: 'request', method, path, timestamp, bodyHash },
    keyPair,
  )
  return { publicKey: keyPair.publicKey, signature }
}

function getAuthorKey(document: SignedDocument): string {
  if (document.type === 'round') return document.organizerKey
  if (document.type === 'record_entry') return document.signerKey
  return document.memberKey
}
