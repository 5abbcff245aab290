import { ApiError } from '@kinpact/api'
import type { SyncActions, SyncStatus } from '../contract/client'
import { ClientError } from '../contract/errors'
import { createKeyedMutex } from '../keyed-mutex'
import { createEventEmitter } from '../services/event-emitter'
import type { Services } from '../services/services'
import { requireRound } from '../storage/decision-access'
import { checkStoredRecord } from './check-stored-record'
import { pullSuccessor } from './pull-successor'
import { createRoundSession } from './round-session'
import { runSyncLoop } from './sync-loop'
import { isRoundActive } from './sync-policy'

/** Older finished rounds get their corrections when they are watched. */
const SYNCED_FINISHED_ROUND_COUNT = 10

export interface SyncRunner extends Pick<
  SyncActions,
  'syncRound' | 'syncAllRounds' | 'auditRecord'
> {
  /** Calls `listener` after each sync, also a failed one. */
  subscribeToSyncEnd(listener: (roundId: string) => void): () => void
}

export function createSyncRunner(services: Services): SyncRunner {
  const { store, roundCache, serverClock, statusStore } = services
  const syncEndEvents = createEventEmitter<string>()
  const runExclusive = createKeyedMutex()
  const waitingSyncByRoundId = new Map<string, Promise<void>>()
  const pendingAuditRoundIds = new Set<string>()

  function reportSuccess(): void {
    statusStore.updateStatus({ isOffline: false, failure: undefined })
  }

  function reportFailure(error: unknown): void {
    statusStore.updateStatus(mapErrorToStatus(error))
  }

  async function runSync(roundId: string): Promise<void> {
    const isAudit = pendingAuditRoundIds.delete(roundId)
    try {
      const session = await createRoundSession(services, requireRound(store, roundId))
      await runSyncLoop(session, isAudit).finally(serverClock.saveOffset)
      await pullSuccessor(services, session)
      reportSuccess()
    } catch (error) {
      if (isAudit) pendingAuditRoundIds.add(roundId)
      reportFailure(error)
    } finally {
      roundCache.evictStaleRounds()
      syncEndEvents.emit(roundId)
    }
  }

  /** Resolves after a sync that began after the call. Calls made during one sync share the next. */
  function syncRound(roundId: string): Promise<void> {
    const sync =
      waitingSyncByRoundId.get(roundId) ??
      runExclusive(roundId, () => {
        waitingSyncByRoundId.delete(roundId)
        return runSync(roundId)
      })
    waitingSyncByRoundId.set(roundId, sync)
    return sync
  }

  async function syncAllRounds(): Promise<void> {
    const rounds = store.listRounds()
    if (rounds.length === 0) reportSuccess()

    const activeRounds = rounds.filter((round) =>
      isRoundActive(round, roundCache.getContext(round)),
    )
    await Promise.all(activeRounds.map(({ id }) => syncRound(id)))

    const finishedRounds = rounds.filter((round) => !activeRounds.includes(round))
    for (const { id } of finishedRounds.slice(0, SYNCED_FINISHED_ROUND_COUNT)) {
      await syncRound(id)
      if (statusStore.getStatus().isOffline) return
    }
  }

  async function auditRecord(roundId: string): Promise<void> {
    await checkStoredRecord(services, roundId).catch(reportFailure)
    pendingAuditRoundIds.add(roundId)
    await syncRound(roundId)
  }

  return { syncRound, syncAllRounds, auditRecord, subscribeToSyncEnd: syncEndEvents.subscribe }
}

/** Rethrows an error that is not an expected failure. */
function mapErrorToStatus(error: unknown): Partial<SyncStatus> {
  if (error instanceof ApiError) {
    const isOffline = error.code === 'network_failure'
    return { isOffline, failure: isOffline ? undefined : 'server_unavailable' }
  }
  if (!(error instanceof ClientError)) throw error

  switch (error.code) {
    case 'secure_storage_unavailable':
    case 'storage_failed':
      return { failure: error.code }
    // The round is deleted, or shows the cause itself.
    case 'action_unavailable':
    case 'key_lost':
    case 'unreadable_decision':
      return {}
    default:
      throw error
  }
}
