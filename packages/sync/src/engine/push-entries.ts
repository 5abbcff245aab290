import type { RecordEntry } from '@kinpact/api'
import { createRecordEntry, hashCanonicalJson } from '@kinpact/protocol'
import type { DiscardedEntry } from '../contract/record'
import {
  appendEntries,
  findRoomProviderKey,
  getHeadHash,
  isRecordFlagged,
  isRecordFull,
  listEntries,
} from '../rounds/record-state'
import { isReplaced } from '../rounds/round-state'
import type { QueuedEntry, StoredRound } from '../storage/stored-round'
import { catchRefusal } from './api-errors'
import type { RoundSession } from './round-session'

/** Sends the queued record entries in order. Returns true if the view must be fetched again. */
export async function pushEntries(session: RoundSession): Promise<boolean> {
  const round = session.getRound()
  const [queuedEntry] = round.outbox.entries
  if (!queuedEntry) return false

  const discardCause = findDiscardCause(round, queuedEntry)
  if (discardCause) {
    await discardFirstEntry(session, { body: queuedEntry.body, cause: discardCause })
    return pushEntries(session)
  }
  if (isRecordFlagged(round)) return false

  const entry = await signFirstEntry(session, queuedEntry)
  const refusal = await catchRefusal(session.api.appendRecordEntry(entry))
  if (refusal === 'broken_chain' || refusal === 'closed') return true

  if (refusal) await discardFirstEntry(session, { body: entry.body, cause: 'refused' })
  else await storeOwnEntry(session, entry)
  return pushEntries(session)
}

function findDiscardCause(
  round: StoredRound,
  { body, readSeq }: QueuedEntry,
): DiscardedEntry['cause'] | undefined {
  const entries = listEntries(round)
  if (isReplaced(round)) return 'round_replaced'
  if (isRecordFull(round)) return 'record_full'
  if (body.kind === 'agreement' && entries.length > 0) return 'agreement_exists'
  if (body.kind === 'room_acceptance' && findRoomProviderKey(round)) return 'room_taken'

  const hasUnreadCorrection = entries
    .slice(readSeq)
    .some((entry) => entry.body.kind === 'correction' && entry.signerKey !== round.ownKey)
  return hasUnreadCorrection ? 'unread_correction' : undefined
}

/** Signs again only once another entry has taken the `seq`, so that at most one attempt lands. */
async function signFirstEntry(
  session: RoundSession,
  queuedEntry: QueuedEntry,
): Promise<RecordEntry> {
  const round = session.getRound()
  const prevHash = getHeadHash(round)
  if (queuedEntry.signedEntry?.prevHash === prevHash) return queuedEntry.signedEntry

  const fields = {
    roundId: round.id,
    seq: round.record.entries.length + 1,
    prevHash,
    body: queuedEntry.body,
    createdAt: new Date(session.api.serverClock.now()).toISOString(),
  }
  const signedEntry = await session.runBlockingTask(() =>
    createRecordEntry(fields, session.keyPair),
  )
  await session.updateRound(({ outbox }) => ({
    outbox: { ...outbox, entries: [{ ...queuedEntry, signedEntry }, ...outbox.entries.slice(1)] },
  }))
  return signedEntry
}

function storeOwnEntry(session: RoundSession, entry: RecordEntry): Promise<void> {
  return session.updateRound((round) => ({
    ...appendEntries(round, [{ entry, hash: hashCanonicalJson(entry) }]),
    view: { ...round.view, recordCount: entry.seq },
  }))
}

function discardFirstEntry(session: RoundSession, discardedEntry: DiscardedEntry): Promise<void> {
  return session.updateRound(({ outbox, record }) => ({
    outbox: { ...outbox, entries: outbox.entries.slice(1) },
    record: { ...record, discardedEntries: [...record.discardedEntries, discardedEntry] },
  }))
}
