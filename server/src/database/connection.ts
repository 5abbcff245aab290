import pg from 'pg'
import type { Logger } from 'pino'
import type { DatabaseConfig } from '../config.js'
import { StartupError } from '../startup-error.js'

/** The extra time for which the driver waits, so that PostgreSQL's own timeout normally fires first. */
const QUERY_TIMEOUT_MARGIN_MS = 1000
const MAINTENANCE_CONNECTION_TIMEOUT_MS = 30_000

export function getClientConfig(config: DatabaseConfig): pg.ClientConfig {
  return {
    connectionString: config.url,
    fallback_application_name: 'kinpact',
    connectionTimeoutMillis: config.connectionTimeoutMs,
    statement_timeout: config.statementTimeoutMs,
    query_timeout: config.statementTimeoutMs + QUERY_TIMEOUT_MARGIN_MS,
    // Frees the row locks of an instance that froze or lost its network inside a transaction.
    idle_in_transaction_session_timeout: config.statementTimeoutMs,
  }
}

export function createPool(config: DatabaseConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({ ...getClientConfig(config), max: config.poolSize })
  // An `error` event without a listener ends the process. The pool repeats an idle client's event.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'database connection lost'))
  })
  pool.on('error', () => {})
  return pool
}

/** Runs start-up or maintenance `work` on its own connection, with no statement timeout. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: MAINTENANCE_CONNECTION_TIMEOUT_MS,
  })
  // The running query rejects with the same error.
  client.on('error', () => {})
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start PostgreSQL, or set DATABASE_URL to a database that accepts connections.',
    )
  })
  try {
    return await work(client)
  } finally {
    await client.end()
  }
}
