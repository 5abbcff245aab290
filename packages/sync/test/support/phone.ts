import { startDevServer, type DevServer } from '@kinpact/dev-server'
import { createSimulatedMember, type SimulatedMemberOptions } from '@kinpact/simulation'
import { afterAll, beforeAll, vi } from 'vitest'
import { WebSocket as NodeWebSocket } from 'ws'
import type { ClientEvent } from '../../src'

interface SentRequest {
  /** The method and the last path segment, such as `POST partials`. A round view is `GET view`. */
  route: string
  url: string
  body: string
}

export type Interceptor = (
  request: SentRequest,
  forward: () => Promise<Response>,
) => Promise<Response>
export type Phone = ReturnType<typeof createPhone>

export let server: DevServer

beforeAll(async () => {
  server = await startDevServer()
})
afterAll(() => server.stop())

/** A member whose clock follows the server's, and whose requests are logged and can be intercepted. */
export function createPhone(displayName = 'Ana', overrides: Partial<SimulatedMemberOptions> = {}) {
  const requests: SentRequest[] = []
  const events: ClientEvent[] = []
  let interceptor: Interceptor | undefined

  const member = createSimulatedMember({
    apiUrl: server.url,
    displayName,
    clock: { now: () => server.clock.now().getTime() },
    createWebSocket: (url) => new NodeWebSocket(url) as unknown as WebSocket,
    yieldToEventLoop: () => Promise.resolve(),
    async fetch(request) {
      const sentRequest = {
        route: getRoute(request),
        url: request.url,
        body: await request.clone().text(),
      }
      requests.push(sentRequest)
      return interceptor ? interceptor(sentRequest, () => fetch(request)) : fetch(request)
    },
    ...overrides,
  })
  member.client.subscribe((event) => events.push(event))

  return {
    ...member,
    requests,
    events,
    listRoutes: () => requests.map(({ route }) => route),
    listBodies: (route: string) =>
      requests.filter((request) => request.route === route).map(({ body }) => JSON.parse(body)),
    setInterceptor(nextInterceptor: Interceptor | undefined) {
      interceptor = nextInterceptor
    },
  }
}

export function restartPhone(phone: Phone, overrides: Partial<SimulatedMemberOptions> = {}) {
  const { displayName, storage, secureStorage } = phone
  return createPhone(displayName, { storage, secureStorage, ...overrides })
}

export function reinstallApp({ displayName, secureStorage }: Phone) {
  return createPhone(displayName, { secureStorage })
}

export function restartWithoutKey({ displayName, storage }: Phone) {
  return createPhone(displayName, { storage })
}

export function setServerTime(timestamp: string, offsetMs: number) {
  server.clock.set(new Date(Date.parse(timestamp) + offsetMs))
}

/** The margin exceeds the latency by which a phone's estimate of the server time lags. */
export function advanceClockPast(timestamp: string) {
  setServerTime(timestamp, 60_000)
}

export function getDeadline(hourCount: number) {
  return new Date(server.clock.now().getTime() + hourCount * 3_600_000).toISOString()
}

export function waitUntil(assertion: () => unknown) {
  return vi.waitFor(assertion, { timeout: 25_000 })
}

function getRoute({ method, url }: Request) {
  const [, collection, roundId, resource = 'view'] = new URL(url).pathname.split('/')
  if (!roundId) return `${method} ${collection}`
  return `${method} ${roundId === 'by-code' ? roundId : resource}`
}
