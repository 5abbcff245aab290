import type { RoundDocument } from '@kinpact/api'
import { isSupportedCurrency } from '@kinpact/money'
import { hashCanonicalJson } from './canonical-json'
import { hasDuplicates } from './has-duplicates'
import type { KeyPair } from './keys'
import { signDocument, verifyDocumentSignature } from './signatures'

type RoundFields = Pick<
  RoundDocument,
  'id' | 'decisionId' | 'deadline' | 'snapshot' | 'previousRoundId' | 'previousMemberKeys'
>

/** One curve operation. */
export function createRoundDocument(fields: RoundFields, keyPair: KeyPair): RoundDocument {
  const optionsSnapshotHash = hashCanonicalJson(fields.snapshot)
  return signDocument(
    { type: 'round', ...fields, organizerKey: keyPair.publicKey, optionsSnapshotHash },
    keyPair,
  )
}

/**
 * Verifies the signature and `optionsSnapshotHash`. Also rejects a snapshot that has no single
 * meaning: an unknown currency, or two options with one ID. One curve operation.
 */
export function verifyRoundDocument(round: RoundDocument): boolean {
  const { snapshot } = round
  return (
    isSupportedCurrency(snapshot.currency) &&
    !hasDuplicates(snapshot.options.map((option) => option.id)) &&
    round.optionsSnapshotHash === hashCanonicalJson(snapshot) &&
    verifyDocumentSignature(round)
  )
}
