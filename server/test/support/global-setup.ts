import type { TestProject } from 'vitest/node'
import { parseDatabaseConfig } from '../../src/config.js'
import { runEntryPoint } from '../../src/startup-error.js'
import { createMigratedDatabase } from './temporary-database.js'

declare module 'vitest' {
  interface ProvidedContext {
    /** A migrated database that the test files share. */
    databaseUrl: string
  }
}

export default async function createSharedDatabase(project: TestProject) {
  const database = await runEntryPoint(() =>
    createMigratedDatabase(parseDatabaseConfig(process.env).url),
  )
  project.provide('databaseUrl', database.url)
  return database.drop
}
