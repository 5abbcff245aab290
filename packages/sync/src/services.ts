import type { ClientEvent } from './contract/client'
import type { ClientDependencies } from './contract/platform'
import { createServerClock, type ServerClock } from './server-clock'
import { createDecisionStore, type DecisionStore } from './storage/decision-store'

/** What the client's actions share. */
export interface Services {
  store: DecisionStore
  serverClock: ServerClock
  generateId(): string
}

export function createServices(
  dependencies: ClientDependencies,
  emitEvent: (event: ClientEvent) => void,
): Services {
  const { storage, clock } = dependencies
  return {
    store: createDecisionStore(storage, (id) => emitEvent({ type: 'decision_changed', id })),
    serverClock: createServerClock(clock, storage),
    generateId() {
      const hex = [...dependencies.generateRandomBytes(15)]
        .map((byte) => byte.toString(16).padStart(2, '0'))
        .join('')
      return hex.replace(/(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-8$4-')
    },
  }
}
