import { listSelectableOptionIds } from '@kinpact/decision'
import type { RoundDetails, SigningStatus } from '@kinpact/sync'
import { getRecordStatus, type AgreementTerms, type RecordStatus } from '@/entities/record'

export type SignState =
  | Exclude<SigningStatus | RecordStatus, 'unavailable' | 'signing'>
  | 'key_lost'
  | 'verification_failed'
  | 'no_result'
  | 'nothing_fits'
  | 'did_not_answer'

export function getSignState(round: RoundDetails): SignState {
  const recordStatus = getRecordStatus(round)
  if (recordStatus !== 'signing') return recordStatus
  if (round.signingStatus !== 'unavailable') return round.signingStatus
  if (round.isKeyLost) return 'key_lost'
  if (round.verificationFailure) return 'verification_failed'
  if (!round.outcome) return 'no_result'
  return listSelectableOptionIds(round.outcome.result).length === 0
    ? 'nothing_fits'
    : 'did_not_answer'
}

/** Returns the agreement, else this member's queued one, else a preview for the winner. */
export function findDisplayedTerms({ record, outcome }: RoundDetails): AgreementTerms | undefined {
  const agreement =
    record.agreement ?? record.queuedBodies.find((body) => body.kind === 'agreement')
  if (agreement || !outcome?.result.winnerId) return agreement
  return { chosenOptionId: outcome.result.winnerId, result: outcome.result }
}
