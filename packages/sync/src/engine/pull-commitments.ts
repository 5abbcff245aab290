import type { Commitment } from '@kinpact/api'
import {
  findCommitmentSetFailure,
  hashCanonicalJson,
  hashCommitmentSet,
  hashGrades,
  recoverOwnCapacity,
  sumReceivedShares,
  verifyCommitment,
  type ShareKeys,
} from '@kinpact/protocol'
import type { VerificationFailure } from '../contract/round'
import {
  hasCommitted,
  isReplaced,
  isReportedDecided,
  listCommittedMemberKeys,
} from '../rounds/round-state'
import type { RoundSecrets } from '../storage/round-secrets'
import type { StoredRound } from '../storage/stored-round'
import { findOwnGrades } from './own-grades'
import type { RoundSession } from './round-session'
import { completeShareKeys } from './share-keys'
import { VerificationError } from './verification-error'

/** Verifies the final commitments once, and keeps only their hashes and the own share sum. */
export async function pullCommitments(session: RoundSession): Promise<void> {
  const round = session.getRound()
  if (round.commitmentSet || !needsCommitments(round)) return

  const commitments = await session.api.listCommitments(round.id)
  const failure = findSetFailure(round, commitments)
  if (failure) throw new VerificationError(failure)
  await verifySignatures(session, commitments)

  const secrets = await decryptShares(session, commitments)
  const gradesHashes = commitments.map(({ memberKey, gradesHash }) => [memberKey, gradesHash])
  await session.updateRound((current) => ({
    commitmentSet: {
      hash: hashCommitmentSet(commitments),
      gradesHashByMemberKey: Object.fromEntries(gradesHashes),
    },
    ownCommitmentHash: undefined,
    encryptedSecrets: session.mergeSecrets(current, { ...secrets, shareKeys: undefined }),
  }))
}

function needsCommitments(round: StoredRound): boolean {
  const { state, stalledReason } = round.view
  if (isReportedDecided(round)) return true
  return !isReplaced(round) && (state === 'revealing' || stalledReason === 'reveal_timeout')
}

function findSetFailure(round: StoredRound, commitments: Commitment[]): VerificationFailure | null {
  const { ownKey, ownPartialSum } = round
  const authorKeys = commitments.map(({ memberKey }) => memberKey)
  if (!authorKeys.every((key) => hasCommitted(round, key))) return 'invalid_commitment'

  const [firstAuthorKey] = authorKeys
  const hasEveryCommitment = listCommittedMemberKeys(round).every((key) => authorKeys.includes(key))
  if (!firstAuthorKey || !hasEveryCommitment) return 'missing_commitment'

  if (ownPartialSum && ownPartialSum.commitmentSetHash !== hashCommitmentSet(commitments)) {
    return 'commitment_set_mismatch'
  }
  // A member who did not commit reveals nothing, and checks the set as its first author would.
  return findCommitmentSetFailure(
    commitments,
    hasCommitted(round, ownKey) ? ownKey : firstAuthorKey,
  )
}

async function verifySignatures(session: RoundSession, commitments: Commitment[]): Promise<void> {
  const { id: roundId, roundHash, ownKey, ownCommitmentHash } = session.getRound()
  const unverifiedCommitments = commitments.filter(
    (commitment) =>
      commitment.memberKey !== ownKey || hashCanonicalJson(commitment) !== ownCommitmentHash,
  )
  await session.runBatch(unverifiedCommitments, (commitment) => {
    if (verifyCommitment(commitment, { roundId, roundHash })) return
    throw new VerificationError('invalid_commitment')
  })
}

async function decryptShares(
  session: RoundSession,
  commitments: Commitment[],
): Promise<RoundSecrets> {
  const { ownKey } = session.getRound()
  const ownCommitment = commitments.find(({ memberKey }) => memberKey === ownKey)
  if (!ownCommitment) return {}

  // A share passed between this member and each author, so no key agreement here is wasted.
  const authorKeys = commitments.map(({ memberKey }) => memberKey)
  const shareKeys = await completeShareKeys(session, authorKeys)
  const sum = await session.runBlockingTask(() => sumReceivedShares(commitments, ownKey, shareKeys))
  if (!sum) throw new VerificationError('invalid_commitment')

  return {
    shareSum: { money: String(sum.money), days: String(sum.days), room: String(sum.room) },
    ...recoverAnswers(session, ownCommitment, shareKeys),
  }
}

/** After a reinstall, the stored answers are absent or are not the ones that were committed. */
function recoverAnswers(
  session: RoundSession,
  ownCommitment: Commitment,
  shareKeys: ShareKeys,
): RoundSecrets {
  const round = session.getRound()
  const ownGrades = findOwnGrades(round, session.decryptSecrets(round))
  if (ownGrades && hashGrades(ownGrades) === ownCommitment.gradesHash) return {}

  const capacity = recoverOwnCapacity(ownCommitment, shareKeys)
  if (!capacity) throw new VerificationError('invalid_commitment')
  return { answers: { capacity, gradeByOptionId: {} }, salt: undefined }
}
