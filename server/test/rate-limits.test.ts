import { randomBytes } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import type { Environment } from '../src/config.js'
import { expectCreated, expectRefusal, sendSigned, type TestTarget } from './support/api-client.js'
import {
  commitMembers,
  createOpenRound,
  postRound,
  postRoundDocument,
  revealAll,
  sealRecord,
} from './support/round-fixtures.js'
import { createSigner } from './support/signer.js'
import { startTestServer } from './support/test-server.js'

const UNKNOWN_CODE = '00000000'

/** A /64 prefix that no other test uses, since all of them share the counters' table. */
function createAddressPrefix() {
  return `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}`
}

/** A server behind one proxy, which reports the client's address as `forwardedFor`. */
async function startProxiedServer(
  environment: Environment,
  forwardedFor = `${createAddressPrefix()}::1`,
) {
  return { ...(await startTestServer({ TRUSTED_PROXY_COUNT: '1', ...environment })), forwardedFor }
}

function guessCode(target: TestTarget) {
  return sendSigned(target, createSigner(), {
    method: 'GET',
    path: `/rounds/by-code/${UNKNOWN_CODE}`,
  })
}

describe('the limit on opened rounds', () => {
  it('answers 429 with Retry-After', async () => {
    const server = await startProxiedServer({ MAX_ROUNDS_PER_HOUR: '1' })
    await createOpenRound(server, 1)

    const response = await postRound(server, createSigner())

    expectRefusal(response, 429, 'rate_limited')
    expect(Number(response.headers['retry-after'])).toBeCloseTo(3600, -3)
  })

  it('does not refuse the retry of a stored round', async () => {
    const server = await startProxiedServer({ MAX_ROUNDS_PER_HOUR: '1' })
    const round = await createOpenRound(server, 1)

    expect((await postRoundDocument(server, round.organizer, round.document)).status).toBe(200)
  })
})

describe('the limit on failed look-ups', () => {
  const environment = { MAX_FAILED_LOOKUPS_PER_HOUR: '1' }

  it('also refuses a correct code once it is reached', async () => {
    const round = await createOpenRound(await startProxiedServer(environment), 1)
    await guessCode(round.server)

    expectRefusal(await round.lookUpCode(createSigner()), 429, 'rate_limited')
  })

  it('counts a join with a wrong code', async () => {
    const round = await createOpenRound(await startProxiedServer(environment), 1)
    await round.postMember(createSigner(), UNKNOWN_CODE)

    expectRefusal(await round.postMember(createSigner()), 429, 'rate_limited')
  })

  it('counts no successful look-up or join', async () => {
    const round = await createOpenRound(await startProxiedServer(environment))
    await round.lookUpCode(createSigner())

    expectRefusal(await guessCode(round.server), 404, 'not_found')
  })

  it('holds for simultaneous guesses', async () => {
    const server = await startProxiedServer(environment)

    const responses = await Promise.all(Array.from({ length: 4 }, () => guessCode(server)))

    expect(responses.map(({ status }) => status).sort()).toEqual([404, 429, 429, 429])
  })

  it('is shared between instances', async () => {
    const server = await startProxiedServer(environment)
    await guessCode(server)

    expectRefusal(
      await guessCode(await startProxiedServer(environment, server.forwardedFor)),
      429,
      'rate_limited',
    )
  })

  it('leaves other addresses alone', async () => {
    const server = await startProxiedServer(environment, '192.0.2.1')
    await guessCode(server)

    expectRefusal(await guessCode({ ...server, forwardedFor: '192.0.2.2' }), 404, 'not_found')
  })

  it('covers a whole IPv6 /64 prefix', async () => {
    const prefix = createAddressPrefix()
    const server = await startProxiedServer(environment, `${prefix}::1`)
    await guessCode(server)

    expectRefusal(
      await guessCode({ ...server, forwardedFor: `${prefix}:ffff::2` }),
      429,
      'rate_limited',
    )
  })

  it('ignores forwarded addresses beyond the trusted proxy count', async () => {
    const server = await startProxiedServer(environment)
    await guessCode(server)
    const forwardedFor = `192.0.2.3, ${server.forwardedFor}`

    expectRefusal(await guessCode({ ...server, forwardedFor }), 429, 'rate_limited')
  })
})

describe('the limit on sockets', () => {
  async function reachSocketLimit() {
    const round = await createOpenRound(await startTestServer({ MAX_SOCKETS_PER_MEMBER: '1' }), 2)
    return { round, ...(await round.openSocket(round.organizer)) }
  }

  it('answers 429 with Retry-After', async () => {
    const { round } = await reachSocketLimit()

    expect((await round.openSocket(round.organizer)).response).toMatchObject({
      status: 429,
      headers: { 'retry-after': '25' },
      body: { code: 'rate_limited' },
    })
  })

  it('leaves other members alone', async () => {
    const { round } = await reachSocketLimit()

    expect((await round.openSocket(round.getMember(1))).response.status).toBe(101)
  })

  it('counts no closed socket', async () => {
    const { round, socket } = await reachSocketLimit()
    socket.close()

    await expect
      .poll(async () => (await round.openSocket(round.organizer)).response.status)
      .toBe(101)
  })
})

describe('the default limits', () => {
  it('let 30 relatives behind one address seal a round, after three typos each', async () => {
    const server = await startProxiedServer({
      MAX_ROUNDS_PER_HOUR: undefined,
      MAX_FAILED_LOOKUPS_PER_HOUR: undefined,
    })
    const round = await createOpenRound(server, 1)

    await Promise.all(
      Array.from({ length: 29 }, async (_, index) => {
        const relative = createSigner(`Cousin ${index}`)
        await Promise.all([guessCode(server), guessCode(server), guessCode(server)])
        expect((await round.lookUpCode(relative)).status).toBe(200)
        expectCreated(await round.postMember(relative))
        expect((await round.openSocket(relative)).response.status).toBe(101)
      }),
    )
    await commitMembers(round)
    await round.reachDeadline()
    await revealAll(round)
    await sealRecord(round)

    expect((await round.getView()).state).toBe('sealed')
  })
})
