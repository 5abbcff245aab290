import { generateSalt } from '@kinpact/protocol'
import type { Answers } from '../contract/answers'
import type { AnswerActions } from '../contract/client'
import { ClientError } from '../contract/errors'
import type { SyncRunner } from '../engine/sync-runner'
import { canCommit, canRecommit, getAnswerStatus } from '../rounds/available-actions'
import { listPendingConsentReasons } from '../rounds/reveal-rule'
import type { RoundContext } from '../rounds/round-state'
import type { Services } from '../services/services'
import { requireRound, updateRound } from '../storage/decision-access'
import type { RoundSecrets } from '../storage/round-secrets'
import type { StoredRound } from '../storage/stored-round'
import { validateAnswers } from './input-validation'
import { createWriteQueue, type WriteInputs } from './write-queue'

export function createAnswerActions(services: Services, runner: SyncRunner): AnswerActions {
  const { store, keyStore, generateRandomBytes } = services
  const queueWrite = createWriteQueue(services, runner)

  async function readSecrets(round: StoredRound | undefined): Promise<RoundSecrets> {
    if (!round?.encryptedSecrets) return {}
    const deviceKey = await keyStore.findKey()
    return deviceKey?.decryptSecrets(round) ?? {}
  }

  function lockAnswers(inputs: WriteInputs, answers: Answers): Partial<StoredRound> {
    const { round, context, deviceKey } = inputs
    if (['queued', 'committed'].includes(getAnswerStatus(round))) return {}
    assertCanCommit(round, context)
    return {
      outbox: { ...round.outbox, commit: { isRecommit: false } },
      hasLockedAnswers: true,
      encryptedSecrets: deviceKey.mergeSecrets(round, {
        answers: validateAnswers(answers, round.document.snapshot),
        salt: generateSalt(generateRandomBytes),
        answerDraft: undefined,
      }),
    }
  }

  return {
    async getAnswerDraft(roundId) {
      const { answerDraft } = await readSecrets(store.findRound(roundId))
      return answerDraft ?? null
    },
    async saveAnswerDraft(roundId, answerDraft) {
      const deviceKey = await keyStore.requireKey(requireRound(store, roundId).ownKey)
      await updateRound(store, roundId, (round) =>
        round.hasLockedAnswers
          ? {}
          : { encryptedSecrets: deviceKey.mergeSecrets(round, { answerDraft }) },
      )
    },
    async getOwnAnswers(roundId) {
      const round = store.findRound(roundId)
      // Answers that came too late are in no total, so they must not lead to a part.
      if (round && getAnswerStatus(round) === 'too_late') return null
      const { answers } = await readSecrets(round)
      return answers ?? null
    },
    commitAnswers: (roundId, answers) =>
      queueWrite(roundId, (inputs) => lockAnswers(inputs, answers)),
    recommitAnswers: (roundId) =>
      queueWrite(roundId, ({ round, context }) => {
        assertCanCommit(round, context)
        if (!canRecommit(round, context)) return {}
        return { outbox: { ...round.outbox, commit: { isRecommit: true } } }
      }),
    consentToReveal: (roundId, reasons) =>
      queueWrite(roundId, ({ round, context }) => {
        const pendingReasons = listPendingConsentReasons(round, context)
        const newReasons = pendingReasons.filter((reason) => reasons.includes(reason))
        return { consentedReasons: [...round.consentedReasons, ...newReasons] }
      }),
  }
}

function assertCanCommit(round: StoredRound, context: RoundContext): void {
  if (canCommit(round, context)) return
  const code = round.verificationFailure ? 'action_unavailable' : 'round_closed'
  throw new ClientError(code, `Round ${round.id} takes no commitment.`)
}
