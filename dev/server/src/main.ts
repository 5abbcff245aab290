import { parseArgs } from 'node:util'
import { parseServerConfig } from '../../../server/src/config'
import { runEntryPoint } from '../../../server/src/startup-error'
import { prepareDevDatabase } from './dev-database'
import { startDevServer, WILDCARD_HOST } from './dev-server'

await runEntryPoint(async () => {
  const { values } = parseArgs({ options: { 'in-memory': { type: 'boolean' } } })
  const environment = { LOG_LEVEL: 'warn', ...process.env }
  // Every interface, so that a phone on the same network reaches it.
  const { port, host = WILDCARD_HOST } = parseServerConfig(environment)
  const databaseUrl = values['in-memory'] ? undefined : await prepareDevDatabase()

  const server = await startDevServer({ port, host, databaseUrl, environment })
  console.log(`Kinpact API (${databaseUrl ? 'PostgreSQL' : 'in memory'}): ${server.url}`)
})
