import { vi } from 'vitest'
import vectors from '../../../server/test/protocol-vectors.json'
import { createApiClient } from '../src'

export const { documents } = vectors
export const roundId = documents.round.id
export const deviceTime = '2027-01-14T09:30:00.000Z'
export const credentials = { publicKey: 'key', signature: 'a+b/c==' }

export const roundView = {
  round: documents.round,
  joinCode: '7KQ4M2XD',
  revealWindowEnd: '2027-01-16T18:00:00.000Z',
  state: 'open',
  recordCount: 0,
  serverTime: deviceTime,
  members: [{ publicKey: documents.round.organizerKey, displayName: 'Asha 🌻', hasGrades: false }],
}

/** Returns a client together with its mocked dependencies. */
export function createTestClient(overrides = {}) {
  const dependencies = {
    apiUrl: 'https://api.example.org',
    clock: { now: () => Date.parse(deviceTime) },
    signRequest: vi.fn(() => credentials),
    fetch: vi.fn(async () => Response.json(roundView)),
    createWebSocket: vi.fn(() => ({ close: vi.fn() })),
    ...overrides,
  }
  return { client: createApiClient(dependencies), ...dependencies }
}
