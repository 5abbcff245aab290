import type { AgreementBody, AgreementMember } from '@kinpact/api'
import { listSelectableOptionIds } from '@kinpact/decision'
import { isSameJson, listCanonicalMembers } from '@kinpact/protocol'
import type { SigningStatus } from '../contract/round'
import type { StoredRound } from '../storage/stored-round'
import {
  findAgreement,
  findRoomProviderKey,
  hasQueuedEntry,
  isRecordFlagged,
  listSignedMemberKeys,
} from './record-state'
import {
  findMember,
  hasCommitted,
  isOrganizer,
  isWritable,
  listVerifiedMemberKeys,
  type RoundContext,
} from './round-state'

export function getSigningStatus(round: StoredRound, context: RoundContext): SigningStatus {
  if (!isSigner(round, context)) return 'unavailable'
  if (listSignedMemberKeys(round).includes(round.ownKey)) return 'signed'
  if (isRecordFlagged(round)) return 'unavailable'
  if (hasQueuedEntry(round, 'agreement') || hasQueuedEntry(round, 'signature')) return 'queued'

  const agreement = findAgreement(round)
  if (agreement) return matchesOutcome(round, agreement) ? 'can_sign' : 'mismatch'
  return canStartSigning(round, context) ? 'can_start' : 'waiting_to_start'
}

export function canAddCorrection(round: StoredRound, context: RoundContext): boolean {
  return isSigner(round, context) && findAgreement(round) !== undefined && !isRecordFlagged(round)
}

export function canAcceptRoom(round: StoredRound, context: RoundContext): boolean {
  const agreement = findAgreement(round)
  if (!agreement || !canAddCorrection(round, context)) return false
  if (findRoomProviderKey(round) || hasQueuedEntry(round, 'room_acceptance')) return false

  const { options } = round.document.snapshot
  const chosenOption = options.find(({ id }) => id === agreement.chosenOptionId)
  return chosenOption?.roomNeeded === true && matchesOutcome(round, agreement)
}

export function hasNoFeasibleOption({ outcome }: StoredRound): boolean {
  return outcome !== undefined && listSelectableOptionIds(outcome.result).length === 0
}

export function listAgreementMembers(round: StoredRound): AgreementMember[] {
  return listCanonicalMembers(
    listVerifiedMemberKeys(round).flatMap((memberKey) => findMember(round, memberKey) ?? []),
  )
}

/** True if `agreement` states the members and result that this phone verified itself. */
function matchesOutcome(round: StoredRound, agreement: AgreementBody): boolean {
  return (
    isSameJson(agreement.result, round.outcome?.result) &&
    isSameJson(agreement.members, listAgreementMembers(round)) &&
    listSelectableOptionIds(agreement.result).includes(agreement.chosenOptionId)
  )
}

function isSigner(round: StoredRound, context: RoundContext): boolean {
  if (!round.outcome || hasNoFeasibleOption(round)) return false
  return isWritable(round, context) && hasCommitted(round, round.ownKey)
}

function canStartSigning(round: StoredRound, context: RoundContext): boolean {
  if (isOrganizer(round) || context.isPastRevealWindow) return true
  return !hasCommitted(round, round.document.organizerKey)
}
