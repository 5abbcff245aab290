import assert from 'node:assert/strict'
import type { RecordEntryBody } from '@kinpact/api'
import { calculateResult, listSelectableOptionIds, type DecisionResult } from '@kinpact/decision'
import type { Answers, RoundDetails } from '@kinpact/sync'
import type { Environment } from './environment'
import type { Phone } from './phone'
import type { TrafficLog } from './traffic-log'

/** One phone's copy of a round. */
interface RoundCopy {
  phone: Phone
  round: RoundDetails
}

export function assertTrafficIsSafe({ trafficLog, unexpectedErrors }: Environment): void {
  assert.deepEqual(unexpectedErrors, [])
  assert.deepEqual(trafficLog.revealViolations, [])

  const partialSums = trafficLog.sentDocuments.filter((document) => document.type === 'partial_sum')
  const signatures = new Set(partialSums.map(({ signature }) => signature))
  const authors = new Set(partialSums.map(({ roundId, memberKey }) => roundId + memberKey))
  assert.equal(signatures.size, authors.size, 'A phone signed two partial sums for one round.')

  const rounds = trafficLog.acceptedDocuments.filter((document) => document.type === 'round')
  const firstRoundIds = rounds.filter((round) => !round.previousRoundId).map(({ id }) => id)
  assert.equal(new Set(firstRoundIds).size, 1, 'A retry left a second round open.')
}

/** Checks a round after every member has returned, and resolves to one phone's copy. */
export async function assertRoundIsCorrect(
  { phones, trafficLog }: Environment,
  roundId: string,
): Promise<RoundDetails> {
  const copies: RoundCopy[] = []
  for (const phone of phones) {
    const round = await phone.getMember().client.getRound(roundId)
    if (round) copies.push({ phone, round })
  }
  const round = copies[0]?.round
  assert(round, `No phone holds round ${roundId}.`)

  for (const copy of copies) {
    assert.deepEqual(selectSharedFields(copy.round), selectSharedFields(round))
    await assertOwnWritesAreKept(copy)
  }
  assert.equal(round.verificationFailure, undefined)
  assert.deepEqual(round.record.flags, [])
  assertAcceptedDocumentsAreKept(round, trafficLog)
  assertFinalState(round, listCommittedAnswers(copies))
  return round
}

function selectSharedFields(round: RoundDetails): object {
  const { state, stalledReason, safetyCode, outcome, verificationFailure } = round
  const { entries, flags } = round.record
  const members = round.members.map((member) => ({ ...member, isSelf: false }))
  return { state, stalledReason, safetyCode, outcome, verificationFailure, entries, flags, members }
}

/** A write that the client acknowledged has taken effect, or the member is told that it has not. */
async function assertOwnWritesAreKept({ phone, round }: RoundCopy): Promise<void> {
  const { answers, isCommitAcknowledged, acknowledgedEntries } = phone.getHistory(round.id)
  assert(!round.hasQueuedWrites, 'The outbox is not empty.')
  if (isCommitAcknowledged) assert.notEqual(round.answerStatus, 'not_answered')
  if (round.answerStatus === 'committed') {
    assert.deepEqual(await phone.getMember().client.getOwnAnswers(round.id), answers)
  }

  const { entries, discardedEntries } = round.record
  const ownEntries = entries.filter(
    ({ signerName }) => signerName === phone.getMember().displayName,
  )
  const bodies = [...ownEntries.map(({ entry }) => entry), ...discardedEntries].map(
    ({ body }) => body,
  )
  for (const { kind, text } of acknowledgedEntries) {
    const matchCount = bodies.filter((body) => body.kind === kind && getText(body) === text).length
    assert(matchCount > 0, `An acknowledged ${kind} is lost.`)
    if (kind === 'correction') assert.equal(matchCount, 1, 'A correction is duplicated.')
  }
}

function getText(body: RecordEntryBody): string | undefined {
  return body.kind === 'correction' ? body.text : undefined
}

function assertAcceptedDocumentsAreKept(round: RoundDetails, trafficLog: TrafficLog): void {
  for (const document of trafficLog.acceptedDocuments) {
    if (document.type === 'round' || document.roundId !== round.id) continue
    if (document.type === 'record_entry') {
      assert.deepEqual(round.record.entries[document.seq - 1]?.entry, document)
      continue
    }
    const author = round.members.find(({ publicKey }) => publicKey === document.memberKey)
    assert(author?.hasCommitted, 'An accepted commitment is lost.')
    assert(
      author.hasRevealed || document.type !== 'partial_sum',
      'An accepted partial sum is lost.',
    )
  }
}

function listCommittedAnswers(copies: RoundCopy[]): Answers[] {
  return copies
    .filter(({ round }) => round.answerStatus === 'committed')
    .flatMap(({ phone, round }) => phone.getHistory(round.id).answers ?? [])
}

function assertFinalState(round: RoundDetails, committedAnswers: Answers[]): void {
  if (round.successor && round.stalledReason === 'replaced') return
  if (committedAnswers.length < 2) return assert.equal(round.stalledReason, 'too_few_members')

  const expectedResult = calculateExpectedResult(round, committedAnswers)
  assert.deepEqual(round.outcome?.result, expectedResult)
  const canSeal = !round.successor && listSelectableOptionIds(expectedResult).length > 0
  assert.equal(round.state, canSeal ? 'sealed' : 'decided')
}

function calculateExpectedResult({ snapshot }: RoundDetails, answers: Answers[]): DecisionResult {
  const totals = { money: 0, days: 0, rooms: 0 }
  for (const { capacity } of answers) {
    totals.money += capacity.money
    totals.days += capacity.days
    totals.rooms += Number(capacity.room)
  }
  const gradeEntries = snapshot.options.map(({ id }) => [
    id,
    answers.map(({ gradeByOptionId }) => gradeByOptionId[id]),
  ])
  return calculateResult({
    ...snapshot,
    totals,
    gradesByOptionId: Object.fromEntries(gradeEntries),
  })
}
