import { randomBytes } from 'node:crypto'
import type pg from 'pg'
import { runWithConnection } from '../../src/database/connection.js'
import { migrateDatabase } from '../../src/database/migrations.js'
import { StartupError } from '../../src/startup-error.js'

export interface TemporaryDatabase {
  name: string
  url: string
  drop(): Promise<void>
}

/** Creates a database on the server of `serverUrl`, whose own database need not exist. */
export async function createEmptyDatabase(serverUrl: string): Promise<TemporaryDatabase> {
  const name = `kinpact_test_${randomBytes(8).toString('hex')}`
  await createDatabase(serverUrl, name)
  return {
    name,
    url: replaceDatabaseName(serverUrl, name),
    drop: () => dropDatabase(serverUrl, name),
  }
}

export async function createMigratedDatabase(serverUrl: string): Promise<TemporaryDatabase> {
  const database = await createEmptyDatabase(serverUrl)
  await migrateDatabase(database.url)
  return database
}

/** Does nothing if the database exists. */
export function createDatabase(serverUrl: string, name: string): Promise<void> {
  return runOnMaintenanceDatabase(serverUrl, async (client) => {
    const { rowCount } = await client.query('select 1 from pg_database where datname = $1', [name])
    if (rowCount) return
    await client.query(`create database ${client.escapeIdentifier(name)}`).catch((error: Error) => {
      throw new StartupError(
        `Cannot create the database ${name} (${error.message}). Give the role in DATABASE_URL the CREATEDB privilege.`,
      )
    })
  })
}

/** Avoids `with (force)`, which can fail for an ordinary role while autovacuum is connected. */
function dropDatabase(serverUrl: string, name: string): Promise<void> {
  return runOnMaintenanceDatabase(serverUrl, async (client) => {
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
      [name],
    )
    await client.query(`drop database if exists ${name}`)
  })
}

function runOnMaintenanceDatabase<Result>(
  serverUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const url = replaceDatabaseName(serverUrl, 'postgres')
  return runWithConnection(url, work)
}

function replaceDatabaseName(serverUrl: string, name: string): string {
  const url = new URL(serverUrl)
  url.pathname = name
  return url.href
}
