import { isDeepStrictEqual } from 'node:util'
import { ApiError } from './api-error.js'
import { hashCanonicalJson } from './crypto.js'
import type { Commitment } from './documents.js'
import { assertOpen } from './round-state.js'
import { updateMember } from './round.js'
import type { Acceptance, Submission } from './submission.js'

/** `previous` is the author's stored commitment, if this is a recommit. */
export function acceptCommitment(
  submission: Submission<Commitment>,
  previous: Commitment | undefined,
): Acceptance {
  const { document, author, round, now } = submission

  assertOpen(round, now)
  if (document.roundHash !== (round.documentHash ?? hashCanonicalJson(round.document))) {
    throw new ApiError('conflict', 'roundHash is not the hash of the round document.')
  }
  if (previous && document.gradesHash !== previous.gradesHash) {
    throw new ApiError('commitment_locked', 'A recommit must keep the stored gradesHash.')
  }
  assertRecipients(submission)
  if (previous && document.shares.length === previous.shares.length) {
    throw new ApiError('commitment_locked', 'A recommit must add a recipient.')
  }

  return {
    round: updateMember(round, author, { committedAt: author.committedAt ?? now.toISOString() }),
    // The author's index, so that a recommit replaces the stored commitment.
    position: round.members.indexOf(author),
    event: { type: 'committed', displayName: author.displayName },
  }
}

function assertRecipients({ document, author, round }: Submission<Commitment>): void {
  const recipientKeys = document.shares.map((share) => share.toMemberKey)
  const expectedKeys = round.members
    .filter((member) => member.committedAt || member === author)
    .map((member) => member.publicKey)

  if (!isDeepStrictEqual(recipientKeys.sort(), expectedKeys.sort())) {
    throw new ApiError(
      'recipients_changed',
      'shares must address exactly the committed members and the author.',
    )
  }
}
