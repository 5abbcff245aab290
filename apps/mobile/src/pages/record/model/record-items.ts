import type { RecordEntryBody } from '@kinpact/api'
import type { RecordFlag, RoundRecord, VerifiedRecordEntry } from '@kinpact/sync'
import { i18n } from '@/shared/i18n'

export type RecordItem = { key: string } & (
  | { type: 'stored'; verifiedEntry: VerifiedRecordEntry; flag: RecordFlag | undefined }
  /** An entry of the server's copy that this phone did not store. */
  | { type: 'rejected'; flag: RecordFlag }
  | { type: 'queued'; body: RecordEntryBody }
)

export function listRecordItems({ entries, flags, queuedBodies }: RoundRecord): RecordItem[] {
  const flagBySeq = new Map(flags.map((flag) => [flag.seq, flag]))
  const storedItems = entries.map((verifiedEntry, index): RecordItem => ({
    key: `stored-${index}`,
    type: 'stored',
    verifiedEntry,
    flag: flagBySeq.get(index + 1),
  }))
  const rejectedItems = flags
    .filter(({ seq }) => seq > entries.length)
    .map((flag): RecordItem => ({ key: `rejected-${flag.seq}`, type: 'rejected', flag }))
  const queuedItems = queuedBodies.map((body, index): RecordItem => ({
    key: `queued-${index}`,
    type: 'queued',
    body,
  }))
  return [...storedItems, ...rejectedItems, ...queuedItems]
}

export function describeFlag({ seq, cause }: RecordFlag, record: RoundRecord): string {
  // An entry had a valid chain when it was stored, so a broken one means local damage.
  const isDamagedLocally = cause === 'broken_chain' && seq <= record.entries.length
  return i18n.t(`record:flag.${isDamagedLocally ? 'damaged_on_phone' : cause}`)
}
