import type { RoundSummary } from '@kinpact/sync'
import { i18n } from '@/shared/i18n'

export type RecordStatus = 'flagged' | 'replaced' | 'mismatch' | 'sealed' | 'signing'

export function getRecordStatus(round: RoundSummary): RecordStatus {
  if (round.isRecordFlagged) return 'flagged'
  if (round.state === 'sealed') return 'sealed'
  if (round.successor) return 'replaced'
  return round.signingStatus === 'mismatch' ? 'mismatch' : 'signing'
}

export function getRecordStatusTitle(round: RoundSummary): string {
  return i18n.t(`record:status.${getRecordStatus(round)}`, countSignatures(round))
}

/** Only committed members sign. */
export function countSignatures({ members }: RoundSummary): {
  signedCount: number
  signerCount: number
} {
  return {
    signedCount: members.filter((member) => member.hasSigned).length,
    signerCount: members.filter((member) => member.hasCommitted).length,
  }
}
