import pg from 'pg'
import { expect, inject, onTestFinished } from 'vitest'
import type { TestRound } from './test-round.js'

export async function connectClient(databaseUrl: string) {
  const client = new pg.Client(databaseUrl)
  await client.connect()
  onTestFinished(() => client.end())
  return client
}

/** Holds the round's row lock, so that a write stops in the middle of its transaction. */
export async function holdRoundLock(round: TestRound, databaseUrl = inject('databaseUrl')) {
  const client = await connectClient(databaseUrl)
  await client.query('begin')
  await client.query('select 1 from rounds where id = $1 for update', [round.document.id])

  async function countWaiters() {
    const { rowCount } = await client.query(
      'select 1 from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    )
    return rowCount
  }

  return {
    waitForWaiter: async () => await expect.poll(countWaiters).toBeGreaterThan(0),
    release: () => client.query('rollback'),
  }
}
