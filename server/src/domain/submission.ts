import type { LiveEvent, MemberDocument } from './documents.js'
import type { Member, Round } from './round.js'

/** A correctly signed document from a member of the locked round. */
export interface Submission<Document extends MemberDocument> {
  document: Document
  author: Member
  round: Round
  now: Date
}

/** The effects of an accepted submission. */
export interface Acceptance {
  round: Round
  /** The document's zero-based position among the round's documents of its type. */
  position: number
  event?: LiveEvent
}
