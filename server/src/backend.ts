import { getTableName } from 'drizzle-orm'
import type { Logger } from 'pino'
import { RateLimiterPostgres } from 'rate-limiter-flexible'
import type { DatabaseConfig } from './config.js'
import { createPool, getClientConfig } from './database/connection.js'
import { assertMigrated } from './database/migrations.js'
import { rateLimits } from './database/tables.js'
import type { EventBus } from './events/event-bus.js'
import { PostgresEventBus } from './events/postgres-event-bus.js'
import type { RateLimiterFactory } from './http/rate-limits.js'
import { createPostgresRoundRepository } from './repository/postgres-round-repository.js'
import type { RoundRepository } from './repository/round-repository.js'

/** The state that all instances share. */
export interface Backend {
  repository: RoundRepository
  eventBus: EventBus
  createRateLimiter: RateLimiterFactory
  close(): Promise<void>
}

export async function connectPostgresBackend(
  config: DatabaseConfig,
  logger: Logger,
): Promise<Backend> {
  await assertMigrated(config.url)
  const pool = createPool(config, logger)
  const eventBus = new PostgresEventBus(getClientConfig(config), logger)
  await eventBus.connect()

  return {
    repository: createPostgresRoundRepository(pool),
    eventBus,
    createRateLimiter: (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: pool,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
      }),
    async close() {
      await eventBus.close()
      await pool.end()
    },
  }
}
