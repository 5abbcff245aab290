import { createAnswerActions } from './actions/answer-actions'
import { createDecisionActions } from './actions/decision-actions'
import { createDraftActions } from './actions/draft-actions'
import { createMembershipActions } from './actions/membership-actions'
import { deleteOpenedDrafts } from './actions/open-round'
import { createRecordActions } from './actions/record-actions'
import type { KinpactClient } from './contract/client'
import type { ClientDependencies } from './contract/platform'
import { createSyncRunner } from './engine/sync-runner'
import { createSyncTriggers } from './engine/sync-triggers'
import { createLoadGate } from './services/load-gate'
import { createServices } from './services/services'

/**
 * Performs no I/O and no curve operation until a method is called. The client caches its storage,
 * so one storage must have only one client at a time.
 */
export function createClient(dependencies: ClientDependencies): KinpactClient {
  const services = createServices(dependencies)
  const { store, serverClock, statusStore, events } = services
  const runner = createSyncRunner(services)
  const triggers = createSyncTriggers(services, runner)

  const { ensureLoaded, deferMethods } = createLoadGate(async () => {
    await serverClock.loadOffset()
    await store.loadDecisions()
    await deleteOpenedDrafts(store)
    triggers.updateConnections()
  })

  /** A sync shows a failed load in its status, and does not reject. */
  function loadForSync(sync?: () => Promise<void>): Promise<void> {
    return ensureLoaded().then(sync, () => statusStore.updateStatus({ failure: 'storage_failed' }))
  }

  return {
    ...deferMethods({
      ...createDecisionActions(services),
      ...createDraftActions(services),
      ...createMembershipActions(services, runner),
      ...createAnswerActions(services, runner),
      ...createRecordActions(services, runner),
    }),
    syncRound: (roundId) => loadForSync(() => runner.syncRound(roundId)),
    syncAllRounds: () => loadForSync(runner.syncAllRounds),
    auditRecord: (roundId) => loadForSync(() => runner.auditRecord(roundId)),
    startAutomaticSync() {
      void loadForSync()
      return triggers.startAutomaticSync()
    },
    watchRound(roundId) {
      void loadForSync()
      return triggers.watchRound(roundId)
    },
    getSyncStatus: statusStore.getStatus,
    getServerTime: serverClock.getTime,
    subscribe: events.subscribe,
  }
}
