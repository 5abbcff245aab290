import { startDevServer, type DevServer } from '@kinpact/dev-server'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { runSeed } from './run-seed'

const QUICK_SEEDS = Array.from({ length: 20 }, (_, index) => index + 1)

let server: DevServer
beforeAll(async () => {
  server = await startDevServer()
})
afterAll(() => server.stop())

test.each(QUICK_SEEDS)('seed %i keeps every invariant under faults', async (seed) => {
  await expect(runSeed(server, seed)).resolves.toContainEqual(expect.stringMatching(/^round: /))
})
