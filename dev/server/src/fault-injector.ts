import type { Duplex } from 'node:stream'
import { ApiError } from '../../../server/src/domain/api-error'
import { mapError } from '../../../server/src/http/error-map'
import type { HttpHandlers } from '../../../server/src/http/http-server'
import { refuseUpgrade } from '../../../server/src/live/upgrade-request'

type RequestHandlers = Required<Pick<HttpHandlers, 'handleRequest' | 'handleUpgrade'>>

export interface Faults {
  /** Holds each request for this long before it is handled. */
  delayMs?: number
  /** Answers each request with 503 `unavailable`. */
  rejectRequests?: boolean
  /** Drops open WebSockets and each new request, as if the network were down. */
  dropConnections?: boolean
}

interface FaultInjector extends RequestHandlers {
  /** Replaces all faults: an absent one is switched off. */
  setFaults(faults: Faults): void
}

const REJECTION = mapError(new ApiError('unavailable', 'The rejectRequests fault is set.'))

export function createFaultInjector(api: RequestHandlers): FaultInjector {
  const upgradedSockets = new Set<Duplex>()
  let faults: Faults = {}

  function applyFaults(socket: Duplex, actions: { reject(): void; forward(): void }): void {
    const respond = faults.rejectRequests ? actions.reject : actions.forward
    if (faults.dropConnections) socket.destroy()
    else if (faults.delayMs) setTimeout(respond, faults.delayMs).unref()
    else respond()
  }

  return {
    handleRequest(request, response) {
      applyFaults(request.socket, {
        forward: () => api.handleRequest(request, response),
        reject() {
          // A browser sees the 503 only if its preflight request succeeds.
          if (request.method === 'OPTIONS') return api.handleRequest(request, response)
          const headers = { 'Content-Type': 'application/json', 'Access-Control-Allow-Origin': '*' }
          response.writeHead(REJECTION.status, headers).end(JSON.stringify(REJECTION.body))
        },
      })
    },

    handleUpgrade(request, socket, head) {
      upgradedSockets.add(socket)
      socket.on('close', () => upgradedSockets.delete(socket))
      socket.on('error', () => socket.destroy())
      applyFaults(socket, {
        forward: () => api.handleUpgrade(request, socket, head),
        reject: () => refuseUpgrade(socket, REJECTION),
      })
    },

    setFaults(newFaults) {
      faults = newFaults
      if (faults.dropConnections) for (const socket of upgradedSockets) socket.destroy()
    },
  }
}
