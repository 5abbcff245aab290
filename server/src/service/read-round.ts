import { ApiError } from '../domain/api-error.js'
import type {
  Commitment,
  DocumentType,
  PartialSumList,
  RecordEntry,
  RoundInvitation,
  RoundView,
} from '../domain/documents.js'
import { sortCommitments } from '../domain/reveal-rules.js'
import { assertOpen, isTransitionDue } from '../domain/round-state.js'
import { buildRoundView } from '../domain/round-view.js'
import { findMember, requireMember, requireRound, type Round } from '../domain/round.js'
import type { DocumentFilter, RoundWithDocuments } from '../repository/round-repository.js'
import { applyDueTransition } from './round-lock.js'
import type { RoundRequest, ServiceContext } from './service-context.js'

export async function getRoundView(
  context: ServiceContext,
  { roundId, senderKey }: RoundRequest,
): Promise<RoundView> {
  const { round, now } = await readCurrentRound(context, () =>
    context.repository.findRound(roundId),
  )
  requireMember(round, senderKey)
  return buildRoundView(round, now)
}

export async function getInvitation(
  context: ServiceContext,
  senderKey: string,
  joinCode: string,
): Promise<RoundInvitation> {
  const { round, now } = await readCurrentRound(context, () =>
    context.repository.findRoundByJoinCode(joinCode),
  )
  if (!findMember(round, senderKey)) assertOpen(round, now)
  return {
    round: round.document,
    organizerName: requireMember(round, round.document.organizerKey).displayName,
    serverTime: now.toISOString(),
  }
}

export async function listCommitments(
  context: ServiceContext,
  request: RoundRequest,
): Promise<Commitment[]> {
  const round = await readDocuments(context, request, { types: ['commitment'], offset: 0 })
  if (round.storedState === 'open') {
    throw new ApiError('invalid_state', 'The commitments are not final before the deadline.')
  }
  return sortCommitments(round.documents)
}

export async function listPartialSums(
  context: ServiceContext,
  request: RoundRequest,
  offset: number,
): Promise<PartialSumList> {
  const { documents } = await readDocuments(context, request, {
    types: ['partial_sum', 'grades'],
    offset: 0,
  })
  const partialSums = documents.filter((document) => document.type === 'partial_sum').slice(offset)
  const allGrades = documents.filter((document) => document.type === 'grades')
  const grades = partialSums.flatMap((partialSum) =>
    allGrades.filter(({ memberKey }) => memberKey === partialSum.memberKey),
  )
  return { partialSums, grades }
}

export async function listRecordEntries(
  context: ServiceContext,
  request: RoundRequest,
  afterSeq: number,
): Promise<RecordEntry[]> {
  const round = await readDocuments(context, request, { types: ['record_entry'], offset: afterSeq })
  return round.documents
}

async function readDocuments<Type extends DocumentType>(
  context: ServiceContext,
  { roundId, senderKey }: RoundRequest,
  filter: DocumentFilter<Type>,
): Promise<RoundWithDocuments<Type>> {
  const { round } = await readCurrentRound(context, () =>
    context.repository.findRoundWithDocuments(roundId, filter),
  )
  requireMember(round, senderKey)
  return round
}

/**
 * Reads without a lock, unless a transition is due. Then a commitment may still be in flight, so
 * the round is closed under its lock and read again.
 */
async function readCurrentRound<Found extends Round>(
  context: ServiceContext,
  findRound: () => Promise<Found | undefined>,
): Promise<{ round: Found; now: Date }> {
  const round = requireRound(await findRound())
  const now = context.clock.now()
  if (!isTransitionDue(round, now)) return { round, now }

  await applyDueTransition(context, round.document.id)
  return readCurrentRound(context, findRound)
}
