import type { RoundDetails, RoundSummary } from '../contract/round'
import { deriveRoundDetails } from '../rounds/round-details'
import type { RoundContext } from '../rounds/round-state'
import { deriveRoundSummary } from '../rounds/round-summary'
import type { DecisionStore } from '../storage/decision-store'
import type { StoredRound } from '../storage/stored-round'
import type { DeviceKeyStore } from './device-key-store'
import type { PersistentClock } from './persistent-clock'

/** Returns the same objects until the stored round or its context changes. */
export interface RoundCache {
  getContext(round: StoredRound): RoundContext
  getSummary(round: StoredRound): RoundSummary
  getDetails(round: StoredRound): RoundDetails
  /** Calls `onChange` for each cached round whose context changed, as at its deadline. */
  evictStaleRounds(): void
}

interface RoundCacheOptions {
  store: DecisionStore
  keyStore: DeviceKeyStore
  serverClock: PersistentClock
  onChange(roundId: string): void
}

interface CacheEntry {
  context: RoundContext
  summary: RoundSummary
  details?: RoundDetails
}

export function createRoundCache(options: RoundCacheOptions): RoundCache {
  const { store, keyStore, serverClock, onChange } = options
  const entryByRound = new WeakMap<StoredRound, CacheEntry>()

  function getContext({ document, view, ownKey }: StoredRound): RoundContext {
    const serverTime = serverClock.getTime()
    return {
      isPastDeadline: serverTime >= Date.parse(document.deadline),
      isPastRevealWindow: serverTime >= Date.parse(view.revealWindowEnd),
      isKeyLost: keyStore.isKeyLost(ownKey),
      successorRoundId: view.nextJoinCode && store.findRoundByCode(view.nextJoinCode)?.id,
    }
  }

  function evictIfStale(round: StoredRound): void {
    const entry = entryByRound.get(round)
    if (!entry || JSON.stringify(entry.context) === JSON.stringify(getContext(round))) return
    entryByRound.delete(round)
    onChange(round.id)
  }

  function getEntry(round: StoredRound): CacheEntry {
    evictIfStale(round)
    const cachedEntry = entryByRound.get(round)
    if (cachedEntry) return cachedEntry

    const context = getContext(round)
    const entry = { context, summary: deriveRoundSummary(round, context) }
    entryByRound.set(round, entry)
    return entry
  }

  return {
    getContext,
    getSummary: (round) => getEntry(round).summary,
    getDetails(round) {
      const entry = getEntry(round)
      entry.details ??= deriveRoundDetails(round, entry.context)
      return entry.details
    },
    evictStaleRounds: () => store.listRounds().forEach(evictIfStale),
  }
}
