import { once } from 'node:events'
import { request, type IncomingHttpHeaders, type IncomingMessage } from 'node:http'
import { text } from 'node:stream/consumers'
import { expect } from 'vitest'
import type { ErrorCode } from '../../src/domain/documents.js'
import { validateResponse } from './response-validation.js'
import { createRequestHeaders, type Signer } from './signer.js'

/** A running server whose clock stands still until it is set. */
export interface TestTarget {
  port: number
  /** Sent as X-Forwarded-For, as a proxy would. */
  forwardedFor?: string
  getTime(): Date
  setTime(now: Date | number): Promise<void>
}

export interface TestRequest {
  method: string
  path: string
  /** Bytes are sent as they are, and anything else as JSON. */
  body?: unknown
  headers?: Record<string, string>
}

export interface TestResponse<Body = unknown> {
  status: number
  headers: IncomingHttpHeaders
  body: Body
}

/** Sends an unsigned request, and checks the response against openapi.yaml. */
export async function sendRequest<Body>(
  { port, forwardedFor }: Pick<TestTarget, 'port' | 'forwardedFor'>,
  { method, path, body, headers }: TestRequest,
) {
  const bytes = encodeBody(body)
  const outgoing = request({ host: '127.0.0.1', port, method, path, headers })
  if (forwardedFor) outgoing.setHeader('X-Forwarded-For', forwardedFor)
  if (bytes) outgoing.setHeader('Content-Length', bytes.length)
  const [incoming] = await once(outgoing.end(bytes), 'response')
  return readResponse<Body>(incoming, { method, path })
}

export function sendSigned<Body>(target: TestTarget, signer: Signer, testRequest: TestRequest) {
  return sendRequest<Body>(target, signTestRequest(signer, testRequest, target.getTime()))
}

export function signTestRequest(signer: Signer, testRequest: TestRequest, now: Date) {
  const headers = createRequestHeaders(signer, {
    ...testRequest,
    body: encodeBody(testRequest.body),
    now,
  })
  return { ...testRequest, headers: { ...headers, ...testRequest.headers } }
}

export async function readResponse<Body>(
  incoming: IncomingMessage,
  { method, path }: TestRequest,
): Promise<TestResponse<Body>> {
  const content = await text(incoming)
  const isJson = content !== '' && incoming.headers['content-type']?.startsWith('application/json')
  const body = isJson ? JSON.parse(content) : content
  validateResponse(method, path, incoming.statusCode!, body)
  return { status: incoming.statusCode!, headers: incoming.headers, body }
}

export function expectRefusal(response: TestResponse, status: number, code: ErrorCode) {
  expect(response).toMatchObject({ status, body: { code } })
}

export function expectCreated({ status, body }: TestResponse) {
  expect({ status, body }).toEqual({
    status: 201,
    body: expect.objectContaining({ serverTime: expect.any(String) }),
  })
}

function encodeBody(body: unknown) {
  if (body === undefined || body instanceof Uint8Array) return body
  return Buffer.from(JSON.stringify(body))
}
