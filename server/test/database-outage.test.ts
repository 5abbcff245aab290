import { describe, expect, inject, it, onTestFinished } from 'vitest'
import { parseDatabaseConfig, type Environment } from '../src/config.js'
import { createPool } from '../src/database/connection.js'
import { runTransaction } from '../src/database/transaction.js'
import { createLogger } from '../src/observability/logger.js'
import { expectCreated, expectRefusal, sendRequest, sendSigned } from './support/api-client.js'
import { startDatabaseProxy } from './support/database-proxy.js'
import { createOpenRound, createSealedRound } from './support/round-fixtures.js'
import { holdRoundLock } from './support/round-lock.js'
import { ALL_ROUTES, buildSampleRequest } from './support/route-samples.js'
import { createSigner } from './support/signer.js'
import { buildEnvironment, startTestServer } from './support/test-server.js'

async function startProxiedServer(environment?: Environment) {
  const proxy = await startDatabaseProxy(inject('databaseUrl'))
  return { proxy, server: await startTestServer({ DATABASE_URL: proxy.url, ...environment }) }
}

function createTestPool(environment: Environment = {}) {
  const pool = createPool(
    parseDatabaseConfig(buildEnvironment(environment)),
    createLogger('silent'),
  )
  onTestFinished(() => pool.end())
  return pool
}

describe('while the database is down', () => {
  it('every route and the socket answer unavailable', async () => {
    const { proxy, server } = await startProxiedServer()
    const round = await createSealedRound(server)
    proxy.setState('down')

    for (const route of ALL_ROUTES) {
      expectRefusal(
        await sendSigned(server, round.organizer, buildSampleRequest(round, route)),
        503,
        'unavailable',
      )
    }
    expectRefusal((await round.openSocket(round.organizer)).response, 503, 'unavailable')
  })

  it.each([
    ['/healthz', 200],
    ['/readyz', 503],
  ])('%s answers %i', async (path, expectedStatus) => {
    const { proxy, server } = await startProxiedServer()
    proxy.setState('down')

    expect((await sendRequest(server, { method: 'GET', path })).status).toBe(expectedStatus)
  })
})

describe('after a listener outage', () => {
  it('open sockets are closed, so that their clients refetch', async () => {
    const { proxy, server } = await startProxiedServer()
    const round = await createOpenRound(server, 1)
    const { closeCode } = await round.openSocket(round.organizer)

    proxy.setState('down')
    proxy.setState('up')

    expect(await closeCode).toBe(1012)
  })

  it('a new socket receives events', async () => {
    const { proxy, server } = await startProxiedServer()
    proxy.setState('down')
    proxy.setState('up')
    await expect.poll(() => server.logLines.join()).toContain('event listener reconnected')
    const round = await createOpenRound(server, 1)
    const { events } = await round.openSocket(round.organizer)

    await round.postMember(createSigner('Cousin'))

    await expect.poll(() => events).toEqual([{ type: 'member_joined', displayName: 'Cousin' }])
  })

  it('other instances receive the events that were published during it', async () => {
    const { proxy, server } = await startProxiedServer()
    const round = await createOpenRound(await startTestServer(), 1)
    const { events } = await round.openSocket(round.organizer)
    const event = { type: 'record_appended', seq: 1 } as const

    proxy.setState('down')
    server.eventBus.publish({ roundId: round.document.id, event })
    proxy.setState('up')

    await expect.poll(() => events).toEqual([event])
  })
})

describe('a timeout', () => {
  it('ends a write that waits too long for its lock', async () => {
    const round = await createOpenRound(await startTestServer(), 1)
    round.server = await startTestServer({ DATABASE_STATEMENT_TIMEOUT_MS: '1000' })
    await holdRoundLock(round)

    expectRefusal(await round.postCommitment(round.organizer), 503, 'unavailable')
  })

  it('ends a connection attempt that gets no answer', async () => {
    const proxy = await startDatabaseProxy(inject('databaseUrl'))
    const pool = createTestPool({ DATABASE_URL: proxy.url, DATABASE_CONNECTION_TIMEOUT_MS: '50' })
    proxy.setState('frozen')

    await expect(runTransaction(pool, async () => {})).rejects.toMatchObject({
      code: 'unavailable',
    })
  })

  it('ends a statement that gets no answer', async () => {
    const proxy = await startDatabaseProxy(inject('databaseUrl'))
    const pool = createTestPool({ DATABASE_URL: proxy.url, DATABASE_STATEMENT_TIMEOUT_MS: '50' })
    const client = await pool.connect()
    client.release()
    proxy.setState('frozen')

    await expect(runTransaction(pool, async () => {})).rejects.toMatchObject({
      code: 'unavailable',
    })
  })

  it('frees the lock of an instance that stops inside a transaction', async () => {
    const round = await createOpenRound(await startTestServer(), 1)
    const client = await createTestPool({ DATABASE_STATEMENT_TIMEOUT_MS: '1000' }).connect()
    onTestFinished(() => client.release())

    await client.query(`begin; select 1 from rounds where id = '${round.document.id}' for update`)

    expectCreated(await round.postCommitment(round.organizer))
  })
})

describe('a transaction', () => {
  it('releases its client when BEGIN fails', async () => {
    const proxy = await startDatabaseProxy(inject('databaseUrl'))
    const pool = createTestPool({ DATABASE_URL: proxy.url })
    pool.once('acquire', () => proxy.setState('down'))

    await expect(runTransaction(pool, async () => {})).rejects.toMatchObject({
      code: 'unavailable',
    })

    expect(pool.totalCount).toBe(0)
  })
})
