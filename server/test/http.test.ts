import { gzipSync } from 'node:zlib'
import { describe, expect, it } from 'vitest'
import { expectRefusal, sendRequest, sendSigned } from './support/api-client.js'
import { createOpenRound } from './support/round-fixtures.js'
import { buildSampleRequest } from './support/route-samples.js'
import { createSigner } from './support/signer.js'
import { startTestServer, useTestServer } from './support/test-server.js'

const ORIGIN = 'https://app.example.org'

const server = useTestServer()

/** Posts a member's stored join request, with its JSON text passed through `encodeBody`. */
async function postEncodedBody(
  encodeBody: (json: string) => string | Buffer,
  headers?: Record<string, string>,
) {
  const round = await createOpenRound(server, 1)
  const request = buildSampleRequest(round, 'POST /rounds/:id/members')
  const body = Buffer.from(encodeBody(JSON.stringify(request.body)))
  return sendSigned(server, round.organizer, { ...request, body, headers })
}

function sendPreflight(target: { port: number }, origin: string) {
  const headers = {
    Origin: origin,
    'Access-Control-Request-Method': 'POST',
    'Access-Control-Request-Headers': 'kinpact-key',
  }
  return sendRequest(target, { method: 'OPTIONS', path: '/rounds', headers })
}

describe('a request body', () => {
  it('is accepted at 65,536 bytes', async () => {
    expect((await postEncodedBody((json) => json.padEnd(65_536))).status).toBe(200)
  })

  it('is refused at 65,537 bytes', async () => {
    expectRefusal(await postEncodedBody((json) => json.padEnd(65_537)), 413, 'body_too_large')
  })

  it.each([9, 30_000])('is refused at a nesting depth of %i', async (depth) => {
    const { body } = await postEncodedBody(() => '['.repeat(depth) + ']'.repeat(depth))

    expect(body).toEqual({
      code: 'invalid_request',
      message: 'The body nests deeper than 8 levels.',
    })
  })

  it.each<[string, (json: string) => string | Buffer]>([
    ['empty', () => ''],
    ['null', () => 'null'],
    ['truncated', (json) => json.slice(0, -1)],
    ['not UTF-8', (json) => Buffer.from(json.replace('Relative', 'Zoë'), 'latin1')],
  ])('is refused if it is %s', async (_description, encodeBody) => {
    expectRefusal(await postEncodedBody(encodeBody), 400, 'invalid_request')
  })

  it('is refused if it is compressed', async () => {
    expectRefusal(
      await postEncodedBody(gzipSync, { 'Content-Encoding': 'gzip' }),
      400,
      'invalid_request',
    )
  })

  it.each(['text/plain', 'multipart/form-data', '*/*', ''])(
    'is refused with the content type %j',
    async (contentType) => {
      expectRefusal(
        await postEncodedBody(String, { 'Content-Type': contentType }),
        400,
        'invalid_request',
      )
    },
  )

  it('is not coerced to the types of its schema', async () => {
    const round = await createOpenRound(server, 1)
    const commitment = { ...round.buildCommitment(round.organizer), version: '1' }

    expectRefusal(
      await round.sendPost(round.organizer, '/commitments', commitment),
      400,
      'invalid_request',
    )
  })
})

describe('routing', () => {
  it.each([
    ['GET', '/'],
    ['DELETE', '/rounds'],
    ['POST', '/dev/clock'],
    ['GET', '/metrics'],
  ])('answers not_found to %s %s', async (method, path) => {
    expectRefusal(await sendSigned(server, createSigner(), { method, path }), 404, 'not_found')
  })

  it.each([
    '?after=-1',
    '?after=501',
    '?after=a',
    '?after=1.5',
    '?after=Infinity',
    '?after=1&after=2',
    '?other=1',
  ])('refuses the query %s', async (query) => {
    const round = await createOpenRound(server, 1)

    expectRefusal(await round.sendGet(round.organizer, `/records${query}`), 400, 'invalid_request')
  })

  it.each(['/healthz', '/readyz'])('answers %s without a signature', async (path) => {
    expect(await sendRequest(server, { method: 'GET', path })).toMatchObject({
      status: 200,
      body: { status: 'ok' },
    })
  })
})

describe('a response', () => {
  it('has security headers', async () => {
    const { headers } = await sendRequest(server, { method: 'GET', path: '/healthz' })

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'strict-transport-security': expect.any(String),
      'x-content-type-options': 'nosniff',
    })
  })

  it.each(['etag', 'x-powered-by'])('has no %s header', async (name) => {
    const { headers } = await sendRequest(server, { method: 'GET', path: '/healthz' })

    expect(headers).not.toHaveProperty(name)
  })
})

describe('CORS', () => {
  it('is off by default', async () => {
    expect((await sendPreflight(server, ORIGIN)).headers).not.toHaveProperty(
      'access-control-allow-origin',
    )
  })

  it('allows a configured origin to send the signature headers', async () => {
    const { headers } = await sendPreflight(await startTestServer({ CORS_ORIGINS: ORIGIN }), ORIGIN)

    expect(headers).toMatchObject({
      'access-control-allow-origin': ORIGIN,
      'access-control-allow-headers': 'kinpact-key',
    })
  })

  it('allows no other origin', async () => {
    const corsServer = await startTestServer({ CORS_ORIGINS: ORIGIN })
    const { headers } = await sendPreflight(corsServer, 'https://other.example.org')

    expect(headers).not.toHaveProperty('access-control-allow-origin')
  })
})
