import type { RoundState, Snapshot, StalledReason } from '@kinpact/api'
import type { DecisionResult, Grade } from '@kinpact/decision'
import type { RoundRecord } from './record'

export interface RoundMember {
  publicKey: string
  displayName: string
  isSelf: boolean
  isOrganizer: boolean
  hasCommitted: boolean
  hasRevealed: boolean
  hasSigned: boolean
}

export type AnswerStatus =
  | 'not_answered'
  /** Locked on this phone, and not yet confirmed by the server. */
  | 'queued'
  | 'committed'
  /** The server did not receive the commitment before the round closed. */
  | 'too_late'

/** Why this phone waits for a tap before it reveals. */
export type ConsentReason = 'two_members' | 'members_changed' | 'reveal_timeout'

export type SigningStatus =
  /**
   * No verified result, no feasible option, no own commitment, a lost key, a replaced round, a
   * failed verification, or a flagged record.
   */
  | 'unavailable'
  | 'waiting_to_start'
  | 'can_start'
  | 'can_sign'
  /** This member's agreement or signature is in the outbox. */
  | 'queued'
  | 'signed'
  /** The agreement differs from the result that this phone calculated. */
  | 'mismatch'

/** The check that failed on data from the server. It blocks the reveal or the result. */
export type VerificationFailure =
  | 'round_changed'
  | 'members_changed'
  | 'invalid_commitment'
  | 'missing_commitment'
  | 'invalid_partial_sum'
  | 'missing_partial_sum'
  | 'commitment_set_mismatch'
  | 'missing_grades'
  | 'totals_out_of_range'

/** The one step that a round waits for from this member. */
export type NextAction =
  | 'answer'
  | 'consent'
  | 'start_signing'
  | 'sign'
  | 'join_successor'
  | 'run_again'

export interface RoundOutcome {
  result: DecisionResult
  /** The valid grades of each option, best first, so that their order identifies no member. */
  gradesByOptionId: Record<string, Grade[]>
  /** The number of committed members whose grades are missing or do not match their hash. */
  invalidGradesCount: number
}

/** What lists and reminders need. Building it takes no cryptography. */
export interface RoundSummary {
  id: string
  snapshot: Snapshot
  joinedAt: string
  deadline: string
  revealWindowEnd: string
  /** The stored state, advanced by server time. `sealed` only once this phone verified it. */
  state: RoundState
  stalledReason?: StalledReason
  /** In the order in which they joined. */
  members: RoundMember[]
  answerStatus: AnswerStatus
  /** Empty unless the reveal waits for `consentToReveal`. */
  pendingConsentReasons: ConsentReason[]
  signingStatus: SigningStatus
  nextAction?: NextAction
  /** True while the outbox holds a write for this round. */
  hasQueuedWrites: boolean
  isKeyLost: boolean
  /** Present once "Run again" replaced this round. */
  successor?: {
    joinCode: string
    /** Set while this phone holds the successor. */
    roundId?: string
    /** True once the server has said that this member can no longer join it. */
    isClosed?: boolean
  }
  verificationFailure?: VerificationFailure
  /** Present once the record has its first entry. */
  agreementSummary?: { chosenOptionId: string; createdAt: string; reviewDate?: string }
  isRecordFlagged: boolean
}

/** Everything that this phone knows of a round, apart from the member's private answers. */
export interface RoundDetails extends RoundSummary {
  joinCode: string
  /** 12 hex digits, equal on all phones that see the same round and members. */
  safetyCode: string
  /** Present once every partial sum is verified. */
  outcome?: RoundOutcome
  record: RoundRecord
  canRecommit: boolean
  /** The chosen option needs a room that nobody has taken. `acceptRoom` also requires an offer. */
  canAcceptRoom: boolean
  canAddCorrection: boolean
  canRunAgain: boolean
  canDelete: boolean
}

/** A verified round that a join code leads to. */
export interface Invitation {
  roundId: string
  joinCode: string
  snapshot: Snapshot
  deadline: string
  organizerName: string
  /** True if this device key is a member. The round is then stored, also after a reinstall. */
  isMember: boolean
}
