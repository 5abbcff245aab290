import cors from 'cors'
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express'
import { z } from 'zod'
import type { Faults } from './fault-injector'
import type { SettableClock } from './settable-clock'

const LOOPBACK_ADDRESSES = new Set(['127.0.0.1', '::ffff:127.0.0.1', '::1'])

const clockSchema = z.strictObject({ now: z.iso.datetime({ offset: true }) })
const faultsSchema = z.strictObject({
  delayMs: z.int32().min(0).optional(),
  rejectRequests: z.boolean().optional(),
  dropConnections: z.boolean().optional(),
})

const requireLoopback: RequestHandler = (request, response, next) => {
  if (LOOPBACK_ADDRESSES.has(request.socket.remoteAddress ?? '')) return next()
  response.status(403).json({ code: 'forbidden', message: '/dev accepts only loopback callers.' })
}

const sendInvalidRequest: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  const message = error instanceof z.ZodError ? z.prettifyError(error) : error.message
  response.status(400).json({ code: 'invalid_request', message })
}

export function createControlApp(
  clock: SettableClock,
  setFaults: (faults: Faults) => void,
): Express {
  const app = express()
  app.use(requireLoopback, cors(), express.json({ type: () => true }))

  app.get('/dev/clock', (_request, response) => {
    response.json({ now: clock.now() })
  })

  app.post('/dev/clock', (request, response) => {
    clock.set(new Date(clockSchema.parse(request.body).now))
    response.json({ now: clock.now() })
  })

  app.post('/dev/faults', (request, response) => {
    const faults = faultsSchema.parse(request.body)
    setFaults(faults)
    response.json(faults)
  })

  app.use(sendInvalidRequest)
  return app
}
