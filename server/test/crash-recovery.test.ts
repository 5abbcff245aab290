import { describe, expect, it } from 'vitest'
import type { RecordEntry } from '../src/domain/documents.js'
import type { TestTarget } from './support/api-client.js'
import { buildRecordEntry } from './support/document-builders.js'
import { createAgreedRound } from './support/round-fixtures.js'
import { connectClient } from './support/round-lock.js'
import { startServerProcess } from './support/server-process.js'
import type { TestRound } from './support/test-round.js'
import { createTestDatabase } from './support/test-server.js'

const WRITER_COUNT = 4
const CORRECTION = { kind: 'correction', correctsSeq: 1, text: 'One more change.' } as const

/** Appends to one round per writer. A writer retries its entry until it is acknowledged. */
async function startWriters(server: TestTarget) {
  const rounds: TestRound[] = []
  while (rounds.length < WRITER_COUNT) rounds.push(await createAgreedRound(server))
  const progress = { acknowledgedCount: 0, failureCount: 0, isStopped: false }

  async function appendEntries(round: TestRound) {
    while (!progress.isStopped) {
      const entry = buildRecordEntry(round.organizer, round.document, round.entries, {
        body: CORRECTION,
      })
      await expect.poll(() => sendEntry(round, entry)).toBeOneOf([200, 201])
      round.entries.push(entry)
      progress.acknowledgedCount++
    }
  }

  async function sendEntry(round: TestRound, entry: RecordEntry) {
    const response = await round.sendPost(round.organizer, '/records', entry).catch(() => undefined)
    if (!response || response.status === 503) progress.failureCount++
    return response?.status
  }

  const completion = Promise.all(rounds.map(appendEntries))
  return {
    rounds,
    progress,
    async waitForWrites() {
      const expectedCount = progress.acknowledgedCount + 20
      await expect.poll(() => progress.acknowledgedCount).toBeGreaterThan(expectedCount)
    },
    stop() {
      progress.isStopped = true
      return completion
    },
  }
}

async function expectAcknowledgedEntriesStored(rounds: TestRound[]) {
  for (const round of rounds) {
    expect((await round.sendGet(round.organizer, '/records')).body).toEqual({
      entries: round.entries,
    })
  }
}

describe('no acknowledged write is lost, and service resumes, when', () => {
  it('a server process is killed in the middle of writes', async () => {
    const { url } = await createTestDatabase()
    const [server, standbyServer] = await Promise.all([
      startServerProcess(url),
      startServerProcess(url),
    ])
    const writers = await startWriters(server)
    await standbyServer.setTime(server.getTime())
    await writers.waitForWrites()

    await server.killProcess('SIGKILL')
    for (const round of writers.rounds) round.server = standbyServer
    await writers.waitForWrites()
    await writers.stop()

    await expectAcknowledgedEntriesStored(writers.rounds)
  })

  it('all its database connections are terminated in the middle of writes', async () => {
    const { url } = await createTestDatabase()
    const client = await connectClient(url)
    const writers = await startWriters(await startServerProcess(url))

    while (writers.progress.failureCount < 10) {
      await client.query(`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = 'kinpact'`)
      await writers.waitForWrites()
    }
    await writers.stop()

    await expectAcknowledgedEntriesStored(writers.rounds)
  })
})
