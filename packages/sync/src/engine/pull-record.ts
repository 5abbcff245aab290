import type { RecordEntry } from '@kinpact/api'
import { findRecordEntryFailure, hashCanonicalJson, isSameJson } from '@kinpact/protocol'
import type { RecordFlag } from '../contract/record'
import { appendEntries, getHeadHash, listEntries } from '../rounds/record-state'
import { listVerifiedMemberKeys } from '../rounds/round-state'
import type { HeldEntry, StoredRound } from '../storage/stored-round'
import type { RoundSession } from './round-session'

/**
 * Appends the server's new entries up to the first invalid one. An audit, and any pull while the
 * server's copy has a discrepancy, also compares the entries that this phone already holds.
 */
export async function pullRecord(session: RoundSession, isAudit: boolean): Promise<void> {
  const { id, view, record, outcome } = session.getRound()
  if (!outcome) return

  const heldCount = record.entries.length
  const hasDiscrepancy = record.flags.length > 0 || view.recordCount < heldCount
  const comparesHeldEntries = hasDiscrepancy || (isAudit && heldCount > 0)
  if (!comparesHeldEntries && view.recordCount === heldCount) return

  const entries = await session.api.listRecordEntries(id, comparesHeldEntries ? 0 : heldCount)
  const oldEntries = entries.filter(({ seq }) => seq <= heldCount)
  const newEntries = entries.filter(({ seq }) => seq > heldCount)
  const flags = comparesHeldEntries ? await compareHeldEntries(session, oldEntries) : []
  const { acceptedEntries, failure } = await verifyNewEntries(session, newEntries)

  const nextSeq = heldCount + acceptedEntries.length + 1
  if (failure) flags.push({ seq: nextSeq, cause: failure })
  else if (nextSeq <= view.recordCount) flags.push({ seq: nextSeq, cause: 'missing_on_server' })

  await session.updateRound((round) =>
    appendEntries({ ...round, record: { ...round.record, flags } }, acceptedEntries),
  )
}

async function compareHeldEntries(
  session: RoundSession,
  serverEntries: RecordEntry[],
): Promise<RecordFlag[]> {
  const serverHashes = await session.runBatch(serverEntries, hashCanonicalJson)
  // Looking a hash up by the rank of its seq makes a reordered entry differ too.
  const sortedSeqs = serverEntries.map(({ seq }) => seq).sort((left, right) => left - right)

  return session.getRound().record.entries.flatMap(({ hash }, index): RecordFlag[] => {
    const seq = index + 1
    if (!sortedSeqs.includes(seq)) return [{ seq, cause: 'missing_on_server' }]
    const isSame = serverHashes[sortedSeqs.indexOf(seq)] === hash
    return isSame ? [] : [{ seq, cause: 'differs_from_copy' }]
  })
}

async function verifyNewEntries(
  session: RoundSession,
  entries: RecordEntry[],
): Promise<{ acceptedEntries: HeldEntry[]; failure: RecordFlag['cause'] | null }> {
  let round = session.getRound()
  const heldCount = round.record.entries.length
  let failure: RecordFlag['cause'] | null = null

  await session.runBatch(entries, (entry) => {
    failure ??= findEntryFailure(round, entry)
    if (failure) return
    round = { ...round, ...appendEntries(round, [{ entry, hash: hashCanonicalJson(entry) }]) }
  })
  return { acceptedEntries: round.record.entries.slice(heldCount), failure }
}

function findEntryFailure(round: StoredRound, entry: RecordEntry): RecordFlag['cause'] | null {
  const prevHash = getHeadHash(round)
  const isOwnEntry = round.outbox.entries.some(({ signedEntry }) => isSameJson(signedEntry, entry))
  if (isOwnEntry && entry.prevHash === prevHash) return null

  return findRecordEntryFailure(entry, {
    round: round.document,
    committedMemberKeys: listVerifiedMemberKeys(round),
    previousEntries: listEntries(round),
    prevHash,
  })
}
