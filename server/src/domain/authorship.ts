import { ApiError } from './api-error.js'
import { verifySignature } from './crypto.js'
import type { MemberDocument, RoundDocument } from './documents.js'

type SignedDocument = RoundDocument | MemberDocument

/**
 * Returns the error, so that a caller can verify before it takes a lock and still refuse in the
 * protocol's order: after existence and membership.
 */
export async function findAuthorshipError(
  document: SignedDocument,
  senderKey: string,
): Promise<ApiError | undefined> {
  if (getAuthorKey(document) !== senderKey) {
    return new ApiError('forbidden', "The document's author must be the request key.")
  }
  if (!(await verifySignature(document, senderKey))) {
    return new ApiError('invalid_signature', 'The document signature is invalid.')
  }
  return undefined
}

function getAuthorKey(document: SignedDocument): string {
  if (document.type === 'round') return document.organizerKey
  if (document.type === 'record_entry') return document.signerKey
  return document.memberKey
}
