import type { Commitment } from '@kinpact/api'
import { createCommitment, hashCanonicalJson, hashGrades } from '@kinpact/protocol'
import { listCommittedMemberKeys } from '../rounds/round-state'
import { catchRefusal } from './api-errors'
import { findOwnGrades } from './own-grades'
import type { RoundSession } from './round-session'
import { completeShareKeys } from './share-keys'

/** Sends a queued commit or recommit. Returns true if the view must be fetched again. */
export async function pushCommit(session: RoundSession): Promise<boolean> {
  const { commit } = session.getRound().outbox
  if (!commit) return false

  const commitment = await prepareCommitment(session, commit.isRecommit)
  if (!commitment) {
    await discardCommit(session)
    return false
  }

  const refusal = await catchRefusal(session.api.publishCommitment(commitment))
  // The view does not show a recommit. `commitment_locked` means that an earlier attempt is stored.
  const isStored = refusal === null || (commit.isRecommit && refusal === 'commitment_locked')
  if (isStored) await confirmCommit(session, commitment)
  return !isStored
}

/** Builds fresh shares for the members who have committed by now. */
async function prepareCommitment(
  session: RoundSession,
  isRecommit: boolean,
): Promise<Commitment | undefined> {
  const round = session.getRound()
  const secrets = session.decryptSecrets(round)
  const ownGrades = findOwnGrades(round, secrets)
  if (!secrets.answers || !ownGrades) return undefined

  const recipientKeys = listCommittedMemberKeys(round)
  const shareKeys = await completeShareKeys(session, [...recipientKeys, round.ownKey])
  const inputs = {
    roundId: round.id,
    roundHash: round.roundHash,
    gradesHash: hashGrades(ownGrades),
    capacity: secrets.answers.capacity,
    recipientKeys,
    shareKeys,
    generateRandomBytes: session.generateRandomBytes,
  }
  const commitment = await session.runBlockingTask(() => createCommitment(inputs, session.keyPair))
  const ownCommitmentHash = await session.runBlockingTask(() => hashCanonicalJson(commitment))

  await session.updateRound((current) => ({
    outbox: {
      ...current.outbox,
      commit: { isRecommit, sentRecipientCount: commitment.shares.length },
    },
    ownCommitmentHash,
    encryptedSecrets: session.mergeSecrets(current, { shareKeys }),
  }))
  return commitment
}

function confirmCommit(session: RoundSession, { memberKey, shares }: Commitment): Promise<void> {
  return session.updateRound(({ outbox: { entries }, view }) => {
    const members = view.members.map((member) =>
      member.publicKey === memberKey ? { ...member, hasCommitted: true } : member,
    )
    return { outbox: { entries }, view: { ...view, members }, recipientCount: shares.length }
  })
}

/** The stored answers are corrupt, so the member has to give them again. */
function discardCommit(session: RoundSession): Promise<void> {
  return session.updateRound(({ outbox: { entries } }) => ({
    outbox: { entries },
    hasLockedAnswers: false,
    recipientCount: undefined,
  }))
}
