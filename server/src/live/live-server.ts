import type { IncomingMessage } from 'node:http'
import type { Duplex } from 'node:stream'
import { WebSocketServer } from 'ws'
import type { LiveConfig } from '../config.js'
import { ApiError } from '../domain/api-error.js'
import { mapError } from '../http/error-map.js'
import type { UpgradeListener } from '../http/http-server.js'
import { startRequestLog, type Observability } from '../http/request-log.js'
import type { RoundRequest, ServiceContext } from '../service/service-context.js'
import { SocketRegistry } from './socket-registry.js'
import { authorizeUpgrade, refuseUpgrade } from './upgrade-request.js'

const LIVE_ROUTE = { method: 'GET', route: '/rounds/:id/live' }

const WEB_SOCKET_OPTIONS = {
  noServer: true,
  clientTracking: false,
  // Clients send no messages.
  maxPayload: 128,
  closeTimeout: 1000,
}

interface LiveServer {
  handleUpgrade: UpgradeListener
  close(): void
}

export function startLiveServer(
  config: LiveConfig,
  context: ServiceContext,
  observability: Observability,
): LiveServer {
  const webSocketServer = new WebSocketServer(WEB_SOCKET_OPTIONS)
  const registry = new SocketRegistry(observability.metrics.openSockets)
  const heartbeat = setInterval(() => registry.sendHeartbeat(), config.heartbeatIntervalMs)

  context.eventBus.subscribe({
    onEvent: (roundEvent) => registry.sendEvent(roundEvent),
    onReconnect: () => registry.closeSockets(),
  })

  // `ws` emits this synchronously from `handleUpgrade`, whose caller sends the refusal.
  webSocketServer.on('wsClientError', (error) => {
    throw new ApiError('invalid_request', error.message)
  })

  function assertBelowSocketLimit(roundRequest: RoundRequest): void {
    if (registry.countSockets(roundRequest) < config.socketsPerMember) return
    throw new ApiError(
      'rate_limited',
      `A member is limited to ${config.socketsPerMember} sockets per round.`,
      {
        retryAfterSeconds: Math.ceil(config.heartbeatIntervalMs / 1000),
      },
    )
  }

  async function handleUpgrade(
    request: IncomingMessage,
    socket: Duplex,
    head: Buffer,
  ): Promise<void> {
    const requestLog = startRequestLog(observability)
    socket.on('error', destroySocket)
    try {
      const roundRequest = await authorizeUpgrade(context, request)
      assertBelowSocketLimit(roundRequest)
      webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
        registry.addSocket(roundRequest, webSocket)
        requestLog.recordOutcome({ ...LIVE_ROUTE, status: 101 })
      })
    } catch (error) {
      const response = mapError(error)
      refuseUpgrade(socket, response)
      requestLog.recordOutcome({ ...LIVE_ROUTE, status: response.status, error })
    }
  }

  function closeServer(): void {
    clearInterval(heartbeat)
    webSocketServer.close()
    registry.closeSockets()
  }

  return { handleUpgrade, close: closeServer }
}

/** Not a closure, which would retain the upgrade request for as long as the socket is open. */
function destroySocket(this: Duplex): void {
  this.destroy()
}
