import { ApiError } from './api-error.js'
import type { RoundView } from './documents.js'
import { listCommittedMembers, type Round } from './round.js'

const REVEAL_WINDOW_MS = 24 * 60 * 60 * 1000
const MIN_COMMITTED_MEMBER_COUNT = 2

type RoundStatus = Pick<RoundView, 'state' | 'stalledReason'>

/**
 * Derives the status from the stored round and the clock. A stored transition is final, so an
 * instance whose clock is behind cannot reopen a round.
 */
export function getRoundStatus(round: Round, now: Date): RoundStatus {
  const committedMembers = listCommittedMembers(round)
  const hasEnoughMembers = committedMembers.length >= MIN_COMMITTED_MEMBER_COUNT

  if (hasEnoughMembers && committedMembers.every((member) => member.revealedAt)) {
    return { state: committedMembers.every((member) => member.hasSigned) ? 'sealed' : 'decided' }
  }
  if (round.nextJoinCode) return { state: 'stalled', stalledReason: 'replaced' }
  if (round.storedState === 'open' && now < new Date(round.document.deadline)) {
    return { state: 'open' }
  }
  if (!hasEnoughMembers) return { state: 'stalled', stalledReason: 'too_few_members' }
  if (round.storedState === 'stalled' || now >= getRevealWindowEnd(round)) {
    return { state: 'stalled', stalledReason: 'reveal_timeout' }
  }
  return { state: 'revealing' }
}

export function getRevealWindowEnd(round: Round): Date {
  return new Date(Date.parse(round.document.deadline) + REVEAL_WINDOW_MS)
}

/** The time at which the clock alone ends `storedState`, or null if only a write can. */
export function getNextTransitionTime(round: Round): Date | null {
  if (round.storedState === 'open') return new Date(round.document.deadline)
  if (round.storedState === 'revealing') return getRevealWindowEnd(round)
  return null
}

export function isTransitionDue(round: Round, now: Date): boolean {
  const transitionTime = getNextTransitionTime(round)
  return transitionTime !== null && now >= transitionTime
}

export function assertOpen(round: Round, now: Date): void {
  if (getRoundStatus(round, now).state !== 'open') {
    throw new ApiError('closed', 'The round is closed.')
  }
}

export function assertNotReplaced(round: Round): void {
  if (round.nextJoinCode) throw new ApiError('closed', 'The round has been replaced.')
}
