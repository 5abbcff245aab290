import type { AgreementBody, RecordEntry, RecordEntryBody } from '@kinpact/api'
import { getAgreement, listSignerKeys, MAX_RECORD_ENTRY_COUNT } from '@kinpact/protocol'
import type { HeldEntry, StoredRound } from '../storage/stored-round'

export function listEntries({ record }: StoredRound): RecordEntry[] {
  return record.entries.map(({ entry }) => entry)
}

/** Returns the `prevHash` of the next entry. */
export function getHeadHash({ record, roundHash }: StoredRound): string {
  return record.entries[record.entries.length - 1]?.hash ?? roundHash
}

export function findAgreement(round: StoredRound): AgreementBody | undefined {
  return getAgreement(listEntries(round))
}

export function findRoomProviderKey(round: StoredRound): string | undefined {
  return listSignerKeys(listEntries(round), 'room_acceptance')[0]
}

export function listSignedMemberKeys(round: StoredRound): string[] {
  return listSignerKeys(listEntries(round), 'signature')
}

export function hasQueuedEntry({ outbox }: StoredRound, kind: RecordEntryBody['kind']): boolean {
  return outbox.entries.some(({ body }) => body.kind === kind)
}

export function isRecordFlagged({ record }: StoredRound): boolean {
  return record.flags.length > 0 || record.corruptSeqs.length > 0
}

export function isRecordFull({ record }: StoredRound): boolean {
  return record.entries.length >= MAX_RECORD_ENTRY_COUNT
}

/** Returns the changes that add `newEntries` to the record and remove them from the outbox. */
export function appendEntries(
  { record, outbox }: StoredRound,
  newEntries: HeldEntry[],
): Pick<StoredRound, 'record' | 'outbox'> {
  const queuedEntries = outbox.entries.filter(
    ({ signedEntry }) =>
      !newEntries.some(({ entry }) => entry.signature === signedEntry?.signature),
  )
  return {
    record: { ...record, entries: [...record.entries, ...newEntries] },
    outbox: { ...outbox, entries: queuedEntries },
  }
}
