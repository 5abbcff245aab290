import { once } from 'node:events'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { WebSocket } from 'ws'
import { startHttpServer } from '../../../server/src/http/http-server'
import { buildRoundDocument } from '../../../server/test/support/document-builders'
import {
  createLivePath,
  createRequestHeaders,
  createSigner,
} from '../../../server/test/support/signer'
import { createControlApp } from './control-routes'
import { createTemporaryDatabase, startDevServer, type DevServer } from './index'
import { createSettableClock } from './settable-clock'

const FUTURE_TIME = '2099-06-01T12:00:00.000Z'

async function startServer(databaseUrl?: string) {
  const server = await startDevServer({ databaseUrl })
  onTestFinished(server.stop)
  return server
}

async function startServerOnPostgres() {
  const database = await createTemporaryDatabase()
  onTestFinished(database.drop)
  return startServer(database.url)
}

function postControl(server: DevServer, name: string, body: object) {
  return fetch(`${server.url}/dev/${name}`, { method: 'POST', body: JSON.stringify(body) })
}

async function openRoundWithSocket(server: DevServer) {
  const organizer = createSigner()
  const now = server.clock.now()
  const round = buildRoundDocument(organizer, now)
  const body = Buffer.from(JSON.stringify({ round, displayName: organizer.displayName }))
  const headers = createRequestHeaders(organizer, { method: 'POST', path: '/rounds', body, now })
  await fetch(`${server.url}/rounds`, { method: 'POST', body, headers })

  const socket = new WebSocket(server.url + createLivePath(organizer, round.id, now))
  await once(socket, 'open')
  return { round, socket }
}

describe('the dev clock', () => {
  it.each([
    ['in memory', () => startServer()],
    ['on PostgreSQL', startServerOnPostgres],
  ])('announces the deadline that it is set to, %s', async (_description, start) => {
    const server = await start()
    const { round, socket } = await openRoundWithSocket(server)

    server.clock.set(new Date(round.deadline))

    const [frame] = await once(socket, 'message')
    expect(JSON.parse(frame)).toEqual({ type: 'state_changed', state: 'stalled' })
  })

  it('runs on from the time posted to /dev/clock', async () => {
    const server = await startServer()

    await postControl(server, 'clock', { now: FUTURE_TIME })

    await expect.poll(() => server.clock.now().getTime()).toBeGreaterThan(Date.parse(FUTURE_TIME))
  })

  it('is read from /dev/clock', async () => {
    const server = await startServer()
    server.clock.set(new Date(FUTURE_TIME))

    const response = await fetch(`${server.url}/dev/clock`)

    expect(await response.json()).toEqual({ now: expect.stringMatching(/^2099-06-01T12:/) })
  })

  it('refuses a malformed time', async () => {
    expect((await postControl(await startServer(), 'clock', { now: 'tomorrow' })).status).toBe(400)
  })
})

describe('the faults', () => {
  it('reject requests with unavailable', async () => {
    const server = await startServer()
    await postControl(server, 'faults', { rejectRequests: true })

    expect(await (await fetch(`${server.url}/healthz`)).json()).toMatchObject({
      code: 'unavailable',
    })
  })

  it('delay requests', async () => {
    const server = await startServer()
    server.setFaults({ delayMs: 3_600_000 })

    const response = fetch(`${server.url}/healthz`, { signal: AbortSignal.timeout(200) })

    await expect(response).rejects.toMatchObject({ name: 'TimeoutError' })
  })

  it('drop requests', async () => {
    const server = await startServer()
    server.setFaults({ dropConnections: true })

    await expect(fetch(`${server.url}/healthz`)).rejects.toThrow('fetch failed')
  })

  it('drop open sockets', async () => {
    const server = await startServer()
    const { socket } = await openRoundWithSocket(server)

    server.setFaults({ dropConnections: true })

    expect((await once(socket, 'close'))[0]).toBe(1006)
  })

  it('can be cleared through /dev/faults while connections are dropped', async () => {
    const server = await startServer()
    server.setFaults({ dropConnections: true })

    await postControl(server, 'faults', {})

    expect((await fetch(`${server.url}/healthz`)).status).toBe(200)
  })
})

describe('the /dev routes', () => {
  it('refuse a caller whose address is not loopback', async () => {
    const controlApp = createControlApp(createSettableClock(vi.fn()), vi.fn())
    const server = await startHttpServer(
      {
        handleRequest(request, response) {
          vi.spyOn(request.socket, 'remoteAddress', 'get').mockReturnValue('192.0.2.1')
          controlApp(request, response)
        },
      },
      { host: '127.0.0.1', port: 0 },
    )
    onTestFinished(() => server.close(0))

    expect((await fetch(`http://127.0.0.1:${server.port}/dev/clock`)).status).toBe(403)
  })
})
