import { isDeepStrictEqual } from 'node:util'
import { ApiError } from './api-error.js'
import { hashCanonicalJson } from './crypto.js'
import type { AgreementBody, CareOption, RecordEntry } from './documents.js'
import { assertNotReplaced, getRevealWindowEnd, getRoundStatus } from './round-state.js'
import {
  assertCommitted,
  listCommittedMembers,
  requireMember,
  updateMember,
  type Round,
} from './round.js'
import type { Acceptance, Submission } from './submission.js'

export function acceptRecordEntry(
  submission: Submission<RecordEntry>,
  entries: RecordEntry[],
): Acceptance {
  const { document, author, round, now } = submission

  assertNotReplaced(round)
  const { state } = getRoundStatus(round, now)
  if (state !== 'decided' && state !== 'sealed') {
    throw new ApiError('invalid_state', `The round has no record while it is ${state}.`)
  }
  assertExtendsChain(submission, entries)
  assertCommitted(author)
  assertBodyAllowed(submission, entries)

  const hasSigned = author.hasSigned || document.body.kind === 'signature'
  return {
    round: { ...updateMember(round, author, { hasSigned }), recordCount: document.seq },
    position: entries.length,
    event: { type: 'record_appended', seq: document.seq },
  }
}

function assertExtendsChain(
  { document, round }: Submission<RecordEntry>,
  entries: RecordEntry[],
): void {
  const expectedSeq = entries.length + 1
  if (document.seq !== expectedSeq)
    throw new ApiError('broken_chain', `seq must be ${expectedSeq}.`)
  if (document.prevHash !== hashCanonicalJson(entries.at(-1) ?? round.document)) {
    throw new ApiError('broken_chain', 'prevHash is not the hash of the preceding document.')
  }
}

function assertBodyAllowed(submission: Submission<RecordEntry>, entries: RecordEntry[]): void {
  const { document, author, round } = submission
  const { body } = document
  const agreement = entries[0]?.body

  if (body.kind === 'agreement') {
    if (agreement) throw new ApiError('conflict', 'The record already has an agreement.')
    assertCanStartSigning(submission)
    assertAgreementMatchesRound(body, round)
    return
  }

  if (agreement?.kind !== 'agreement') {
    throw new ApiError('invalid_state', 'Entry 1 must be the agreement.')
  }
  if (body.kind === 'signature' && author.hasSigned) {
    throw new ApiError('conflict', 'The member has already signed.')
  }
  if (body.kind === 'correction' && body.correctsSeq >= document.seq) {
    throw new ApiError('invalid_request', 'correctsSeq must name an earlier entry.')
  }
  if (body.kind === 'room_acceptance') assertRoomAvailable(agreement, round, entries)
}

function assertCanStartSigning({ author, round, now }: Submission<RecordEntry>): void {
  const organizer = requireMember(round, round.document.organizerKey)
  if (author !== organizer && organizer.committedAt && now < getRevealWindowEnd(round)) {
    throw new ApiError('forbidden', 'Only the organizer can start signing before revealWindowEnd.')
  }
}

function assertAgreementMatchesRound(agreement: AgreementBody, round: Round): void {
  const expectedMembers = listCommittedMembers(round).map(({ publicKey, displayName }) => ({
    publicKey,
    displayName,
  }))
  if (!isDeepStrictEqual(agreement.members, expectedMembers)) {
    throw new ApiError('conflict', 'members must list the committed members, ordered by key.')
  }
  if (!findChosenOption(agreement, round)) {
    throw new ApiError('conflict', 'chosenOptionId is not an option of this round.')
  }
}

function assertRoomAvailable(agreement: AgreementBody, round: Round, entries: RecordEntry[]): void {
  if (!findChosenOption(agreement, round)?.roomNeeded) {
    throw new ApiError('invalid_state', 'The chosen option needs no room.')
  }
  if (entries.some((entry) => entry.body.kind === 'room_acceptance')) {
    throw new ApiError('conflict', 'The room has already been accepted.')
  }
}

function findChosenOption(agreement: AgreementBody, round: Round): CareOption | undefined {
  return round.document.snapshot.options.find((option) => option.id === agreement.chosenOptionId)
}
