import type { RoundSummary } from '@kinpact/sync'
import { i18n } from '@/shared/i18n'
import { countMembers } from '@/shared/lib/count-members'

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

export function countSignatures({ members }: RoundSummary): {
  signedCount: number
  signerCount: number
} {
  const { completedCount, totalCount } = countMembers(members, 'hasSigned')
  return { signedCount: completedCount, signerCount: totalCount }
}
