import { startDevServer, type DevServer } from '@kinpact/dev-server'
import { afterAll, beforeAll, expect, it } from 'vitest'
import { runSeed } from './run-seed'

const QUICK_SEEDS = Array.from({ length: 20 }, (_, index) => index + 1)

let server: DevServer
beforeAll(async () => {
  server = await startDevServer()
})
afterAll(() => server.stop())

it.each(QUICK_SEEDS)('keeps every invariant under the faults of seed %i', async (seed) => {
  await expect(runSeed(server, seed)).resolves.toContainEqual(expect.stringMatching(/^round: /))
})
