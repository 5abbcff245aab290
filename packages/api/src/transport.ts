import createOpenApiClient, { type Client } from 'openapi-fetch'
import type { z } from 'zod'
import { ApiError } from './api-error'
import type { ApiDependencies } from './dependencies'
import { errorBodySchema, writeReceiptSchema } from './response-schemas'
import { isValidBody } from './response-validation'
import type { paths } from './schema.generated'
import type { ServerClock } from './server-clock'

export const REQUEST_TIMEOUT_MS = 10_000

interface OperationResult {
  data?: unknown
  error?: unknown
  response: Response
}

type Operation = (http: Client<paths>) => Promise<OperationResult>

/** Resolves to a body that matches `schema`, or rejects with an `ApiError`. */
export type SendRequest = <Body>(schema: z.ZodType<Body>, operation: Operation) => Promise<Body>

/** Carries an error of `signRequest` through openapi-fetch, where all others are network errors. */
class SigningError extends Error {}

export function createTransport(
  dependencies: ApiDependencies,
  serverClock: ServerClock,
): SendRequest {
  const { apiUrl, clock, fetch, signRequest } = dependencies

  async function addSignatureHeaders(request: Request): Promise<void> {
    const body = await request.clone().text()
    const path = request.url.slice(request.url.lastIndexOf('/rounds'))
    const timestamp = new Date(serverClock.now()).toISOString()
    const credentials = await signRequest({ method: request.method, path, timestamp, body })
    request.headers.set('Kinpact-Key', credentials.publicKey)
    request.headers.set('Kinpact-Timestamp', timestamp)
    request.headers.set('Kinpact-Signature', credentials.signature)
  }

  async function fetchWithSignature(request: Request): Promise<Response> {
    await addSignatureHeaders(request).catch((cause: unknown) => {
      throw new SigningError('signRequest failed', { cause })
    })
    return fetch(request)
  }

  async function runOperation(operation: Operation): Promise<OperationResult> {
    try {
      return await runWithTimeout((signal) =>
        operation(createOpenApiClient({ baseUrl: apiUrl, fetch: fetchWithSignature, signal })),
      )
    } catch (error) {
      if (error instanceof SigningError) throw error.cause
      throw new ApiError('network_failure', `No readable response from ${apiUrl}`, { cause: error })
    }
  }

  function synchronizeClock(body: unknown): void {
    if (!isValidBody(body, writeReceiptSchema)) return
    serverClock.setOffsetMs(Date.parse(body.serverTime) - clock.now())
  }

  const sendOnce: SendRequest = async (schema, operation) => {
    const { data, error, response } = await runOperation(operation)
    if (response.ok && isValidBody(data, schema)) {
      synchronizeClock(data)
      return data
    }
    if (isValidBody(error, errorBodySchema)) {
      synchronizeClock(error)
      throw new ApiError(error.code, error.message)
    }
    throw new ApiError(
      'network_failure',
      `The response with status ${response.status} does not match the API schema`,
    )
  }

  return async (schema, operation) => {
    try {
      return await sendOnce(schema, operation)
    } catch (error) {
      const isClockSkew = error instanceof ApiError && error.code === 'clock_skew'
      if (!isClockSkew) throw error
      return sendOnce(schema, operation)
    }
  }
}

/** Rejects on time even if `run` ignores `signal`, as a stalled body read can. */
function runWithTimeout<Result>(run: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController()
    const timer = setTimeout(() => {
      reject(new Error(`The request timed out after ${REQUEST_TIMEOUT_MS} ms`))
      controller.abort()
    }, REQUEST_TIMEOUT_MS)
    run(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject)
  })
}
