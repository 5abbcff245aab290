import type { DocumentOfType, DocumentType, MemberDocument } from '../domain/documents.js'
import type { Round } from '../domain/round.js'

export interface DocumentFilter<Type extends DocumentType> {
  types: Type[]
  /** The number of leading positions to skip. */
  offset: number
}

export interface RoundWithDocuments<Type extends DocumentType> extends Round {
  /** Ordered by position. */
  documents: DocumentOfType<Type>[]
}

export interface PositionedDocument {
  document: MemberDocument
  position: number
}

/** Every method rejects with the `unavailable` ApiError while the storage cannot be reached. */
export interface RoundRepository {
  findRound(roundId: string): Promise<Round | undefined>
  findRoundByJoinCode(joinCode: string): Promise<Round | undefined>
  /** Reads the round and its documents from one snapshot. */
  findRoundWithDocuments<Type extends DocumentType>(
    roundId: string,
    filter: DocumentFilter<Type>,
  ): Promise<RoundWithDocuments<Type> | undefined>
  /** Lists rounds whose next transition time is at or before `now`, earliest first. */
  listDueRoundIds(now: Date, limit: number): Promise<string[]>
  /** Commits when `work` resolves, and rolls back when it rejects. */
  runTransaction<Result>(work: (transaction: RoundTransaction) => Promise<Result>): Promise<Result>
  checkConnection(): Promise<void>
}

export interface RoundTransaction {
  /** Waits for the round's lock, holds it until the transaction ends, and reads the latest round. */
  lockRound(roundId: string): Promise<Round | undefined>
  findRound(roundId: string): Promise<Round | undefined>
  /** Ordered by position. */
  listDocuments<Type extends DocumentType>(
    roundId: string,
    type: Type,
  ): Promise<DocumentOfType<Type>[]>
  /** True if the document's round holds one of the same type and signature. */
  hasDocument(document: MemberDocument): Promise<boolean>
  /** Returns false, and stores nothing, if the round's ID or join code is taken. */
  insertRound(round: Round): Promise<boolean>
  updateRound(round: Round): Promise<void>
  /** Also stores `document`, in place of any of its type at `position`. */
  updateRoundWithDocument(round: Round, document: PositionedDocument): Promise<void>
}
