import type { AnswerDraft, Answers } from './answers'
import type { Draft, DraftFields, OptionInput } from './draft'
import type { RecordExport } from './record'
import type { ConsentReason, Invitation, RoundDetails, RoundSummary } from './round'

/** Drafts and rounds are ordered newest first. */
export interface DecisionList {
  drafts: Draft[]
  rounds: RoundSummary[]
  /** IDs of stored decisions that could not be parsed. They stay in storage untouched. */
  unreadableIds: string[]
}

export interface DraftActions {
  getDraft(draftId: string): Promise<Draft | null>
  createDraft(fields: Omit<DraftFields, 'options'>): Promise<Draft>
  updateDraft(draftId: string, changes: Partial<DraftFields>): Promise<void>
  saveOption(draftId: string, option: OptionInput): Promise<void>
  deleteOption(draftId: string, optionId: string): Promise<void>
  duplicateDraft(draftId: string): Promise<Draft>
  deleteDraft(draftId: string): Promise<void>
  /** "Run again": copies the round's options into a draft, or returns the existing copy. */
  createRerunDraft(roundId: string): Promise<Draft>
}

/** These wait for the server. Those that add a round resolve to its ID. */
export interface MembershipActions {
  /** Replaces the draft with a round. A retry after a lost response opens no second round. */
  openRound(input: { draftId: string; displayName: string; deadline: string }): Promise<string>
  findInvitation(joinCode: string): Promise<Invitation>
  joinRound(input: { joinCode: string; displayName: string }): Promise<string>
  /** Joins the round that replaced `roundId`, under the same display name. */
  joinSuccessor(roundId: string): Promise<string>
}

/**
 * A write resolves once it is in the outbox, and starts a sync without waiting for it.
 * Repeating a write has no further effect.
 */
export interface AnswerActions {
  getAnswerDraft(roundId: string): Promise<AnswerDraft | null>
  saveAnswerDraft(roundId: string, answerDraft: AnswerDraft): Promise<void>
  /** Resolves to null if the member has not answered in time, or if the key is lost. */
  getOwnAnswers(roundId: string): Promise<Answers | null>
  commitAnswers(roundId: string, answers: Answers): Promise<void>
  recommitAnswers(roundId: string): Promise<void>
  /** `reasons` are the ones that the member was shown. */
  consentToReveal(roundId: string, reasons: ConsentReason[]): Promise<void>
}

/** Writes behave as in `AnswerActions`. `readSeq` is the last entry that the member was shown. */
export interface RecordActions {
  /** Queues the agreement. Its author then signs like everyone else. */
  startSigning(
    roundId: string,
    input: { chosenOptionId: string; note?: string; reviewDate?: string },
  ): Promise<void>
  signRecord(roundId: string, readSeq: number): Promise<void>
  acceptRoom(roundId: string, readSeq: number): Promise<void>
  addCorrection(
    roundId: string,
    input: { correctsSeq: number; text: string; readSeq: number },
  ): Promise<void>
  dismissDiscardedEntries(roundId: string): Promise<void>
  exportRecord(roundId: string): Promise<RecordExport>
}

export interface SyncStatus {
  /** True if the latest sync did not reach the API. */
  isOffline: boolean
  /** Why the latest sync failed, if not for the network. */
  failure?: 'server_unavailable' | 'secure_storage_unavailable' | 'storage_failed'
  /** Present while this phone works through a batch of curve operations. */
  progress?: { roundId: string; completedCount: number; totalCount: number }
}

export type ClientEvent =
  /** The draft or round with this ID was written or deleted, or passed one of its deadlines. */
  { type: 'decision_changed'; id: string } | { type: 'sync_status_changed' }

/** An expected sync failure does not reject; it shows in `getSyncStatus` or on the round. */
export interface SyncActions {
  /** Fetches, verifies and stores what is new, then sends the round's outbox. */
  syncRound(roundId: string): Promise<void>
  syncAllRounds(): Promise<void>
  /** Compares the server's whole record with this phone's copy, and flags each difference. */
  auditRecord(roundId: string): Promise<void>
  /** Syncs now, then on live events, deadlines and a poll. Returns the function that stops it. */
  startAutomaticSync(): () => void
  /** Keeps a finished round live too, while it is on screen. Returns the function that stops it. */
  watchRound(roundId: string): () => void
  /** Returns the same object until the next `sync_status_changed`. */
  getSyncStatus(): SyncStatus
  /** The device clock plus the last known offset from the server's, in epoch milliseconds. */
  getServerTime(): number
}

/** A whole member without a UI. Methods reject with `ClientError`. */
export interface KinpactClient
  extends DraftActions, MembershipActions, AnswerActions, RecordActions, SyncActions {
  listDecisions(): Promise<DecisionList>
  getRound(roundId: string): Promise<RoundDetails | null>
  /** Deletes only this phone's copy. */
  deleteRound(roundId: string): Promise<void>
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: ClientEvent) => void): () => void
}
