// Runs a command with DATABASE_URL set, by default to the local database.
import { spawnSync } from 'node:child_process'
import { runEntryPoint, StartupError } from '../../../server/src/startup-error'
import { getDatabaseUrl } from './dev-database'

await runEntryPoint(async () => {
  const [command, ...commandArguments] = process.argv.slice(2)
  if (!command) throw new StartupError('Usage: with-database-url.ts <command> [arguments]')

  const env = { ...process.env, DATABASE_URL: getDatabaseUrl() }
  const { status, error } = spawnSync(command, commandArguments, { env, stdio: 'inherit' })
  if (error) throw error
  process.exitCode = status ?? 1
})
