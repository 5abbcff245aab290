import { fileURLToPath } from 'node:url'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import type pg from 'pg'
import { StartupError } from '../startup-error.js'
import { runWithConnection } from './connection.js'

export const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
}
const MIGRATIONS_TABLE = 'drizzle.__drizzle_migrations'

/** Concurrent calls run one after another: the advisory lock lasts until the connection closes. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithConnection(databaseUrl, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('kinpact_migrations'))")
    await migrate(drizzle(client), MIGRATION_CONFIG)
  })
}

export async function assertMigrated(databaseUrl: string): Promise<void> {
  const appliedCount = await runWithConnection(databaseUrl, countAppliedMigrations)
  if (appliedCount < readMigrationFiles(MIGRATION_CONFIG).length) {
    throw new StartupError(
      'The database in DATABASE_URL has pending migrations. Run `npm run migrate`.',
    )
  }
}

async function countAppliedMigrations(client: pg.Client): Promise<number> {
  const table = await client.query('select 1 where to_regclass($1) is not null', [MIGRATIONS_TABLE])
  if (table.rows.length === 0) return 0
  const migrations = await client.query(`select id from ${MIGRATIONS_TABLE}`)
  return migrations.rows.length
}
