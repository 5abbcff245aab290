import type { AgreementBody, RecordEntry, RecordEntryBody, RoundDocument } from '@kinpact/api'

export interface VerifiedRecordEntry {
  entry: RecordEntry
  hash: string
  signerName: string
}

/** An entry of the server's copy that this phone rejected or could not find. */
export interface RecordFlag {
  seq: number
  cause:
    | 'invalid_signature'
    | 'broken_chain'
    | 'signer_not_allowed'
    | 'differs_from_copy'
    | 'missing_on_server'
}

/** A queued entry that can no longer be appended as written. `body` keeps the typed text. */
export interface DiscardedEntry {
  body: RecordEntryBody
  cause:
    | 'agreement_exists'
    | 'room_taken'
    | 'unread_correction'
    | 'round_replaced'
    | 'record_full'
    | 'refused'
}

/** This phone's copy of the record. */
export interface RoundRecord {
  entries: VerifiedRecordEntry[]
  /** The body of entry 1. */
  agreement?: AgreementBody
  roomProviderKey?: string
  flags: RecordFlag[]
  /** This member's entries that are still in the outbox. */
  queuedBodies: RecordEntryBody[]
  /** Kept until `dismissDiscardedEntries`. */
  discardedEntries: DiscardedEntry[]
}

export interface RecordExport {
  version: 1
  round: RoundDocument
  entries: RecordEntry[]
}
