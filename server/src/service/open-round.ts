import { ApiError } from '../domain/api-error.js'
import { findAuthorshipError } from '../domain/authorship.js'
import { hashCanonicalJson } from '../domain/crypto.js'
import type { CreateRoundRequest, RoundView } from '../domain/documents.js'
import { validateNewMember, validateRoundDocument } from '../domain/input-rules.js'
import { generateJoinCode } from '../domain/join-code.js'
import { assertCanOpen, assertCanReplace } from '../domain/opening-rules.js'
import { buildRoundView } from '../domain/round-view.js'
import { createMember, requireMember, type Round } from '../domain/round.js'
import type { RoundTransaction } from '../repository/round-repository.js'
import { runWithRoundLock, saveRound } from './round-lock.js'
import type { ServiceContext, WriteResult } from './service-context.js'

interface Opening {
  request: CreateRoundRequest
  senderKey: string
  authorshipError: ApiError | undefined
  previousRound?: Round
  now: Date
}

export async function openRound(
  context: ServiceContext,
  senderKey: string,
  request: CreateRoundRequest,
): Promise<WriteResult<RoundView>> {
  validateRoundDocument(request.round)
  validateNewMember(senderKey, request.displayName)
  const authorshipError = await findAuthorshipError(request.round, senderKey)
  const opening = { request, senderKey, authorshipError }

  const { previousRoundId } = request.round
  if (!previousRoundId) {
    return context.repository.runTransaction((transaction) =>
      storeRound(transaction, { ...opening, now: context.clock.now() }),
    )
  }

  return runWithRoundLock(context, previousRoundId, async (lock) => {
    const { round: previousRound, now, transaction } = lock
    const result = await storeRound(transaction, { ...opening, previousRound, now })
    if (result.isCreated) {
      await saveRound(lock, { round: { ...previousRound, nextJoinCode: result.body.joinCode } })
    }
    return result
  })
}

export async function isRoundStored(context: ServiceContext, roundId: string): Promise<boolean> {
  return (await context.repository.findRound(roundId)) !== undefined
}

async function storeRound(
  transaction: RoundTransaction,
  opening: Opening,
): Promise<WriteResult<RoundView>> {
  const { request, senderKey, authorshipError, previousRound, now } = opening
  if (previousRound) requireMember(previousRound, senderKey)
  if (authorshipError) throw authorshipError

  const storedRound = await transaction.findRound(request.round.id)
  if (storedRound?.document.signature === request.round.signature) {
    return { isCreated: false, body: buildRoundView(storedRound, now) }
  }

  if (previousRound) assertCanReplace(previousRound, senderKey, now)
  if (storedRound) throw new ApiError('conflict', 'Another round has this id.')
  assertCanOpen(request.round, previousRound, now)

  const round = createRound(request)
  if (await transaction.insertRound(round)) {
    return { isCreated: true, body: buildRoundView(round, now) }
  }
  // A concurrent request has stored this ID, or the generated join code is taken.
  return storeRound(transaction, opening)
}

function createRound({ round, displayName }: CreateRoundRequest): Round {
  return {
    document: round,
    documentHash: hashCanonicalJson(round),
    joinCode: generateJoinCode(),
    members: [createMember(round.organizerKey, displayName)],
    recordCount: 0,
    nextJoinCode: null,
    storedState: 'open',
  }
}
