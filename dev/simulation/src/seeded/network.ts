import { setImmediate } from 'node:timers/promises'
import type { Random } from './random'

export interface Exchange {
  memberKey: string
  method: string
  path: string
  requestBody: string
}

export interface NetworkObserver {
  /** A request has left a phone. It may never reach the server. */
  onRequestSent(exchange: Exchange): void
  /** The server has answered with a 2xx status. The response may never reach the phone. */
  onRequestAccepted(exchange: Exchange): void
  onResponseDelivered(exchange: Exchange, responseBody: string): void
}

/** Holds each request and response until it is delivered, so that the seed decides their order. */
export interface Network {
  fetch(request: Request): Promise<Response>
  /** Stops early once no message is left. */
  deliverMessages(maxCount?: number): Promise<void>
  setFaultProbability(probability: number): void
}

type Fault = (typeof FAULTS)[number]
const FAULTS = ['drop_request', 'drop_response', 'duplicate', 'timeout', 'captive_portal'] as const

interface Caller {
  resolve(response: Response): void
  reject(error: Error): void
}

export function createNetwork(random: Random, observer: NetworkObserver): Network {
  const messages = new Set<() => unknown>()
  let faultProbability = 0

  async function deliverRequest(
    request: Request,
    exchange: Exchange,
    caller: Caller,
  ): Promise<void> {
    const fault = random.generateBoolean(faultProbability) ? random.pickItem(FAULTS) : undefined
    if (fault === 'duplicate' || fault === 'timeout') {
      messages.add(() => callServer(request, exchange))
    }
    if (fault === 'captive_portal') return caller.resolve(new Response('<html>Sign in</html>'))
    if (fault === 'drop_request' || fault === 'timeout')
      return caller.reject(createFaultError(fault))

    const { status, body } = await callServer(request, exchange)
    if (fault === 'drop_response') return caller.reject(createFaultError(fault))
    messages.add(() => {
      observer.onResponseDelivered(exchange, body)
      caller.resolve(new Response(body, { status }))
    })
  }

  async function callServer(
    { url, method, headers }: Request,
    exchange: Exchange,
  ): Promise<{ status: number; body: string }> {
    const response = await fetch(url, { method, headers, body: exchange.requestBody || undefined })
    if (response.ok) observer.onRequestAccepted(exchange)
    return { status: response.status, body: await response.text() }
  }

  return {
    async fetch(request) {
      const exchange = {
        memberKey: request.headers.get('Kinpact-Key') ?? '',
        method: request.method,
        path: new URL(request.url).pathname,
        requestBody: await request.text(),
      }
      observer.onRequestSent(exchange)
      return new Promise((resolve, reject) => {
        messages.add(() => deliverRequest(request, exchange, { resolve, reject }))
      })
    },
    async deliverMessages(maxCount = Infinity) {
      // Between two requests a client awaits only microtasks, so one macrotask lets it catch up.
      await setImmediate()
      for (let count = 0; count < maxCount && messages.size > 0; count++) {
        const deliver = random.pickItem([...messages])
        messages.delete(deliver)
        await deliver()
        await setImmediate()
      }
    },
    setFaultProbability(probability) {
      faultProbability = probability
    },
  }
}

function createFaultError(fault: Fault): Error {
  return new Error(`Simulated network fault: ${fault}.`)
}
