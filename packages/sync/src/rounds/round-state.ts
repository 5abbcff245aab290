import type { RoundState, StalledReason } from '@kinpact/api'
import type { StoredRound } from '../storage/stored-round'
import type { StoredMember } from '../storage/stored-view'
import { listSignedMemberKeys } from './record-state'

/** What a round's state depends on besides its storage entry. */
export interface RoundContext {
  isPastDeadline: boolean
  isPastRevealWindow: boolean
  isKeyLost: boolean
  successorRoundId: string | undefined
}

interface RoundPhase {
  state: RoundState
  stalledReason?: StalledReason
}

export function getRoundPhase(round: StoredRound, context: RoundContext): RoundPhase {
  const { state, stalledReason } = round.view
  if (isSealed(round)) return { state: 'sealed' }
  if (isReportedDecided(round)) return { state: 'decided' }
  if (state === 'stalled') return { state, stalledReason }
  if (context.isPastRevealWindow) return { state: 'stalled', stalledReason: 'reveal_timeout' }
  return { state: context.isPastDeadline ? 'revealing' : state }
}

export function isSealed(round: StoredRound): boolean {
  if (!round.outcome) return false
  const signedKeys = listSignedMemberKeys(round)
  return listVerifiedMemberKeys(round).every((memberKey) => signedKeys.includes(memberKey))
}

export function isReplaced({ view }: StoredRound): boolean {
  return view.nextJoinCode !== undefined || view.stalledReason === 'replaced'
}

export function isOrganizer(round: StoredRound): boolean {
  return round.document.organizerKey === round.ownKey
}

export function findMember(round: StoredRound, publicKey: string): StoredMember | undefined {
  return round.view.members.find((member) => member.publicKey === publicKey)
}

export function hasCommitted(round: StoredRound, publicKey: string): boolean {
  return findMember(round, publicKey)?.hasCommitted ?? false
}

/** Returns the members who have committed according to the server's view. */
export function listCommittedMemberKeys({ view }: StoredRound): string[] {
  return view.members.filter((member) => member.hasCommitted).map(({ publicKey }) => publicKey)
}

/** Returns the authors of the verified commitments, ordered by key. Empty until they are verified. */
export function listVerifiedMemberKeys({ commitmentSet }: StoredRound): string[] {
  return Object.keys(commitmentSet?.gradesHashByMemberKey ?? {}).sort()
}

/** False if this phone can no longer send anything for the round. */
export function isWritable(round: StoredRound, context: RoundContext): boolean {
  return !context.isKeyLost && !isReplaced(round) && !round.verificationFailure
}

/** True if the server reports that every partial sum is published. */
export function isReportedDecided({ view }: StoredRound): boolean {
  return view.state === 'decided' || view.state === 'sealed'
}
