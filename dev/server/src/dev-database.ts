import { parseDatabaseConfig } from '../../../server/src/config'
import { migrateDatabase } from '../../../server/src/database/migrations'
import {
  createDatabase,
  createMigratedDatabase,
  type TemporaryDatabase,
} from '../../../server/test/support/temporary-database'

const LOCAL_DATABASE_URL = 'postgres://kinpact:kinpact@127.0.0.1:5432/kinpact'

export function getDatabaseUrl(): string {
  return parseDatabaseConfig({ DATABASE_URL: process.env.DATABASE_URL || LOCAL_DATABASE_URL }).url
}

/** Creates and migrates a database of its own on the server of `getDatabaseUrl()`. */
export function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  return createMigratedDatabase(getDatabaseUrl())
}

/** Creates the database of `getDatabaseUrl()` if it is missing, migrates it and returns its URL. */
export async function prepareDevDatabase(): Promise<string> {
  const url = getDatabaseUrl()
  await createDatabase(url, decodeURIComponent(new URL(url).pathname.slice(1)))
  await migrateDatabase(url)
  return url
}
