import type { SyncActions } from '../contract/client'
import type { Services } from '../services/services'
import type { StoredRound } from '../storage/stored-round'
import { getSyncDelayMs, isRoundActive } from './sync-policy'
import type { SyncRunner } from './sync-runner'

export interface SyncTriggers extends Pick<SyncActions, 'startAutomaticSync' | 'watchRound'> {
  /** Connects the rounds that should be live, and disconnects the others. */
  updateConnections(): void
}

interface Connection {
  closeSocket(): void
  timer?: ReturnType<typeof setTimeout>
}

/** Decides when rounds sync: each live round has one socket and one timer. */
export function createSyncTriggers(services: Services, runner: SyncRunner): SyncTriggers {
  const { api, store, roundCache, serverClock, events } = services
  const connectionByRoundId = new Map<string, Connection>()
  /** A subscription without `roundId` covers every active round. */
  const subscriptions = new Set<{ roundId?: string }>()

  function isRoundLive(round: StoredRound): boolean {
    const context = roundCache.getContext(round)
    if (context.isKeyLost) return false
    return [...subscriptions].some(({ roundId }) =>
      roundId ? roundId === round.id : isRoundActive(round, context),
    )
  }

  function triggerSync(roundId: string): void {
    // A deadline shows at once, even if the request then times out.
    roundCache.evictStaleRounds()
    void runner.syncRound(roundId)
  }

  function connectRound(roundId: string): void {
    if (connectionByRoundId.has(roundId)) return
    const closeSocket = api.openLiveSocket(roundId, () => triggerSync(roundId))
    connectionByRoundId.set(roundId, { closeSocket })
    triggerSync(roundId)
  }

  function disconnectRound(roundId: string): void {
    const connection = connectionByRoundId.get(roundId)
    connectionByRoundId.delete(roundId)
    connection?.closeSocket()
    clearTimeout(connection?.timer)
  }

  function updateConnection(roundId: string): void {
    const round = findReadableRound(roundId)
    if (round && isRoundLive(round)) connectRound(roundId)
    else disconnectRound(roundId)
  }

  function updateConnections(): void {
    for (const { id } of store.listRounds()) updateConnection(id)
  }

  function scheduleNextSync(roundId: string): void {
    updateConnection(roundId)
    const round = findReadableRound(roundId)
    const connection = connectionByRoundId.get(roundId)
    if (!round || !connection) return

    const delayMs = getSyncDelayMs(round, roundCache.getContext(round), serverClock.getTime())
    clearTimeout(connection.timer)
    connection.timer = setTimeout(() => triggerSync(roundId), delayMs)
  }

  function findReadableRound(roundId: string): StoredRound | undefined {
    return store.listUnreadableIds().includes(roundId) ? undefined : store.findRound(roundId)
  }

  function addSubscription(subscription: { roundId?: string }): () => void {
    subscriptions.add(subscription)
    updateConnections()
    return () => {
      subscriptions.delete(subscription)
      updateConnections()
    }
  }

  runner.subscribeToSyncEnd(scheduleNextSync)
  events.subscribe((event) => {
    if (event.type === 'decision_changed') updateConnection(event.id)
  })

  return {
    updateConnections,
    startAutomaticSync() {
      // A socket can die in the background without closing, also that of a watched round.
      for (const roundId of connectionByRoundId.keys()) disconnectRound(roundId)
      return addSubscription({})
    },
    watchRound(roundId) {
      if (connectionByRoundId.has(roundId)) triggerSync(roundId)
      return addSubscription({ roundId })
    },
  }
}
