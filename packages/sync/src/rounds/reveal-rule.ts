import { isSameJson, MIN_COMMITMENT_COUNT } from '@kinpact/protocol'
import type { ConsentReason } from '../contract/round'
import type { StoredRound } from '../storage/stored-round'
import {
  findMember,
  getRoundPhase,
  isWritable,
  listVerifiedMemberKeys,
  type RoundContext,
} from './round-state'

/** True if the phone may publish its grades and partial sum now. */
export function canReveal(round: StoredRound, context: RoundContext): boolean {
  return isRevealPossible(round, context) && listPendingConsentReasons(round, context).length === 0
}

/** True from the deadline until the reveal is sent, unless it turns out to need consent. */
export function isRevealQueued(round: StoredRound, context: RoundContext): boolean {
  if (round.commitmentSet) return canReveal(round, context)
  return getRoundPhase(round, context).state === 'revealing' && isOwnRevealMissing(round, context)
}

export function listPendingConsentReasons(
  round: StoredRound,
  context: RoundContext,
): ConsentReason[] {
  if (!isRevealPossible(round, context)) return []
  const memberKeys = listVerifiedMemberKeys(round)
  const { previousMemberKeys } = round.document

  const reasons: ConsentReason[] = []
  if (memberKeys.length === 2) reasons.push('two_members')
  if (previousMemberKeys && !isSameJson(previousMemberKeys, memberKeys)) {
    reasons.push('members_changed')
  }
  if (getRoundPhase(round, context).stalledReason === 'reveal_timeout') {
    reasons.push('reveal_timeout')
  }
  return reasons.filter((reason) => !round.consentedReasons.includes(reason))
}

/** Members are counted from the verified commitments, never from the server's member list. */
function isRevealPossible(round: StoredRound, context: RoundContext): boolean {
  const memberKeys = listVerifiedMemberKeys(round)
  return (
    isOwnRevealMissing(round, context) &&
    memberKeys.length >= MIN_COMMITMENT_COUNT &&
    memberKeys.includes(round.ownKey)
  )
}

function isOwnRevealMissing(round: StoredRound, context: RoundContext): boolean {
  const { state, stalledReason } = getRoundPhase(round, context)
  if (state !== 'revealing' && stalledReason !== 'reveal_timeout') return false
  const ownMember = findMember(round, round.ownKey)
  return isWritable(round, context) && ownMember?.hasCommitted === true && !ownMember.hasRevealed
}
