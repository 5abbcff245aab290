import { afterAll, beforeAll, inject, onTestFinished } from 'vitest'
import { startApi } from '../../src/api.js'
import { connectPostgresBackend } from '../../src/backend.js'
import { parseDatabaseConfig, parseServerConfig, type Environment } from '../../src/config.js'
import { startHttpServer } from '../../src/http/http-server.js'
import { createLogger } from '../../src/observability/logger.js'
import { createMetrics } from '../../src/observability/metrics.js'
import { createMigratedDatabase } from './temporary-database.js'

export const START_TIME = new Date('2027-01-15T12:00:00.000Z')

type TestServer = Awaited<ReturnType<typeof startServer>>

/** A server for all tests of the calling file. */
export function useTestServer(environment?: Environment) {
  const server = {} as TestServer
  beforeAll(async () => {
    Object.assign(server, await startServer(environment))
  })
  afterAll(() => server.stop())
  return server
}

/** A server for the calling test. */
export async function startTestServer(environment?: Environment) {
  const server = await startServer(environment)
  onTestFinished(server.stop)
  return server
}

/** A database for the calling test alone. */
export async function createTestDatabase() {
  const database = await createMigratedDatabase(inject('databaseUrl'))
  onTestFinished(database.drop)
  return database
}

/** Limits and timeouts are raised, so that only a test that lowers one meets it. */
export function buildEnvironment(overrides: Environment): Environment {
  return {
    DATABASE_URL: inject('databaseUrl'),
    DATABASE_POOL_SIZE: '5',
    DATABASE_CONNECTION_TIMEOUT_MS: '30000',
    DATABASE_STATEMENT_TIMEOUT_MS: '30000',
    MAX_ROUNDS_PER_HOUR: '1000000',
    MAX_FAILED_LOOKUPS_PER_HOUR: '1000000',
    ...overrides,
  }
}

/**
 * Runs the API in this process. On the shared database its timer finds no rounds, since it would
 * close those of other test files.
 */
async function startServer(overrides: Environment = {}) {
  const environment = buildEnvironment(overrides)
  const logLines: string[] = []
  const logger = createLogger('info', { write: (line) => logLines.push(line) })
  const backend = await connectPostgresBackend(parseDatabaseConfig(environment), logger)
  if (isSharedDatabase(environment.DATABASE_URL!))
    backend.repository.listDueRoundIds = async () => []

  let time = START_TIME
  const clock = { now: () => time }
  const config = parseServerConfig(environment)
  const api = startApi({ config, backend, clock, logger, metrics: createMetrics() })
  const httpServer = await startHttpServer(api, { host: '127.0.0.1', port: 0 })

  return {
    port: httpServer.port,
    logLines,
    eventBus: backend.eventBus,
    getTime: clock.now,
    async setTime(now: Date | number) {
      time = new Date(now)
    },
    async stop() {
      await Promise.all([httpServer.close(0), api.stop()])
      await backend.close()
    },
  }
}

function isSharedDatabase(databaseUrl: string) {
  return new URL(databaseUrl).pathname === new URL(inject('databaseUrl')).pathname
}
