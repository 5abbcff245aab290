import { ApiError } from './api-error.js'
import { assertOpen } from './round-state.js'
import type { Round } from './round.js'

const MAX_MEMBER_COUNT = 30

export function assertCanJoin(round: Round, displayName: string, now: Date): void {
  assertOpen(round, now)
  if (round.members.length >= MAX_MEMBER_COUNT) {
    throw new ApiError('member_limit_reached', `A round holds at most ${MAX_MEMBER_COUNT} members.`)
  }
  const normalizedName = normalizeName(displayName)
  if (round.members.some((member) => normalizeName(member.displayName) === normalizedName)) {
    throw new ApiError('duplicate_display_name', 'Another member has this displayName.')
  }
}

function normalizeName(displayName: string): string {
  return displayName.normalize('NFC').toLowerCase()
}
