import { ApiError } from '../domain/api-error.js'
import { findAuthorshipError } from '../domain/authorship.js'
import { acceptCommitment } from '../domain/commitment-rules.js'
import type { MemberDocument, WriteReceipt } from '../domain/documents.js'
import { validatePartialSum, validateRecordEntry } from '../domain/input-rules.js'
import { acceptRecordEntry } from '../domain/record-rules.js'
import { acceptGrades, acceptPartialSum } from '../domain/reveal-rules.js'
import { requireMember, type Member } from '../domain/round.js'
import type { Acceptance } from '../domain/submission.js'
import { runWithRoundLock, saveRound, type RoundLock } from './round-lock.js'
import type { RoundRequest, ServiceContext, WriteResult } from './service-context.js'

export async function publishDocument(
  context: ServiceContext,
  { roundId, senderKey }: RoundRequest,
  document: MemberDocument,
): Promise<WriteResult<WriteReceipt>> {
  if (document.type === 'partial_sum') validatePartialSum(document)
  if (document.type === 'record_entry') validateRecordEntry(document)
  const authorshipError = await findAuthorshipError(document, senderKey)

  return runWithRoundLock(context, roundId, async (lock) => {
    const author = requireMember(lock.round, senderKey)
    if (authorshipError) throw authorshipError
    if (document.roundId !== roundId) {
      throw new ApiError('invalid_request', 'roundId must be the ID in the path.')
    }

    const body = { serverTime: lock.now.toISOString() }
    if (await isAlreadyStored(lock, author, document)) return { isCreated: false, body }

    const { round, position, event } = await acceptDocument(lock, author, document)
    await saveRound(lock, { round, addition: { document, position }, event })
    return { isCreated: true, body }
  })
}

async function isAlreadyStored(
  { transaction }: RoundLock,
  author: Member,
  document: MemberDocument,
): Promise<boolean> {
  // A member's first document is always a commitment, which therefore needs no query here.
  if (!author.committedAt) return false
  return transaction.hasDocument(document)
}

async function acceptDocument(
  { round, now, transaction }: RoundLock,
  author: Member,
  document: MemberDocument,
): Promise<Acceptance> {
  const { roundId } = document
  switch (document.type) {
    case 'commitment': {
      const commitments = author.committedAt
        ? await transaction.listDocuments(roundId, 'commitment')
        : []
      const previous = commitments.find(({ memberKey }) => memberKey === author.publicKey)
      return acceptCommitment({ document, author, round, now }, previous)
    }
    case 'grades':
      return acceptGrades({ document, author, round, now })
    case 'partial_sum': {
      const commitments = await transaction.listDocuments(roundId, 'commitment')
      return acceptPartialSum({ document, author, round, now }, commitments)
    }
    case 'record_entry': {
      const entries = await transaction.listDocuments(roundId, 'record_entry')
      return acceptRecordEntry({ document, author, round, now }, entries)
    }
  }
}
