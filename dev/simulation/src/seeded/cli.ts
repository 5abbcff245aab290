import { parseArgs } from 'node:util'
import { startDevServer } from '@kinpact/dev-server'
import { runSeed } from './run-seed'

const PROGRESS_INTERVAL = 50

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '100' },
    'first-seed': { type: 'string', default: '1' },
  },
})
const seedCount = Number(values.seeds)
const firstSeed = Number(values['first-seed'])
if (![seedCount, firstSeed].every((value) => Number.isSafeInteger(value) && value > 0)) {
  console.error('--seeds and --first-seed must be positive integers.')
  process.exit(2)
}

const server = await startDevServer()
const seedCountByLabel = new Map<string, number>()
const failedSeeds: number[] = []

for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
  try {
    for (const label of await runSeed(server, seed)) {
      seedCountByLabel.set(label, (seedCountByLabel.get(label) ?? 0) + 1)
    }
  } catch (error) {
    failedSeeds.push(seed)
    console.error(`Seed ${seed} failed:`, error)
  }
  if (seed % PROGRESS_INTERVAL === 0) console.log(`Finished seed ${seed}.`)
}
await server.stop()

console.log('Seeds in which each case occurred:')
for (const label of [...seedCountByLabel.keys()].sort()) {
  console.log(`${String(seedCountByLabel.get(label)).padStart(6)}  ${label}`)
}
console.log(`${seedCount - failedSeeds.length} of ${seedCount} seeds passed.`)
if (failedSeeds.length > 0) {
  console.error(`Failed seeds: ${failedSeeds.join(', ')}`)
  process.exitCode = 1
}
