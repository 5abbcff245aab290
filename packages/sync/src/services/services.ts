import { createApiClient, type ApiClient } from '@kinpact/api'
import { signRequest, type GenerateRandomBytes } from '@kinpact/protocol'
import type { ClientEvent } from '../contract/client'
import type { ClientDependencies } from '../contract/platform'
import { createDecisionStore, type DecisionStore } from '../storage/decision-store'
import { createBlockingTaskQueue, type RunBlockingTask } from './blocking-task-queue'
import { createDeviceKeyStore, type DeviceKeyStore } from './device-key-store'
import { createEventEmitter, type EventEmitter } from './event-emitter'
import { createPersistentClock, type PersistentClock } from './persistent-clock'
import { createRoundCache, type RoundCache } from './round-cache'
import { createSyncStatusStore, type SyncStatusStore } from './sync-status-store'

/** What the actions and the sync engine of one client share. */
export interface Services {
  api: ApiClient
  store: DecisionStore
  keyStore: DeviceKeyStore
  serverClock: PersistentClock
  roundCache: RoundCache
  statusStore: SyncStatusStore
  events: EventEmitter<ClientEvent>
  runBlockingTask: RunBlockingTask
  generateRandomBytes: GenerateRandomBytes
}

export function createServices(dependencies: ClientDependencies): Services {
  const { storage, generateRandomBytes } = dependencies
  const events = createEventEmitter<ClientEvent>()
  const onChange = (id: string): void => events.emit({ type: 'decision_changed', id })

  const runBlockingTask = createBlockingTaskQueue(dependencies.yieldToEventLoop)
  const store = createDecisionStore(storage, runBlockingTask, onChange)
  const keyStore = createDeviceKeyStore(dependencies, runBlockingTask)
  const api = createApiClient({
    ...dependencies,
    async signRequest(request) {
      const { keyPair } = await keyStore.findOrCreateKey()
      return runBlockingTask(() => signRequest(request, keyPair))
    },
  })
  const serverClock = createPersistentClock(api.serverClock, storage)

  return {
    api,
    store,
    keyStore,
    serverClock,
    roundCache: createRoundCache({ store, keyStore, serverClock, onChange }),
    statusStore: createSyncStatusStore(() => events.emit({ type: 'sync_status_changed' })),
    events,
    runBlockingTask,
    generateRandomBytes,
  }
}
