import { hashCanonicalJson } from '@kinpact/protocol'
import type { Services } from '../services/services'
import { requireRound, updateRound } from '../storage/decision-access'

/** Flags each entry that changed in this phone's storage. It needs neither network nor key. */
export async function checkStoredRecord(
  { store, runBlockingTask }: Services,
  roundId: string,
): Promise<void> {
  const round = requireRound(store, roundId)
  const corruptSeqs: number[] = []
  let prevHash = hashCanonicalJson(round.document)

  for (const [index, { entry, hash }] of round.record.entries.entries()) {
    const actualHash = await runBlockingTask(() => hashCanonicalJson(entry))
    if (actualHash !== hash || entry.prevHash !== prevHash) corruptSeqs.push(index + 1)
    prevHash = hash
  }
  await updateRound(store, round.id, ({ record }) => ({ record: { ...record, corruptSeqs } }))
}
