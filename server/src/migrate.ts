import { parseDatabaseConfig } from './config.js'
import { migrateDatabase } from './database/migrations.js'
import { runEntryPoint } from './startup-error.js'

await runEntryPoint(async () => {
  await migrateDatabase(parseDatabaseConfig(process.env).url)
  console.log('The database is up to date.')
})
