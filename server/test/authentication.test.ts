import { randomUUID } from 'node:crypto'
import { beforeAll, describe, expect, it } from 'vitest'
import { expectRefusal, sendRequest, sendSigned, signTestRequest } from './support/api-client.js'
import { MINUTE_MS } from './support/document-builders.js'
import { openSocket } from './support/live-client.js'
import { createRound, createSealedRound } from './support/round-fixtures.js'
import { ALL_ROUTES, buildSampleRequest, MEMBER_ROUTES } from './support/route-samples.js'
import { createLivePath, createSigner } from './support/signer.js'
import type { TestRound } from './support/test-round.js'
import { useTestServer } from './support/test-server.js'

const MAX_SKEW_MS = 5 * MINUTE_MS

const server = useTestServer()
let round: TestRound

beforeAll(async () => {
  round = await createSealedRound(server)
})

function getSkewedTime(skewMs: number) {
  return new Date(server.getTime().getTime() + skewMs)
}

function signSample(route: string, skewMs = 0) {
  return signTestRequest(round.organizer, buildSampleRequest(round, route), getSkewedTime(skewMs))
}

async function readStoredData() {
  const subpaths = ['', '/commitments', '/partials', '/records']
  const responses = await Promise.all(
    subpaths.map((subpath) => round.sendGet(round.organizer, subpath)),
  )
  return responses.map(({ body }) => body)
}

describe.each(ALL_ROUTES)('%s', (route) => {
  it('refuses an unsigned request', async () => {
    expectRefusal(
      await sendRequest(server, buildSampleRequest(round, route)),
      401,
      'invalid_signature',
    )
  })

  it('refuses an altered query', async () => {
    const request = signSample(route)
    request.path += request.path.includes('?') ? '1' : '?a=1'

    expectRefusal(await sendRequest(server, request), 401, 'invalid_signature')
  })

  it('refuses an altered body', async () => {
    const request = signSample(route)
    request.body = Buffer.from(`${JSON.stringify(request.body ?? {})} `)

    expectRefusal(await sendRequest(server, request), 401, 'invalid_signature')
  })

  it('refuses an altered timestamp', async () => {
    const request = signSample(route)
    request.headers['Kinpact-Timestamp'] = getSkewedTime(1).toISOString()

    expectRefusal(await sendRequest(server, request), 401, 'invalid_signature')
  })

  it("refuses a signature under another member's key", async () => {
    const request = signSample(route)
    request.headers['Kinpact-Key'] = round.getMember(1).publicKey

    expectRefusal(await sendRequest(server, request), 401, 'invalid_signature')
  })

  it.each([-MAX_SKEW_MS - 1, MAX_SKEW_MS + 1])(
    'answers a skew of %i ms with the server time',
    async (skewMs) => {
      expect(await sendRequest(server, signSample(route, skewMs))).toMatchObject({
        status: 401,
        body: { code: 'clock_skew', serverTime: server.getTime().toISOString() },
      })
    },
  )

  it('answers a request repeated after 5 minutes with 200, and changes nothing', async () => {
    const storedData = await readStoredData()

    expect((await sendRequest(server, signSample(route, -MAX_SKEW_MS))).status).toBe(200)
    expect(await readStoredData()).toEqual(storedData)
  })
})

describe.each(MEMBER_ROUTES)("the members' route %s", (route) => {
  it('refuses a non-member', async () => {
    expectRefusal(
      await sendSigned(server, createSigner(), buildSampleRequest(round, route)),
      403,
      'forbidden',
    )
  })

  it('answers not_found for an unknown round', async () => {
    const request = buildSampleRequest(round, route)
    request.path = request.path.replace(round.document.id, randomUUID())

    expectRefusal(await sendSigned(server, round.organizer, request), 404, 'not_found')
  })
})

describe('a request signature', () => {
  it('is refused in non-canonical base64', async () => {
    const request = signSample('GET /rounds/:id')
    const signature = request.headers['Kinpact-Signature']!
    const lastDigit = String.fromCharCode(signature.charCodeAt(85) + 1)
    request.headers['Kinpact-Signature'] = `${signature.slice(0, 85)}${lastDigit}==`

    expectRefusal(await sendRequest(server, request), 401, 'invalid_signature')
  })

  it('is refused for another method', async () => {
    const request = { ...signSample('GET /rounds/:id/commitments'), method: 'POST' }

    expectRefusal(await sendRequest(server, request), 401, 'invalid_signature')
  })
})

describe('the live socket', () => {
  it('refuses an unsigned upgrade', async () => {
    const { response } = await openSocket(server, `/rounds/${round.document.id}/live`)

    expectRefusal(response, 401, 'invalid_signature')
  })

  it("refuses a signature over another round's path", async () => {
    const otherRound = await createRound(server, round.organizer)
    const path = createLivePath(round.organizer, otherRound.document.id, server.getTime())
    const { response } = await openSocket(
      server,
      path.replace(otherRound.document.id, round.document.id),
    )

    expectRefusal(response, 401, 'invalid_signature')
  })

  it('refuses an expired signature', async () => {
    const path = createLivePath(round.organizer, round.document.id, getSkewedTime(-MAX_SKEW_MS - 1))

    expectRefusal((await openSocket(server, path)).response, 401, 'clock_skew')
  })

  it('refuses a non-member', async () => {
    expectRefusal((await round.openSocket(createSigner())).response, 403, 'forbidden')
  })

  it('answers not_found for an unknown round', async () => {
    const path = createLivePath(round.organizer, randomUUID(), server.getTime())

    expectRefusal((await openSocket(server, path)).response, 404, 'not_found')
  })
})
