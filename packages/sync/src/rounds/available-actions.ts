import type { AnswerStatus, NextAction } from '../contract/round'
import type { StoredRound } from '../storage/stored-round'
import { isRecordFlagged, isRecordFull } from './record-state'
import { isRevealQueued, listPendingConsentReasons } from './reveal-rule'
import {
  getRoundPhase,
  hasCommitted,
  isOrganizer,
  isReplaced,
  isSealed,
  isWritable,
  listCommittedMemberKeys,
  type RoundContext,
} from './round-state'
import { getSigningStatus, hasNoFeasibleOption } from './signing-rule'

export function getAnswerStatus(round: StoredRound): AnswerStatus {
  if (hasCommitted(round, round.ownKey)) return 'committed'
  if (round.outbox.commit) return 'queued'
  return round.hasLockedAnswers ? 'too_late' : 'not_answered'
}

export function hasQueuedWrites(round: StoredRound, context: RoundContext): boolean {
  if (context.isKeyLost) return false
  const { commit, entries } = round.outbox
  return commit !== undefined || entries.length > 0 || isRevealQueued(round, context)
}

export function canCommit(round: StoredRound, context: RoundContext): boolean {
  return getRoundPhase(round, context).state === 'open' && isWritable(round, context)
}

export function canRecommit(round: StoredRound, context: RoundContext): boolean {
  const { recipientCount, outbox } = round
  if (!canCommit(round, context) || recipientCount === undefined || outbox.commit) return false
  return listCommittedMemberKeys(round).length > recipientCount
}

export function canRunAgain(round: StoredRound, context: RoundContext): boolean {
  if (context.isKeyLost || isReplaced(round) || round.view.state === 'sealed') return false
  switch (getRoundPhase(round, context).state) {
    case 'open':
      return isOrganizer(round)
    case 'stalled':
      return true
    case 'decided':
      return isOrganizer(round) || hasCommitted(round, round.ownKey)
    case 'revealing':
    case 'sealed':
      return false
  }
}

/** True once the round is finished, cannot go on, or can need nothing more from this member. */
export function canDelete(round: StoredRound, context: RoundContext): boolean {
  if (!isWritable(round, context)) return true
  switch (getRoundPhase(round, context).state) {
    case 'open':
      return false
    case 'revealing':
    case 'decided':
      return !hasCommitted(round, round.ownKey) || isUnsealable(round, context)
    case 'stalled':
    case 'sealed':
      return true
  }
}

/** True while the round has a successor that the member has not joined and may still join. */
export function isSuccessorOffered(round: StoredRound, context: RoundContext): boolean {
  if (!round.view.nextJoinCode) return false
  return !round.successorStatus && !context.successorRoundId
}

export function findNextAction(round: StoredRound, context: RoundContext): NextAction | undefined {
  if (context.isKeyLost || isSealed(round)) return undefined
  if (isReplaced(round)) return isSuccessorOffered(round, context) ? 'join_successor' : undefined
  if (canCommit(round, context) && getAnswerStatus(round) === 'not_answered') return 'answer'
  if (listPendingConsentReasons(round, context).length > 0) return 'consent'
  if (needsRerun(round, context)) return canRunAgain(round, context) ? 'run_again' : undefined

  const signingStatus = getSigningStatus(round, context)
  if (signingStatus === 'can_start') return 'start_signing'
  return signingStatus === 'can_sign' ? 'sign' : undefined
}

/** A stall counts only once the server reports it, since the others may have finished in time. */
function needsRerun(round: StoredRound, context: RoundContext): boolean {
  if (hasQueuedWrites(round, context)) return false
  // A server that has lost the round refuses every rerun of it.
  if (round.verificationFailure === 'round_changed') return false
  return round.view.state === 'stalled' || isUnsealable(round, context)
}

function isUnsealable(round: StoredRound, context: RoundContext): boolean {
  return (
    hasNoFeasibleOption(round) ||
    isRecordFlagged(round) ||
    isRecordFull(round) ||
    getSigningStatus(round, context) === 'mismatch'
  )
}
