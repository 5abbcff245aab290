import { afterAll, describe, it } from 'vitest'
import { parseDatabaseConfig } from '../src/config.js'
import { createPool } from '../src/database/connection.js'
import { createLogger } from '../src/observability/logger.js'
import { createPostgresRoundRepository } from '../src/repository/postgres-round-repository.js'
import { REPOSITORY_CONTRACT } from './support/repository-contract.js'
import { buildEnvironment } from './support/test-server.js'

const pool = createPool(parseDatabaseConfig(buildEnvironment({})), createLogger('silent'))

afterAll(() => pool.end())

describe('the PostgreSQL repository', () => {
  it.each(Object.entries(REPOSITORY_CONTRACT))('%s', async (_title, expectBehaviour) => {
    await expectBehaviour(createPostgresRoundRepository(pool))
  })
})
