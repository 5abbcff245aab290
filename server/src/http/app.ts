import cors from 'cors'
import express, { type ErrorRequestHandler, type Express } from 'express'
import type { HttpConfig } from '../config.js'
import type { ServiceContext } from '../service/service-context.js'
import { requireSignature } from './authentication.js'
import { createRouteNotFoundError, mapError } from './error-map.js'
import type { RateLimits } from './rate-limits.js'
import { parseJsonBody, readRawBody } from './request-body.js'
import { logRequests, type Observability } from './request-log.js'
import { validateRequest } from './request-validation.js'
import { createRoundRoutes } from './round-routes.js'
import { disableCaching, setSecurityHeaders } from './security-headers.js'

const PREFLIGHT_MAX_AGE_SECONDS = 600

interface AppDependencies {
  config: HttpConfig
  context: ServiceContext
  rateLimits: RateLimits
  observability: Observability
}

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  const { status, headers, body } = mapError(error)
  response.locals.error = error
  response.status(status).set(headers).json(body)
}

export function createApp({
  config,
  context,
  rateLimits,
  observability,
}: AppDependencies): Express {
  const app = express()
  app.disable('etag')
  app.disable('x-powered-by')
  app.set('trust proxy', config.trustedProxyCount)

  app.use(logRequests(observability), setSecurityHeaders, disableCaching)
  if (config.corsOrigins.length > 0) {
    app.use(
      cors({
        origin: config.corsOrigins,
        exposedHeaders: ['Retry-After'],
        maxAge: PREFLIGHT_MAX_AGE_SECONDS,
      }),
    )
  }

  app.get('/healthz', (_request, response) => {
    response.json({ status: 'ok' })
  })
  app.get('/readyz', async (_request, response) => {
    await context.repository.checkConnection()
    response.json({ status: 'ok' })
  })

  app.use('/rounds', readRawBody, requireSignature(context.clock), parseJsonBody)
  app.use(validateRequest)
  app.use(createRoundRoutes(context, rateLimits))

  app.use((_request, _response, next) => next(createRouteNotFoundError()))
  app.use(sendError)
  return app
}
