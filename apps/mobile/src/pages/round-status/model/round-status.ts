import type { RoundDetails } from '@kinpact/sync'
import type { RoundStep } from '@/entities/round'

/** The round's state as it concerns this member. */
export type RoundStatus =
  | 'key_lost'
  | 'replaced'
  | 'verification_failed'
  | 'record_flagged'
  | 'not_answered'
  | 'commit_queued'
  | 'answered'
  | 'consent'
  | 'reveal_queued'
  | 'revealed'
  /** The others reveal, and this member has no commitment. */
  | 'revealing'
  | 'too_few_members'
  | 'reveal_timeout'
  | 'verifying'
  | 'decided'
  | 'signing'
  | 'sealed'

export function getRoundStatus(round: RoundDetails): RoundStatus {
  if (round.isKeyLost) return 'key_lost'
  if (round.successor) return 'replaced'
  if (round.verificationFailure) return 'verification_failed'
  if (round.isRecordFlagged) return 'record_flagged'
  if (round.answerStatus === 'queued') return 'commit_queued'
  if (round.pendingConsentReasons.length > 0) return 'consent'

  switch (round.state) {
    case 'open':
      return round.answerStatus === 'committed' ? 'answered' : 'not_answered'
    case 'revealing':
    case 'stalled':
      return getRevealStatus(round)
    case 'decided':
      if (!round.outcome) return 'verifying'
      return round.agreementSummary ? 'signing' : 'decided'
    case 'sealed':
      return 'sealed'
  }
}

export function getCurrentStep(round: RoundDetails): RoundStep {
  if (round.agreementSummary) return 'sign'
  if (round.outcome) return 'result'
  const isStalledBeforeReveal =
    round.state === 'stalled' && round.stalledReason !== 'reveal_timeout'
  return round.state === 'open' || isStalledBeforeReveal ? 'answer' : 'combine'
}

/** False once this phone can send nothing more, so that a countdown or an invitation would mislead. */
export function isRoundWritable(round: RoundDetails): boolean {
  return !round.isKeyLost && !round.successor && !round.verificationFailure
}

export function hasMissedDeadline(round: RoundDetails): boolean {
  if (round.answerStatus === 'too_late') return true
  return round.answerStatus === 'not_answered' && round.state !== 'open' && isRoundWritable(round)
}

function getRevealStatus(round: RoundDetails): RoundStatus {
  if (round.hasQueuedWrites) return 'reveal_queued'
  if (round.stalledReason) return round.stalledReason
  return round.answerStatus === 'committed' ? 'revealed' : 'revealing'
}
