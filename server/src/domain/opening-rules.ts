import { isDeepStrictEqual } from 'node:util'
import { ApiError } from './api-error.js'
import { hashCanonicalJson } from './crypto.js'
import type { RoundDocument } from './documents.js'
import { assertNotReplaced, getRoundStatus } from './round-state.js'
import { assertCommitted, listCommittedMembers, requireMember, type Round } from './round.js'

const MINUTE_MS = 60 * 1000
const MIN_DEADLINE_OFFSET_MS = 60 * MINUTE_MS
const MAX_DEADLINE_OFFSET_MS = 30 * 24 * 60 * MINUTE_MS
const DEADLINE_TOLERANCE_MS = 2 * MINUTE_MS

export function assertCanOpen(
  document: RoundDocument,
  previousRound: Round | undefined,
  now: Date,
): void {
  const deadlineOffsetMs = Date.parse(document.deadline) - now.getTime()
  if (
    deadlineOffsetMs < MIN_DEADLINE_OFFSET_MS - DEADLINE_TOLERANCE_MS ||
    deadlineOffsetMs > MAX_DEADLINE_OFFSET_MS + DEADLINE_TOLERANCE_MS
  ) {
    throw new ApiError('invalid_request', 'deadline must be 1 hour to 30 days ahead.')
  }
  if (document.optionsSnapshotHash !== hashCanonicalJson(document.snapshot)) {
    throw new ApiError('conflict', 'optionsSnapshotHash is not the hash of snapshot.')
  }
  const expectedKeys = previousRound && getLastDecidedMemberKeys(previousRound, now)
  if (!isDeepStrictEqual(document.previousMemberKeys, expectedKeys)) {
    throw new ApiError(
      'conflict',
      "previousMemberKeys must list the last decided round's committed members, ordered by key.",
    )
  }
}

export function assertCanReplace(round: Round, senderKey: string, now: Date): void {
  assertNotReplaced(round)
  const { state } = getRoundStatus(round, now)
  if (state === 'revealing' || state === 'sealed') {
    throw new ApiError('invalid_state', `A round cannot be replaced while it is ${state}.`)
  }
  if (senderKey === round.document.organizerKey) return
  if (state === 'open')
    throw new ApiError('forbidden', 'Only the organizer can replace an open round.')
  if (state === 'decided') assertCommitted(requireMember(round, senderKey))
}

function getLastDecidedMemberKeys(round: Round, now: Date): string[] | undefined {
  return getRoundStatus(round, now).state === 'decided'
    ? listCommittedMembers(round).map((member) => member.publicKey)
    : round.document.previousMemberKeys
}
