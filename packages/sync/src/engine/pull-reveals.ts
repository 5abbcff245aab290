import type { GradesDocument, PartialSum, PartialSumList } from '@kinpact/api'
import { calculateResult } from '@kinpact/decision'
import {
  areGradesValid,
  calculateTotals,
  findPartialSumFailure,
  groupGradesByOptionId,
  isSameJson,
  verifyDocumentSignature,
} from '@kinpact/protocol'
import type { RoundOutcome } from '../contract/round'
import { findMember, isReportedDecided, listVerifiedMemberKeys } from '../rounds/round-state'
import type { Reveal, StoredRound } from '../storage/stored-round'
import type { RoundSession } from './round-session'
import { VerificationError } from './verification-error'

type CommitmentSet = NonNullable<StoredRound['commitmentSet']>

/** Verifies partial sums and grades as they are published, and calculates the outcome at the end. */
export async function pullReveals(session: RoundSession): Promise<void> {
  const round = session.getRound()
  if (!round.commitmentSet || round.outcome) return

  const hasNewReveals = !hasExpectedPartialSums(round, [])
  const newReveals = hasNewReveals ? await fetchNewReveals(session, round.commitmentSet) : []
  const reveals = [...round.reveals, ...newReveals]

  if (isReportedDecided(round)) {
    await session.updateRound(() => ({ outcome: calculateOutcome(round, reveals), reveals: [] }))
  } else if (hasNewReveals) {
    await session.updateRound(() => ({ reveals }))
  }
}

async function fetchNewReveals(
  session: RoundSession,
  commitmentSet: CommitmentSet,
): Promise<Reveal[]> {
  const round = session.getRound()
  const { partialSums, grades } = await fetchNewDocuments(session)

  await session.runBatch(partialSums, (partialSum) => {
    if (isSameJson(partialSum, round.ownPartialSum)) return
    const expected = { roundId: round.id, commitmentSetHash: commitmentSet.hash }
    const failure = findPartialSumFailure(partialSum, expected)
    if (failure) throw new VerificationError(failure)
  })

  return session.runBatch(partialSums, (partialSum) => {
    if (!partialSum.hasGrades) return { partialSum }
    const document = grades.find(({ memberKey }) => memberKey === partialSum.memberKey)
    if (document?.roundId !== round.id) throw new VerificationError('missing_grades')
    return { partialSum, validGrades: verifyGrades(round, commitmentSet, document) }
  })
}

async function fetchNewDocuments(session: RoundSession): Promise<PartialSumList> {
  const round = session.getRound()
  const heldKeys = round.reveals.map(({ partialSum }) => partialSum.memberKey)
  // A withheld partial sum shifts the offset, so the retry after a failure starts from the first.
  const offset = round.verificationFailure ? 0 : heldKeys.length
  const list = await session.api.listPartialSums(round.id, offset)

  const partialSums = list.partialSums.filter(({ memberKey }) => !heldKeys.includes(memberKey))
  const authorKeys = partialSums.map(({ memberKey }) => memberKey)
  const validAuthorKeys = listVerifiedMemberKeys(round).filter((key) => authorKeys.includes(key))
  if (validAuthorKeys.length < authorKeys.length) throw new VerificationError('invalid_partial_sum')
  if (!hasExpectedPartialSums(round, partialSums))
    throw new VerificationError('missing_partial_sum')
  return { partialSums, grades: list.grades }
}

/** True if the held partial sums and `newPartialSums` include one of each expected author. */
function hasExpectedPartialSums(round: StoredRound, newPartialSums: PartialSum[]): boolean {
  const partialSums = [...round.reveals.map(({ partialSum }) => partialSum), ...newPartialSums]
  const authorKeys = new Set(partialSums.map(({ memberKey }) => memberKey))
  return listExpectedAuthorKeys(round).every((key) => authorKeys.has(key))
}

/** The own partial sum is not worth a request before the end. It arrives with the next one. */
function listExpectedAuthorKeys(round: StoredRound): string[] {
  const memberKeys = listVerifiedMemberKeys(round)
  if (isReportedDecided(round)) return memberKeys
  return memberKeys.filter((key) => key !== round.ownKey && findMember(round, key)?.hasRevealed)
}

/** Returns undefined for grades that their author signed, but that differ from the committed ones. */
function verifyGrades(
  round: StoredRound,
  commitmentSet: CommitmentSet,
  document: GradesDocument,
): Reveal['validGrades'] {
  const gradesHash = commitmentSet.gradesHashByMemberKey[document.memberKey] ?? ''
  const isValid = areGradesValid(document, { gradesHash, options: round.document.snapshot.options })
  const isOwnDocument = isValid && document.memberKey === round.ownKey
  if (!isOwnDocument && !verifyDocumentSignature(document)) {
    throw new VerificationError('missing_grades')
  }
  return isValid ? document.grades : undefined
}

function calculateOutcome({ document }: StoredRound, reveals: Reveal[]): RoundOutcome {
  const totals = calculateTotals(reveals.map(({ partialSum }) => partialSum))
  if (!totals) throw new VerificationError('totals_out_of_range')

  const { options, periodMonths } = document.snapshot
  const memberGrades = reveals.flatMap(({ validGrades }) => (validGrades ? [validGrades] : []))
  const gradesByOptionId = groupGradesByOptionId(options, memberGrades)
  return {
    result: calculateResult({ options, periodMonths, totals, gradesByOptionId }),
    gradesByOptionId,
    invalidGradesCount: reveals.length - memberGrades.length,
  }
}
