import type { RoundSummary } from '@kinpact/sync'

export type RoundStatus = RoundSummary['state'] | 'replaced'
export type RecordStatus = 'signing' | 'sealed' | 'flagged' | 'replaced'

export function getRoundStatus({ state, stalledReason, successor }: RoundSummary): RoundStatus {
  return successor || stalledReason === 'replaced' ? 'replaced' : state
}

export function getRecordStatus(round: RoundSummary): RecordStatus {
  if (round.isRecordFlagged) return 'flagged'
  const status = getRoundStatus(round)
  return status === 'sealed' || status === 'replaced' ? status : 'signing'
}
