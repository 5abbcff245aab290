import { createClient, type ClientDependencies, type KinpactClient } from '@kinpact/sync'
import {
  createMemorySecureStorage,
  createMemoryStorage,
  type MemorySecureStorage,
  type MemoryStorage,
} from '@kinpact/sync/testing'
import { createMemberSteps, type MemberSteps } from './member-steps'

/** Pass a member's `storage` and `secureStorage` for a restart, or only the latter for a reinstall. */
export interface SimulatedMemberOptions extends Partial<ClientDependencies> {
  apiUrl: string
  displayName: string
  storage?: MemoryStorage
  secureStorage?: MemorySecureStorage
}

export interface SimulatedMember extends MemberSteps {
  displayName: string
  client: KinpactClient
  storage: MemoryStorage
  secureStorage: MemorySecureStorage
}

/** A real client on in-memory storage. It starts no timer or socket by itself. */
export function createSimulatedMember(options: SimulatedMemberOptions): SimulatedMember {
  const {
    displayName,
    storage = createMemoryStorage(),
    secureStorage = createMemorySecureStorage(),
    ...overrides
  } = options

  const client = createClient({
    storage,
    secureStorage,
    clock: { now: () => Date.now() },
    generateRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    fetch: (request) => fetch(request),
    // Node 20 has no global WebSocket, so automatic sync needs an override there.
    createWebSocket: (url) => new WebSocket(url),
    ...overrides,
  })
  return { displayName, client, storage, secureStorage, ...createMemberSteps(client, displayName) }
}
