import { describe, expect, it } from 'vitest'
import { expectRefusal } from './support/api-client.js'
import { createOpenRound, createRevealingRound, postRound } from './support/round-fixtures.js'
import { createSigner, type Signer } from './support/signer.js'
import { useTestServer } from './support/test-server.js'

const IDENTITY_POINT = '01'.padEnd(64, '0')

/** With the identity point as key, R = identity and S = 0 is a signature of every message. */
const smallOrderSigner: Signer = {
  publicKey: IDENTITY_POINT,
  displayName: 'Small order',
  sign: (content) => ({
    ...content,
    signature: Buffer.from(IDENTITY_POINT.padEnd(128, '0'), 'hex').toString('base64'),
  }),
}

const server = useTestServer()

describe('looking up a join code', () => {
  it("returns the round and the organizer's name, and no other member", async () => {
    const round = await createOpenRound(server)

    expect((await round.lookUpCode(createSigner())).body).toEqual({
      round: round.document,
      organizerName: 'Relative 0',
      serverTime: server.getTime().toISOString(),
    })
  })

  it('answers not_found for an unknown code', async () => {
    const round = await createOpenRound(server, 1)

    expectRefusal(await round.lookUpCode(createSigner(), '00000000'), 404, 'not_found')
  })

  it('answers closed after the deadline', async () => {
    const round = await createRevealingRound(server)

    expectRefusal(await round.lookUpCode(createSigner()), 409, 'closed')
  })

  it('returns the round to a member after the deadline', async () => {
    const round = await createRevealingRound(server)

    expect((await round.lookUpCode(round.getMember(2))).status).toBe(200)
  })
})

describe('joining', () => {
  it('lists members in the order in which they joined', async () => {
    const round = await createOpenRound(server)

    expect((await round.getView()).members).toEqual(
      round.members.map(({ publicKey, displayName }) => ({
        publicKey,
        displayName,
        hasGrades: false,
      })),
    )
  })

  it('keeps the stored name when a member joins again', async () => {
    const round = await createOpenRound(server, 1)

    const response = await round.postMember({ ...round.organizer, displayName: 'New name' })

    expect(response).toMatchObject({
      status: 200,
      body: { members: [{ displayName: 'Relative 0' }] },
    })
  })

  it('answers not_found for a wrong join code', async () => {
    const round = await createOpenRound(server, 1)

    expectRefusal(await round.postMember(createSigner(), '00000000'), 404, 'not_found')
  })

  it('is refused at the deadline', async () => {
    const round = await createRevealingRound(server)

    expectRefusal(await round.postMember(createSigner()), 409, 'closed')
  })

  it.each([
    ['case', 'ZOË'],
    ['normalization', 'Zoe\u0308'],
  ])('refuses a name that differs only in %s', async (_description, displayName) => {
    const round = await createOpenRound(server, 1)
    await round.postMember(createSigner('Zoë'))

    expectRefusal(await round.postMember(createSigner(displayName)), 409, 'duplicate_display_name')
  })

  it.each(['', ' ', 'Ben ', '\u00a0Ben', 'B\ten', 'a'.repeat(41)])(
    'refuses the name %j',
    async (displayName) => {
      const round = await createOpenRound(server, 1)

      expectRefusal(await round.postMember(createSigner(displayName)), 400, 'invalid_request')
    },
  )

  it('refuses member 31', async () => {
    const round = await createOpenRound(server, 30)

    expectRefusal(await round.postMember(createSigner()), 409, 'member_limit_reached')
  })
})

describe('a small-order key', () => {
  it('cannot join', async () => {
    const round = await createOpenRound(server, 1)

    expectRefusal(await round.postMember(smallOrderSigner), 400, 'invalid_request')
  })

  it('cannot open a round', async () => {
    expectRefusal(await postRound(server, smallOrderSigner), 400, 'invalid_request')
  })
})
