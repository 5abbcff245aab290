import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { sendSigned, type TestRequest, type TestTarget } from './support/api-client.js'
import { mutateRequest } from './support/request-mutations.js'
import {
  commitMembers,
  createDecidedRound,
  createOpenRound,
  createRevealingRound,
  createSealedRound,
} from './support/round-fixtures.js'
import { ALL_ROUTES, buildSampleRequest } from './support/route-samples.js'
import { createLivePath } from './support/signer.js'
import type { TestRound } from './support/test-round.js'
import { useTestServer } from './support/test-server.js'

const REQUEST_COUNT = Number(process.env.MALFORMED_REQUEST_COUNT ?? 2000)
const TIMEOUT_PER_REQUEST_MS = 100

const ROUND_FIXTURES = [
  { state: 'open', seed: 1, createRound: createCommittedRound },
  { state: 'revealing', seed: 2, createRound: createRevealingRound },
  { state: 'decided', seed: 3, createRound: createDecidedRound },
  { state: 'sealed', seed: 4, createRound: createSealedRound },
]

const server = useTestServer({ TRUSTED_PROXY_COUNT: '1' })

async function createCommittedRound(target: TestTarget) {
  const round = await createOpenRound(target)
  await commitMembers(round)
  return round
}

/** It lacks Sec-WebSocket-Key, so no variant leaves a socket open. */
function buildUpgradeRequest(round: TestRound): TestRequest {
  const path = createLivePath(round.organizer, round.document.id, server.getTime())
  return { method: 'GET', path, headers: { Connection: 'Upgrade', Upgrade: 'websocket' } }
}

function generateRequests(round: TestRound) {
  const samples = [
    ...ALL_ROUTES.map((route) => buildSampleRequest(round, route)),
    buildUpgradeRequest(round),
  ]
  return fc.oneof(...samples.map((sample) => mutateRequest(sample, round.organizer)))
}

describe('malformed, correctly signed requests', () => {
  it.each(ROUND_FIXTURES)(
    'get no 5xx from any route while the round is $state',
    async ({ seed, createRound }) => {
      const round = await createRound(server)

      await fc.assert(
        fc.asyncProperty(generateRequests(round), async (request) => {
          expect((await sendSigned(server, round.organizer, request)).status).toBeLessThan(500)
        }),
        { seed, numRuns: REQUEST_COUNT / ROUND_FIXTURES.length },
      )
    },
    REQUEST_COUNT * TIMEOUT_PER_REQUEST_MS,
  )
})
