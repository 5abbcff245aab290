import type { AgreementBody, RecordEntry, RecordEntryBody, RoundDocument } from '@kinpact/api'
import type { KeyPair } from './keys'
import { signDocument, verifyDocumentSignature } from './signatures'

export const MAX_RECORD_ENTRY_COUNT = 500

export type RecordEntryFailure = 'invalid_signature' | 'broken_chain' | 'signer_not_allowed'

/** The verified state to which an entry is appended. */
export interface RecordContext {
  round: RoundDocument
  committedMemberKeys: readonly string[]
  /** Every earlier entry, starting with entry 1. */
  previousEntries: readonly RecordEntry[]
  /** The hash of the last of `previousEntries`, or of `round` if there is none. */
  prevHash: string
}

/** One curve operation. */
export function createRecordEntry(
  fields: Pick<RecordEntry, 'roundId' | 'seq' | 'prevHash' | 'body' | 'createdAt'>,
  keyPair: KeyPair,
): RecordEntry {
  const { roundId, seq, prevHash, body, createdAt } = fields
  return signDocument(
    { type: 'record_entry', roundId, seq, prevHash, body, signerKey: keyPair.publicKey, createdAt },
    keyPair,
  )
}

/** Returns null if `entry` is a valid next entry. One curve operation. */
export function findRecordEntryFailure(
  entry: RecordEntry,
  context: RecordContext,
): RecordEntryFailure | null {
  if (!verifyDocumentSignature(entry)) return 'invalid_signature'

  const continuesChain =
    entry.roundId === context.round.id &&
    entry.seq === context.previousEntries.length + 1 &&
    entry.prevHash === context.prevHash
  if (!continuesChain) return 'broken_chain'

  return isRecordEntryAllowed(entry, context) ? null : 'signer_not_allowed'
}

/**
 * The signer rule. Any committed member may write the agreement, because only the server can
 * check when the organizer's priority ends.
 */
function isRecordEntryAllowed(
  { body, signerKey }: RecordEntry,
  { round, committedMemberKeys, previousEntries }: RecordContext,
): boolean {
  const agreement = body.kind === 'agreement' ? body : getAgreement(previousEntries)
  if (!agreement || !committedMemberKeys.includes(signerKey)) return false
  if (!agreement.members.some((member) => member.publicKey === signerKey)) return false

  const chosenOption = round.snapshot.options.find(({ id }) => id === agreement.chosenOptionId)
  if (!chosenOption) return false

  switch (body.kind) {
    case 'agreement':
      return previousEntries.length === 0
    case 'signature':
      return !listSignerKeys(previousEntries, 'signature').includes(signerKey)
    case 'room_acceptance':
      return (
        chosenOption.roomNeeded && listSignerKeys(previousEntries, 'room_acceptance').length === 0
      )
    case 'correction':
      return body.correctsSeq >= 1 && body.correctsSeq <= previousEntries.length
  }
}

export function getAgreement(entries: readonly RecordEntry[]): AgreementBody | undefined {
  const body = entries[0]?.body
  return body?.kind === 'agreement' ? body : undefined
}

export function listSignerKeys(
  entries: readonly RecordEntry[],
  kind: RecordEntryBody['kind'],
): string[] {
  return entries.filter((entry) => entry.body.kind === kind).map((entry) => entry.signerKey)
}

/** True if the verified `entries` hold a signature of every member that the agreement lists. */
export function isRecordSealed(entries: readonly RecordEntry[]): boolean {
  const agreement = getAgreement(entries)
  if (!agreement) return false
  const signerKeys = listSignerKeys(entries, 'signature')
  return agreement.members.every((member) => signerKeys.includes(member.publicKey))
}
