import { once } from 'node:events'
import { createServer, type IncomingMessage, type RequestListener } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { Duplex } from 'node:stream'
import { StartupError } from '../startup-error.js'
import type { MessageClasses } from './message-classes.js'

const REQUEST_TIMEOUT_MS = 30_000
/** Longer than the 60 s for which proxies commonly reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000
const IDLE_CHECK_INTERVAL_MS = 20

export type UpgradeListener = (request: IncomingMessage, socket: Duplex, head: Buffer) => void

export interface HttpHandlers {
  handleRequest: RequestListener
  handleUpgrade?: UpgradeListener
  messageClasses?: MessageClasses
}

interface ListenAddress {
  host?: string
  port: number
  /** The prefix of the HOST and PORT variables that an error message names. */
  variablePrefix?: string
}

export interface HttpServer {
  port: number
  /** Stops accepting connections, and gives running requests `drainTimeoutMs` to finish. */
  close(drainTimeoutMs: number): Promise<void>
}

export async function startHttpServer(
  { handleRequest, handleUpgrade, messageClasses }: HttpHandlers,
  { host, port, variablePrefix = '' }: ListenAddress,
): Promise<HttpServer> {
  const server = createServer(
    {
      ...messageClasses,
      requestTimeout: REQUEST_TIMEOUT_MS,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    handleRequest,
  )
  if (handleUpgrade) server.on('upgrade', handleUpgrade)
  await once(server.listen({ host, port }), 'listening').catch((error: Error) => {
    throw new StartupError(
      `${error.message}. Change ${variablePrefix}PORT or ${variablePrefix}HOST.`,
    )
  })

  async function drainConnections(drainTimeoutMs: number): Promise<void> {
    // `close` ends only the connections that are idle at that moment.
    const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS)
    const drainTimeout = setTimeout(() => server.closeAllConnections(), drainTimeoutMs)
    await once(server.close(), 'close')
    clearInterval(idleCheck)
    clearTimeout(drainTimeout)
  }

  return { port: (server.address() as AddressInfo).port, close: drainConnections }
}
