import type { SyncRunner } from '../engine/sync-runner'
import type { RoundContext } from '../rounds/round-state'
import type { DeviceKey } from '../services/device-key-store'
import type { Services } from '../services/services'
import { requireRound, updateRound } from '../storage/decision-access'
import type { StoredRound } from '../storage/stored-round'

export interface WriteInputs {
  round: StoredRound
  context: RoundContext
  deviceKey: DeviceKey
}

type QueueWrite = (
  roundId: string,
  getChanges: (inputs: WriteInputs) => Partial<StoredRound>,
) => Promise<void>

/** The returned function stores a member's write, and starts a sync without waiting for it. */
export function createWriteQueue(services: Services, runner: SyncRunner): QueueWrite {
  const { store, keyStore, roundCache } = services
  return async (roundId, getChanges) => {
    const deviceKey = await keyStore.requireKey(requireRound(store, roundId).ownKey)
    await updateRound(store, roundId, (round) =>
      getChanges({ round, context: roundCache.getContext(round), deviceKey }),
    )
    void runner.syncRound(roundId)
  }
}
