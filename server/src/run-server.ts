import { once } from 'node:events'
import { collectDefaultMetrics } from 'prom-client'
import { startApi } from './api.js'
import { connectPostgresBackend } from './backend.js'
import { parseDatabaseConfig, parseServerConfig, type ServerConfig } from './config.js'
import type { Clock } from './domain/clock.js'
import { startHttpServer, type HttpServer } from './http/http-server.js'
import { createMetricsApp } from './http/metrics-app.js'
import { createLogger } from './observability/logger.js'
import { createMetrics, type Metrics } from './observability/metrics.js'

/** Serves until SIGTERM or SIGINT, then drains. */
export async function runServer(clock: Clock): Promise<void> {
  const config = parseServerConfig(process.env)
  const logger = createLogger(config.logLevel)
  const metrics = createMetrics()
  const backend = await connectPostgresBackend(parseDatabaseConfig(process.env), logger)
  const api = startApi({ config, backend, clock, logger, metrics })
  const metricsServer = await startMetricsServer(config, metrics)
  const apiServer = await startHttpServer(api, { host: config.host, port: config.port })
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')])
  logger.info({ port: apiServer.port, metricsPort: metricsServer?.port }, 'server listening')

  await shutdownSignal
  logger.info('server draining')
  await Promise.all([apiServer.close(config.shutdownTimeoutMs), api.stop()])
  await Promise.all([metricsServer?.close(0), backend.close()])
  logger.info('server stopped')
}

async function startMetricsServer(
  config: ServerConfig,
  { registry }: Metrics,
): Promise<HttpServer | undefined> {
  if (config.metricsPort === undefined) return undefined
  collectDefaultMetrics({ register: registry })
  return startHttpServer(
    { handleRequest: createMetricsApp(registry) },
    { host: config.metricsHost, port: config.metricsPort, variablePrefix: 'METRICS_' },
  )
}
