import type { RequestListener } from 'node:http'
import { startApi } from '../../../server/src/api'
import { connectPostgresBackend } from '../../../server/src/backend'
import {
  parseDatabaseConfig,
  parseServerConfig,
  type Environment,
} from '../../../server/src/config'
import { startHttpServer } from '../../../server/src/http/http-server'
import { createLogger } from '../../../server/src/observability/logger'
import { createMetrics } from '../../../server/src/observability/metrics'
import { createControlApp } from './control-routes'
import { createFaultInjector, type Faults } from './fault-injector'
import { createInMemoryBackend } from './in-memory-backend'
import { createSettableClock, type SettableClock } from './settable-clock'

const LOOPBACK_HOST = '127.0.0.1'
export const WILDCARD_HOST = '0.0.0.0'

const DEFAULT_ENVIRONMENT: Environment = {
  LOG_LEVEL: 'silent',
  CORS_ORIGINS: '*',
  DATABASE_CONNECTION_TIMEOUT_MS: '30000',
  DATABASE_STATEMENT_TIMEOUT_MS: '30000',
  MAX_ROUNDS_PER_HOUR: '1000000',
  MAX_FAILED_LOOKUPS_PER_HOUR: '1000000',
  MAX_SOCKETS_PER_MEMBER: '1000',
}

interface DevServerOptions {
  /** Defaults to an ephemeral port. */
  port?: number
  /** Defaults to loopback. */
  host?: string
  /** A migrated database. Without it, rounds are kept in memory. */
  databaseUrl?: string
  /** The server's configuration variables, such as LOG_LEVEL or MAX_ROUNDS_PER_HOUR. */
  environment?: Environment
}

export interface DevServer {
  url: string
  clock: SettableClock
  /** Replaces all faults: an absent one is switched off. */
  setFaults(faults: Faults): void
  stop(): Promise<void>
}

/** Starts the real API with a settable clock, fault switches and the /dev routes. */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  const { port = 0, host = LOOPBACK_HOST, databaseUrl } = options
  const environment = { ...DEFAULT_ENVIRONMENT, ...options.environment, DATABASE_URL: databaseUrl }
  const config = parseServerConfig(environment)
  const logger = createLogger(config.logLevel, process.stdout)
  const backend = databaseUrl
    ? await connectPostgresBackend(parseDatabaseConfig(environment), logger)
    : createInMemoryBackend()

  const clock = createSettableClock(() => api.checkDeadlines())
  const api = startApi({ config, backend, clock, logger, metrics: createMetrics() })
  const faultInjector = createFaultInjector(api)
  const controlApp = createControlApp(clock, faultInjector.setFaults)
  const handleRequest: RequestListener = (request, response) => {
    if (request.url?.startsWith('/dev/')) controlApp(request, response)
    else faultInjector.handleRequest(request, response)
  }
  const server = await startHttpServer(
    { handleRequest, handleUpgrade: faultInjector.handleUpgrade },
    { host, port },
  )

  async function shutDown(): Promise<void> {
    faultInjector.setFaults({ dropConnections: true })
    await Promise.all([server.close(0), api.stop()])
    await backend.close()
  }

  let shutdown: Promise<void> | undefined
  return {
    url: `http://${host === WILDCARD_HOST ? LOOPBACK_HOST : host}:${server.port}`,
    clock,
    setFaults: faultInjector.setFaults,
    stop: () => (shutdown ??= shutDown()),
  }
}
