import { randomUUID } from 'node:crypto'
import type { RequestHandler } from 'express'
import type { Logger } from 'pino'
import type { Metrics } from '../observability/metrics.js'
import { mapError } from './error-map.js'

declare global {
  namespace Express {
    interface Locals {
      /** The error that the response reports. */
      error?: unknown
    }
  }
}

/** The conventional log status of a request whose client left before the response. */
const CLIENT_CLOSED_REQUEST_STATUS = 499

export interface Observability {
  logger: Logger
  metrics: Metrics
}

interface RequestOutcome {
  method: string
  /** A route's pattern and never the URL, which can hold a join code or a signature. */
  route: string
  status: number
  error?: unknown
}

interface RequestLog {
  requestId: string
  recordOutcome(outcome: RequestOutcome): void
}

/** Gives a request its ID. `recordOutcome` writes its one log line and records its duration. */
export function startRequestLog({ logger, metrics }: Observability): RequestLog {
  const requestId = randomUUID()
  const startTime = performance.now()

  function recordOutcome({ method, route, status, error }: RequestOutcome): void {
    const durationMs = performance.now() - startTime
    metrics.requestDuration.observe({ method, route, status }, durationMs / 1000)

    const code = error ? mapError(error).body.code : undefined
    const fields = { requestId, method, route, status, code, durationMs: Math.round(durationMs) }
    if (status >= 500) logger.error({ ...fields, error }, 'request failed')
    else logger.info(fields, 'request completed')
  }

  return { requestId, recordOutcome }
}

export function logRequests(observability: Observability): RequestHandler {
  return (request, response, next) => {
    const { requestId, recordOutcome } = startRequestLog(observability)
    response.setHeader('X-Request-Id', requestId)
    response.on('close', () => {
      recordOutcome({
        method: request.method,
        route: request.route?.path ?? 'unmatched',
        status: response.writableEnded ? response.statusCode : CLIENT_CLOSED_REQUEST_STATUS,
        error: response.locals.error,
      })
    })
    next()
  }
}
