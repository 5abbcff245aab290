import { ApiError } from './api-error.js'
import type { MemberView, RoundDocument, RoundState } from './documents.js'

export interface Member extends MemberView {
  hasSigned: boolean
}

/** Everything that a round's state and view depend on. The members' documents are stored apart. */
export interface Round {
  document: RoundDocument
  /** The hash of `document`'s canonical JSON. Null in a round that version 1.0 stored. */
  documentHash: string | null
  joinCode: string
  /** In the order in which they joined. The organizer is first. */
  members: Member[]
  recordCount: number
  /** The join code of the round that replaced this one. */
  nextJoinCode: string | null
  /** The state at the last write. `getRoundStatus` returns the current one. */
  storedState: RoundState
}

export function createMember(publicKey: string, displayName: string): Member {
  return { publicKey, displayName, hasGrades: false, hasSigned: false }
}

export function findMember(round: Round, publicKey: string): Member | undefined {
  return round.members.find((member) => member.publicKey === publicKey)
}

export function requireMember(round: Round, publicKey: string): Member {
  const member = findMember(round, publicKey)
  if (!member) throw new ApiError('forbidden', 'The request key is not a member of this round.')
  return member
}

export function requireRound<Found>(round: Found | undefined): Found {
  if (!round) throw createRoundNotFoundError()
  return round
}

/** An unknown ID and a wrong join code read the same, so a refusal confirms neither. */
export function createRoundNotFoundError(): ApiError {
  return new ApiError('not_found', 'No round has this ID or join code.')
}

export function updateMember(round: Round, member: Member, changes: Partial<Member>): Round {
  const members = round.members.with(round.members.indexOf(member), { ...member, ...changes })
  return { ...round, members }
}

/** Ordered by key. */
export function listCommittedMembers(round: Round): Member[] {
  return round.members
    .filter((member) => member.committedAt)
    .sort((left, right) => compareKeys(left.publicKey, right.publicKey))
}

export function compareKeys(left: string, right: string): number {
  return Number(left > right) - Number(left < right)
}

export function assertCommitted(member: Member): void {
  if (!member.committedAt) throw new ApiError('forbidden', 'The member has not committed.')
}
