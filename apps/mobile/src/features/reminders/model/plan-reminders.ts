import type { RoundSummary } from '@kinpact/sync'
import { millisecondsInHour } from 'date-fns/constants'
import { parseISO } from 'date-fns/parseISO'

/** iOS keeps at most 64 pending notifications. A later sync schedules the ones left out. */
const MAX_REMINDER_COUNT = 60

/** Offsets in hours. The last one is for a round that is open for only one hour. */
const OFFSETS_FROM_DEADLINE = [-24, -3, -0.5]
/** Nine hours apart, so that one night's sleep does not cover both. */
const OFFSETS_FROM_REVEAL_WINDOW_END = [-12, -3]
const OFFSETS_FROM_SIGNING_START = [2, 24, 72, 168]
const REVIEW_LOCAL_TIME = '10:00'

type ReminderKind = 'answer' | 'send' | 'reveal' | 'revealWindow' | 'result' | 'sign' | 'review'

export interface Reminder {
  roundId: string
  kind: ReminderKind
  /** Server time in epoch milliseconds. It depends only on the round, so a sync never moves it. */
  time: number
}

/** Returns the reminders that `rounds` need after `serverTime`, soonest first. */
export function planReminders(rounds: readonly RoundSummary[], serverTime: number): Reminder[] {
  return rounds
    .flatMap(listRoundReminders)
    .filter((reminder) => reminder.time > serverTime)
    .sort((first, second) => first.time - second.time)
    .slice(0, MAX_REMINDER_COUNT)
}

function listRoundReminders(round: RoundSummary): Reminder[] {
  if (round.successor) return []
  if (round.isKeyLost || round.verificationFailure) return listReviewReminders(round)
  return [
    ...listAnswerReminders(round),
    ...listRevealReminders(round),
    ...listResultReminders(round),
    ...listSigningReminders(round),
    ...listReviewReminders(round),
  ]
}

function listAnswerReminders(round: RoundSummary): Reminder[] {
  if (round.state !== 'open' || round.answerStatus === 'committed') return []
  const kind = round.answerStatus === 'queued' ? 'send' : 'answer'
  return createReminders(round, kind, round.deadline, OFFSETS_FROM_DEADLINE)
}

function listRevealReminders(round: RoundSummary): Reminder[] {
  const hasRevealed = round.members.some((member) => member.isSelf && member.hasRevealed)
  if (!isAwaitingResult(round) || hasRevealed) return []
  return [
    ...createReminders(round, 'reveal', round.deadline),
    ...createReminders(
      round,
      'revealWindow',
      round.revealWindowEnd,
      OFFSETS_FROM_REVEAL_WINDOW_END,
    ),
  ]
}

/** A closed app may never learn that signing has started, so this one is planned in advance. */
function listResultReminders(round: RoundSummary): Reminder[] {
  if (!isAwaitingResult(round) && round.signingStatus !== 'waiting_to_start') return []
  return createReminders(round, 'result', round.revealWindowEnd)
}

function listSigningReminders(round: RoundSummary): Reminder[] {
  if (round.signingStatus !== 'can_start' && round.signingStatus !== 'can_sign') return []
  const signingStart = round.agreementSummary?.createdAt ?? round.deadline
  return createReminders(round, 'sign', signingStart, OFFSETS_FROM_SIGNING_START)
}

function listReviewReminders(round: RoundSummary): Reminder[] {
  const reviewDate = round.agreementSummary?.reviewDate
  return reviewDate ? createReminders(round, 'review', `${reviewDate}T${REVIEW_LOCAL_TIME}`) : []
}

/** A queued commitment counts, because the server may have stored it and its response been lost. */
function isAwaitingResult({ state, answerStatus }: RoundSummary): boolean {
  return (
    (state === 'open' || state === 'revealing') &&
    (answerStatus === 'committed' || answerStatus === 'queued')
  )
}

function createReminders(
  round: RoundSummary,
  kind: ReminderKind,
  baseTime: string,
  offsetsInHours = [0],
): Reminder[] {
  return offsetsInHours.map((offset) => ({
    roundId: round.id,
    kind,
    time: parseISO(baseTime).getTime() + offset * millisecondsInHour,
  }))
}
