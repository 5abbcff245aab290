import { GRADES, listSelectableOptionIds, MAX_DAYS_PER_MONTH } from '@kinpact/decision'
import { ClientError, type Answers, type RoundDetails } from '@kinpact/sync'
import type { Phone } from './phone'
import type { Random } from './random'

const MONEY_LIMITS = [0, 2000_00, 2000_00, 5000_00, 999_999_999_999]

/** Does what the round's `nextAction` asks, apart from a rerun. Returns false if there is nothing. */
export async function performNextAction(
  phone: Phone,
  round: RoundDetails,
  random: Random,
): Promise<boolean> {
  const { client } = phone.getMember()
  const history = phone.getHistory(round.id)

  switch (round.nextAction) {
    case 'answer':
      history.answers ??= generateAnswers(round, random)
      await client.commitAnswers(round.id, history.answers)
      history.isCommitAcknowledged = true
      return true
    case 'consent':
      history.consentedReasons.push(...round.pendingConsentReasons)
      await client.consentToReveal(round.id, round.pendingConsentReasons)
      return true
    case 'start_signing': {
      const optionIds = round.outcome ? listSelectableOptionIds(round.outcome.result) : []
      await client.startSigning(round.id, { chosenOptionId: random.pickItem(optionIds) })
      history.acknowledgedEntries.push({ kind: 'agreement' })
      return true
    }
    case 'sign':
      await client.signRecord(round.id, round.record.entries.length)
      history.acknowledgedEntries.push({ kind: 'signature' })
      return true
    default:
      return false
  }
}

/** Does something that the round allows and does not wait for. */
export async function performOptionalAction(
  phone: Phone,
  round: RoundDetails,
  random: Random,
): Promise<void> {
  const { client } = phone.getMember()
  const { answers, acknowledgedEntries } = phone.getHistory(round.id)
  const readSeq = round.record.entries.length

  if (round.canRecommit) {
    await client.recommitAnswers(round.id)
  } else if (round.canAcceptRoom && answers?.capacity.room) {
    await client.acceptRoom(round.id, readSeq)
    acknowledgedEntries.push({ kind: 'room_acceptance' })
  } else if (round.canAddCorrection && random.generateBoolean(0.5)) {
    const text = `Correction ${random.generateInteger(0, 2 ** 32)}`
    await client.addCorrection(round.id, { correctsSeq: 1, text, readSeq })
    acknowledgedEntries.push({ kind: 'correction', text })
  } else {
    await client.auditRecord(round.id)
  }
}

/** Faults make actions fail in the ways that the contract lists. Any other error is a bug. */
export function ignoreClientError(error: unknown): undefined {
  const isBug =
    !(error instanceof ClientError) ||
    ['invalid_input', 'invalid_round', 'key_lost', 'unreadable_decision'].includes(error.code)
  if (isBug) throw error
  return undefined
}

function generateAnswers({ snapshot }: RoundDetails, random: Random): Answers {
  const gradeEntries = snapshot.options.map(({ id }) => [id, random.pickItem(GRADES)])
  return {
    capacity: {
      money: random.generateInteger(0, random.pickItem(MONEY_LIMITS)),
      days: random.generateInteger(0, random.pickItem([4, MAX_DAYS_PER_MONTH])),
      room: random.generateBoolean(0.5),
    },
    gradeByOptionId: Object.fromEntries(gradeEntries),
  }
}
