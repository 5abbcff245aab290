import { ApiError } from './api-error.js'
import { hashCanonicalJson } from './crypto.js'
import type { Commitment, GradesDocument, PartialSum } from './documents.js'
import { assertNotReplaced, getRoundStatus } from './round-state.js'
import { assertCommitted, compareKeys, updateMember } from './round.js'
import type { Acceptance, Submission } from './submission.js'

export function acceptGrades(submission: Submission<GradesDocument>): Acceptance {
  const { author, round } = submission
  assertCanReveal(submission)
  if (author.revealedAt) {
    throw new ApiError('invalid_state', "Grades must precede the member's partial sum.")
  }
  if (author.hasGrades) throw new ApiError('conflict', 'The member has published other grades.')

  return {
    round: updateMember(round, author, { hasGrades: true }),
    position: round.members.indexOf(author),
  }
}

export function acceptPartialSum(
  submission: Submission<PartialSum>,
  commitments: Commitment[],
): Acceptance {
  const { document, author, round, now } = submission
  assertCanReveal(submission)
  if (author.revealedAt) {
    throw new ApiError('conflict', 'The member has published another partial sum.')
  }
  if (document.commitmentSetHash !== hashCommitmentSet(commitments)) {
    throw new ApiError('conflict', 'commitmentSetHash is not the hash of the final commitments.')
  }
  if (document.hasGrades !== author.hasGrades) {
    throw new ApiError('conflict', `hasGrades must be ${author.hasGrades}.`)
  }

  return {
    round: updateMember(round, author, { revealedAt: now.toISOString() }),
    position: round.members.filter((member) => member.revealedAt).length,
    event: { type: 'partial_published', displayName: author.displayName },
  }
}

export function sortCommitments(commitments: Commitment[]): Commitment[] {
  return commitments.toSorted((left, right) => compareKeys(left.memberKey, right.memberKey))
}

export function hashCommitmentSet(commitments: Commitment[]): string {
  return hashCanonicalJson(sortCommitments(commitments).map(({ signature }) => signature))
}

function assertCanReveal({ author, round, now }: Submission<GradesDocument | PartialSum>): void {
  assertNotReplaced(round)
  const { state, stalledReason } = getRoundStatus(round, now)
  if (state === 'open') throw new ApiError('invalid_state', 'The deadline has not passed.')
  if (stalledReason === 'too_few_members') {
    throw new ApiError('invalid_state', 'Fewer than two members have committed.')
  }
  assertCommitted(author)
}
