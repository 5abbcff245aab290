// Runs the flows against an in-memory API, with simulated relatives for the phone to join.
import { spawn } from 'node:child_process'
import { setTimeout as sleep } from 'node:timers/promises'
import { startDevServer } from '../../../dev/server/src'
import { createSimulatedMember, SAMPLE_FAMILY } from '../../../dev/simulation/src'

const API_PORT = Number(process.env.PORT ?? 3000)
const POLL_INTERVAL_MS = 1000

const server = await startDevServer({ port: API_PORT })
const relatives = SAMPLE_FAMILY.map((sample) => ({
  ...sample,
  ...createSimulatedMember({ apiUrl: server.url, displayName: sample.displayName }),
}))
const [organizer] = relatives
if (!organizer) throw new Error('SAMPLE_FAMILY is empty')

const { id: roundId, joinCode, deadline } = await organizer.openRound()
for (const relative of relatives) {
  await relative.joinRound(joinCode)
  await relative.commitAnswers(roundId, relative)
}

const maestro = spawn('maestro', ['test', '-e', `JOIN_CODE=${joinCode}`, import.meta.dirname], {
  stdio: 'inherit',
})
maestro.on('exit', (exitCode) => process.exit(exitCode ?? 1))

let committedCount = relatives.length
while (committedCount === relatives.length) {
  await sleep(POLL_INTERVAL_MS)
  const { members } = await organizer.syncRound(roundId)
  committedCount = members.filter((member) => member.hasCommitted).length
}

server.clock.set(new Date(deadline))
for (const relative of relatives) await relative.syncRound(roundId)
while ((await organizer.syncRound(roundId)).state !== 'decided') await sleep(POLL_INTERVAL_MS)

await organizer.startSigning(roundId)
for (const relative of relatives) await relative.signRecord(roundId)
