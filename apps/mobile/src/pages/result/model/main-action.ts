import type { RoundDetails } from '@kinpact/sync'

export type MainAction = 'open_successor' | 'sign' | 'view_record' | 'run_again'

/** Returns the footer's action for a round that has a result. */
export function findMainAction(
  round: RoundDetails,
  hasFeasibleOption: boolean,
): MainAction | undefined {
  if (round.successor) return 'open_successor'
  if (round.signingStatus !== 'unavailable' && round.signingStatus !== 'signed') return 'sign'
  if (round.agreementSummary || round.isRecordFlagged) return 'view_record'
  return round.canRunAgain && !hasFeasibleOption ? 'run_again' : undefined
}
