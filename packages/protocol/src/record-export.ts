import type { RecordEntry, RoundDocument } from '@kinpact/api'
import { hashCanonicalJson } from './canonical-json'
import {
  findRecordEntryFailure,
  getAgreement,
  isRecordSealed,
  type RecordEntryFailure,
} from './record-entry'
import { verifyRoundDocument } from './round-document'

export type RecordExportVerification =
  | { ok: true; isSealed: boolean; finalHash: string }
  | { ok: false; error: 'unsupported_version' | 'invalid_round' }
  | { ok: false; error: RecordEntryFailure; seq: number }

/**
 * Verifies an exported record without a server. It takes one curve operation per entry and does
 * not yield, so it is for tools and not for a phone's JavaScript thread.
 */
export function verifyRecordExport(file: {
  version: number
  round: RoundDocument
  entries: readonly RecordEntry[]
}): RecordExportVerification {
  const { version, round, entries } = file
  if (version !== 1) return { ok: false, error: 'unsupported_version' }
  if (!verifyRoundDocument(round)) return { ok: false, error: 'invalid_round' }

  const committedMemberKeys = getAgreement(entries)?.members.map(({ publicKey }) => publicKey) ?? []
  let prevHash = hashCanonicalJson(round)
  for (const [index, entry] of entries.entries()) {
    const previousEntries = entries.slice(0, index)
    const context = { round, committedMemberKeys, previousEntries, prevHash }
    const error = findRecordEntryFailure(entry, context)
    if (error) return { ok: false, error, seq: index + 1 }
    prevHash = hashCanonicalJson(entry)
  }
  return { ok: true, isSealed: isRecordSealed(entries), finalHash: prevHash }
}
