import type { RoundMember, RoundSummary } from '../contract/round'
import type { StoredRound } from '../storage/stored-round'
import { findNextAction, getAnswerStatus, hasQueuedWrites } from './available-actions'
import { isRecordFlagged, listSignedMemberKeys } from './record-state'
import { listPendingConsentReasons } from './reveal-rule'
import { getRoundPhase, type RoundContext } from './round-state'
import { getSigningStatus } from './signing-rule'

export function deriveRoundSummary(round: StoredRound, context: RoundContext): RoundSummary {
  const { document, view } = round
  return {
    id: round.id,
    snapshot: document.snapshot,
    joinedAt: round.joinedAt,
    deadline: document.deadline,
    revealWindowEnd: view.revealWindowEnd,
    ...getRoundPhase(round, context),
    members: listMembers(round),
    answerStatus: getAnswerStatus(round),
    pendingConsentReasons: listPendingConsentReasons(round, context),
    signingStatus: getSigningStatus(round, context),
    nextAction: findNextAction(round, context),
    hasQueuedWrites: hasQueuedWrites(round, context),
    isKeyLost: context.isKeyLost,
    successor: view.nextJoinCode
      ? {
          joinCode: view.nextJoinCode,
          roundId: context.successorRoundId,
          isClosed: round.successorStatus === 'closed',
        }
      : undefined,
    verificationFailure: round.verificationFailure,
    agreementSummary: summarizeAgreement(round),
    isRecordFlagged: isRecordFlagged(round),
  }
}

function listMembers(round: StoredRound): RoundMember[] {
  const signedKeys = listSignedMemberKeys(round)
  return round.view.members.map(({ publicKey, displayName, hasCommitted, hasRevealed }) => ({
    publicKey,
    displayName,
    isSelf: publicKey === round.ownKey,
    isOrganizer: publicKey === round.document.organizerKey,
    hasCommitted,
    hasRevealed,
    hasSigned: signedKeys.includes(publicKey),
  }))
}

function summarizeAgreement({ record }: StoredRound): RoundSummary['agreementSummary'] {
  const entry = record.entries[0]?.entry
  if (entry?.body.kind !== 'agreement') return undefined
  const { chosenOptionId, reviewDate } = entry.body
  return { chosenOptionId, reviewDate, createdAt: entry.createdAt }
}
