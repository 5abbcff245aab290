import { describe, expect, inject, it, onTestFinished } from 'vitest'
import { assertMigrated, migrateDatabase } from '../src/database/migrations.js'
import { startHttpServer } from '../src/http/http-server.js'
import { startDatabaseProxy } from './support/database-proxy.js'
import { startProcess } from './support/server-process.js'
import { createEmptyDatabase } from './support/temporary-database.js'
import { startTestServer } from './support/test-server.js'

async function createEmptyDatabaseUrl() {
  const database = await createEmptyDatabase(inject('databaseUrl'))
  onTestFinished(database.drop)
  return database.url
}

describe('start-up', () => {
  it.each(['src/main.ts', 'src/migrate.ts'])(
    'of %s prints one line if the database is unreachable',
    async (entryPath) => {
      const proxy = await startDatabaseProxy(inject('databaseUrl'))
      proxy.setState('down')

      expect(await startProcess(entryPath, { DATABASE_URL: proxy.url }).exit).toEqual({
        exitCode: 1,
        errorOutput: expect.stringMatching(
          /^Cannot connect to PostgreSQL at [^@\n]+ Start PostgreSQL, or set DATABASE_URL.+\n$/,
        ),
      })
    },
  )

  it('asks for the migrations of an empty database', async () => {
    await expect(assertMigrated(await createEmptyDatabaseUrl())).rejects.toThrow(
      'Run `npm run migrate`.',
    )
  })

  it('names PORT if the port is taken', async () => {
    const { port } = await startTestServer()

    await expect(
      startHttpServer({ handleRequest() {} }, { host: '127.0.0.1', port }),
    ).rejects.toThrow('Change PORT')
  })
})

describe('migrations', () => {
  it('succeed when several instances start them at once', async () => {
    const databaseUrl = await createEmptyDatabaseUrl()

    await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(databaseUrl)))

    await expect(assertMigrated(databaseUrl)).resolves.toBeUndefined()
  })
})
