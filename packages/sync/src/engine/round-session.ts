import type { ApiClient } from '@kinpact/api'
import type { GenerateRandomBytes } from '@kinpact/protocol'
import { ClientError } from '../contract/errors'
import type { RoundContext } from '../rounds/round-state'
import type { RunBlockingTask } from '../services/blocking-task-queue'
import type { DeviceKey } from '../services/device-key-store'
import type { Services } from '../services/services'
import { updateRound } from '../storage/decision-access'
import type { StoredRound } from '../storage/stored-round'

/** What the steps of one sync of one round work with. The member may write at any `await`. */
export interface RoundSession extends DeviceKey {
  api: ApiClient
  generateRandomBytes: GenerateRandomBytes
  runBlockingTask: RunBlockingTask
  getRound(): StoredRound
  getContext(): RoundContext
  updateRound(getChanges: (round: StoredRound) => Partial<StoredRound>): Promise<void>
  /** Runs `task` for each item as a blocking task, and reports the progress. */
  runBatch<Item, Result>(items: readonly Item[], task: (item: Item) => Result): Promise<Result[]>
}

export async function createRoundSession(
  services: Services,
  { id: roundId, ownKey, joinedAt }: StoredRound,
): Promise<RoundSession> {
  const { api, store, keyStore, roundCache, generateRandomBytes, runBlockingTask } = services

  function getRound(): StoredRound {
    const round = store.findRound(roundId)
    // A copy that was deleted and joined again starts empty, so this sync's data do not fit it.
    if (round?.joinedAt === joinedAt) return round
    throw new ClientError('action_unavailable', `Round ${roundId} was deleted during its sync.`)
  }

  return {
    ...(await keyStore.requireKey(ownKey)),
    api,
    generateRandomBytes,
    runBlockingTask,
    getRound,
    getContext: () => roundCache.getContext(getRound()),
    updateRound: (getChanges) => updateRound(store, roundId, () => getChanges(getRound())),
    runBatch: (items, task) => runBatch(services, roundId, items, task),
  }
}

async function runBatch<Item, Result>(
  { statusStore, runBlockingTask }: Services,
  roundId: string,
  items: readonly Item[],
  task: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = []
  try {
    for (const item of items) {
      const progress = { roundId, completedCount: results.length, totalCount: items.length }
      if (items.length > 1) statusStore.updateStatus({ progress })
      results.push(await runBlockingTask(() => task(item)))
    }
    return results
  } finally {
    if (statusStore.getStatus().progress?.roundId === roundId) {
      statusStore.updateStatus({ progress: undefined })
    }
  }
}
