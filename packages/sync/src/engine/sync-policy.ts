import { hasQueuedWrites, isSuccessorOffered } from '../rounds/available-actions'
import { isRecordFlagged } from '../rounds/record-state'
import { isReplaced, isReportedDecided, isSealed, type RoundContext } from '../rounds/round-state'
import type { StoredRound } from '../storage/stored-round'

const POLL_INTERVAL_MS = 30_000
const RETRY_INTERVAL_MS = 3000

/** An active round gets a socket and a poll without being watched. */
export function isRoundActive(round: StoredRound, context: RoundContext): boolean {
  if (context.isKeyLost) return false
  if (hasQueuedWrites(round, context) || isSuccessorOffered(round, context)) return true
  return !isSealed(round) && !isReplaced(round)
}

/** Returns the time until the next poll, retry or deadline, whichever is first. */
export function getSyncDelayMs(
  round: StoredRound,
  context: RoundContext,
  serverTime: number,
): number {
  const deadlineDelays = [round.document.deadline, round.view.revealWindowEnd]
    .map((timestamp) => Date.parse(timestamp) - serverTime)
    .filter((delayMs) => delayMs > 0)
  const intervalMs = needsRetry(round, context) ? RETRY_INTERVAL_MS : POLL_INTERVAL_MS
  return Math.min(intervalMs, ...deadlineDelays)
}

/** True if a sync left work undone that only a working connection is missing for. */
function needsRetry(round: StoredRound, context: RoundContext): boolean {
  if (round.verificationFailure || isRecordFlagged(round)) return false
  const isOutcomeMissing = isReportedDecided(round) && !round.outcome
  return hasQueuedWrites(round, context) || isOutcomeMissing
}
