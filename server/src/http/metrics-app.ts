import express, { type Express } from 'express'
import type { Registry } from 'prom-client'

export function createMetricsApp(registry: Registry): Express {
  const app = express()
  app.get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics())
  })
  return app
}
