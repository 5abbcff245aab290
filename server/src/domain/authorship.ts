import { ApiError } from './api-error.js'
import { verifySignature } from './crypto.js'
import type { MemberDocument, RoundDocument } from './documents.js'

type SignedDocument = RoundDocument | MemberDocument

export async function assertAuthoredBy(document: SignedDocument, senderKey: string): Promise<void> {
  if (getAuthorKey(document) !== senderKey) {
    throw new ApiError('forbidden', "The document's author must be the request key.")
  }
  if (!(await verifySignature(document, senderKey))) {
    throw new ApiError('invalid_signature', 'The document signature is invalid.')
  }
}

function getAuthorKey(document: SignedDocument): string {
  if (document.type === 'round') return document.organizerKey
  if (document.type === 'record_entry') return document.signerKey
  return document.memberKey
}
