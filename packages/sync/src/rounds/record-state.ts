import type { AgreementBody, RecordEntryBody } from '@kinpact/api'
import type { StoredRound } from '../storage/stored-round'

export function findAgreement({ record }: StoredRound): AgreementBody | undefined {
  const body = record.entries[0]?.entry.body
  return body?.kind === 'agreement' ? body : undefined
}

export function findRoomProviderKey({ record }: StoredRound): string | undefined {
  return record.entries.find(({ entry }) => entry.body.kind === 'room_acceptance')?.entry.signerKey
}

export function hasSigned({ record }: StoredRound, memberKey: string): boolean {
  return record.entries.some(
    ({ entry }) => entry.body.kind === 'signature' && entry.signerKey === memberKey,
  )
}

export function hasQueuedEntry({ outbox }: StoredRound, kind: RecordEntryBody['kind']): boolean {
  return outbox.entries.some(({ body }) => body.kind === kind)
}

export function isRecordFlagged({ record }: StoredRound): boolean {
  return record.flags.length > 0
}
