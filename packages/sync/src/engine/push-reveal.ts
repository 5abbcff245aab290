import { createGradesDocument, createPartialSum } from '@kinpact/protocol'
import { canReveal } from '../rounds/reveal-rule'
import { findMember } from '../rounds/round-state'
import { catchRefusal } from './api-errors'
import { findOwnGrades } from './own-grades'
import { pullRound } from './pull-round'
import type { RoundSession } from './round-session'

/**
 * Publishes the grades and the partial sum if the reveal rule allows it. It must follow a pull,
 * since even a refused partial sum has reached the server. Returns true if the view must be
 * fetched again.
 */
export async function pushReveal(session: RoundSession): Promise<boolean> {
  const isAllowed = (): boolean => canReveal(session.getRound(), session.getContext())

  if (isAllowed() && !session.getRound().ownPartialSum) {
    await preparePartialSum(session)
    await pullRound(session)
  }

  const { ownPartialSum } = session.getRound()
  if (!isAllowed() || !ownPartialSum) return false
  await catchRefusal(session.api.publishPartialSum(ownPartialSum))
  return true
}

/** The grades go first, because the partial sum states whether the server holds them. */
async function preparePartialSum(session: RoundSession): Promise<void> {
  const { api, keyPair, runBlockingTask } = session
  const round = session.getRound()
  const secrets = session.decryptSecrets(round)
  if (!secrets.shareSum || !round.commitmentSet) {
    // The secrets are corrupt. The next pull recovers them from the commitments.
    return session.updateRound(() => ({ commitmentSet: undefined, reveals: [] }))
  }

  const ownGrades = findOwnGrades(round, secrets)
  const hasPublishedGrades = findMember(round, round.ownKey)?.hasGrades === true
  if (ownGrades && !hasPublishedGrades) {
    const document = await runBlockingTask(() => createGradesDocument(ownGrades, keyPair))
    if (await catchRefusal(api.publishGrades(document))) return
  }

  const { money, days, room } = secrets.shareSum
  const inputs = {
    roundId: round.id,
    commitmentSetHash: round.commitmentSet.hash,
    hasGrades: hasPublishedGrades || ownGrades !== undefined,
    shareSum: { money: BigInt(money), days: BigInt(days), room: BigInt(room) },
  }
  const ownPartialSum = await runBlockingTask(() => createPartialSum(inputs, keyPair))
  await session.updateRound(() => ({ ownPartialSum }))
}
