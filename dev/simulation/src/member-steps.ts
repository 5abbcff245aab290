import { listSelectableOptionIds } from '@kinpact/decision'
import { ClientError, type KinpactClient, type RoundDetails } from '@kinpact/sync'
import { SAMPLE_DECISION, type SampleDecision } from './sample-decision'
import { createAnswers, type SampleAnswers } from './sample-families'

const DEFAULT_DEADLINE_OFFSET_MS = 3 * 24 * 60 * 60 * 1000

type AgreementInput = Partial<Parameters<KinpactClient['startSigning']>[1]>

/** What a person does in the app. A step on a round syncs, acts, syncs, and returns the round. */
export interface MemberSteps {
  /** Resolves to the draft's ID. */
  createDraft(decision?: SampleDecision): Promise<string>
  /** Defaults to `SAMPLE_DECISION` and a deadline in 3 days. */
  openRound(options?: { decision?: SampleDecision; deadline?: string }): Promise<RoundDetails>
  /** Resolves to the round that replaces `roundId`. */
  rerunRound(roundId: string): Promise<RoundDetails>
  joinRound(joinCode: string): Promise<RoundDetails>
  /** Reads the stored round without a sync. */
  getRound(roundId: string): Promise<RoundDetails>
  /** Also reveals, unless that needs consent. */
  syncRound(roundId: string): Promise<RoundDetails>
  commitAnswers(roundId: string, answers: SampleAnswers): Promise<RoundDetails>
  /** Gives every consent that the reveal needs. */
  revealAnswers(roundId: string): Promise<RoundDetails>
  /** Defaults to the winner, or to the first tied option. */
  startSigning(roundId: string, input?: AgreementInput): Promise<RoundDetails>
  signRecord(roundId: string): Promise<RoundDetails>
  acceptRoom(roundId: string): Promise<RoundDetails>
  /** Corrects the agreement. */
  addCorrection(roundId: string, text: string): Promise<RoundDetails>
}

export function createMemberSteps(client: KinpactClient, displayName: string): MemberSteps {
  async function getRound(roundId: string): Promise<RoundDetails> {
    const round = await client.getRound(roundId)
    if (!round) throw new Error(`Member ${displayName} does not hold round ${roundId}.`)
    return round
  }

  async function syncRound(roundId: string): Promise<RoundDetails> {
    await client.syncRound(roundId)
    return getRound(roundId)
  }

  async function runStep(
    roundId: string,
    action: (round: RoundDetails, readSeq: number) => Promise<void>,
  ): Promise<RoundDetails> {
    const round = await syncRound(roundId)
    await action(round, round.record.entries.length)
    return syncRound(roundId)
  }

  async function createDraft(decision: SampleDecision = SAMPLE_DECISION): Promise<string> {
    const { id } = await client.createDraft(decision)
    for (const option of decision.options) await client.saveOption(id, option)
    return id
  }

  async function openDraft(draftId: string, deadline?: string): Promise<RoundDetails> {
    const requestOpening = (): Promise<string> =>
      client.openRound({ draftId, displayName, deadline: deadline ?? getDefaultDeadline(client) })

    const roundId = await requestOpening().catch((error: unknown) => {
      // A new member learns of a moved server clock only from its first response.
      const isClockStale = error instanceof ClientError && error.code === 'deadline_out_of_range'
      if (isClockStale && !deadline) return requestOpening()
      throw error
    })
    return getRound(roundId)
  }

  return {
    createDraft,
    openRound: async ({ decision, deadline } = {}) =>
      openDraft(await createDraft(decision), deadline),
    rerunRound: async (roundId) => openDraft((await client.createRerunDraft(roundId)).id),
    joinRound: async (joinCode) => getRound(await client.joinRound({ joinCode, displayName })),
    getRound,
    syncRound,
    commitAnswers: (roundId, answers) =>
      runStep(roundId, (round) => client.commitAnswers(roundId, createAnswers(round, answers))),
    revealAnswers: (roundId) =>
      runStep(roundId, (round) => client.consentToReveal(roundId, round.pendingConsentReasons)),
    startSigning: (roundId, input) =>
      runStep(roundId, ({ outcome }) => {
        const [chosenOptionId = ''] = outcome ? listSelectableOptionIds(outcome.result) : []
        return client.startSigning(roundId, { chosenOptionId, ...input })
      }),
    signRecord: (roundId) => runStep(roundId, (_, readSeq) => client.signRecord(roundId, readSeq)),
    acceptRoom: (roundId) => runStep(roundId, (_, readSeq) => client.acceptRoom(roundId, readSeq)),
    addCorrection: (roundId, text) =>
      runStep(roundId, (_, readSeq) =>
        client.addCorrection(roundId, { correctsSeq: 1, text, readSeq }),
      ),
  }
}

function getDefaultDeadline(client: KinpactClient): string {
  return new Date(client.getServerTime() + DEFAULT_DEADLINE_OFFSET_MS).toISOString()
}
