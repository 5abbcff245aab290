import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { expectCreated, expectRefusal } from './support/api-client.js'
import { buildAgreement } from './support/document-builders.js'
import {
  createAgreedRound,
  createDecidedRound,
  createRevealingRound,
  createSealedRound,
} from './support/round-fixtures.js'
import { useTestServer } from './support/test-server.js'

const SIGNATURE = { kind: 'signature' } as const
const ROOM_ACCEPTANCE = { kind: 'room_acceptance' } as const
const CORRECTION = { kind: 'correction', correctsSeq: 1, text: 'Saturdays,\nnot Sundays.' } as const

const server = useTestServer()

describe('the agreement', () => {
  it('is refused before the round is decided', async () => {
    const round = await createRevealingRound(server)

    expectRefusal(
      await round.postEntry(round.organizer, round.buildAgreement()),
      409,
      'invalid_state',
    )
  })

  it('is reserved for the organizer during the reveal window', async () => {
    const round = await createDecidedRound(server)
    await round.reachRevealWindowEnd(-1)

    expectRefusal(
      await round.postEntry(round.getMember(1), round.buildAgreement()),
      403,
      'forbidden',
    )
  })

  it('is accepted from any committed member after the reveal window', async () => {
    const round = await createDecidedRound(server)
    await round.reachRevealWindowEnd()

    expectCreated(await round.postEntry(round.getMember(1), round.buildAgreement()))
  })

  it('is accepted from any committed member if the organizer did not commit', async () => {
    const round = await createDecidedRound(server, [1, 2])

    expectCreated(await round.postEntry(round.getMember(2), round.buildAgreement()))
  })

  it('is refused from an organizer who did not commit', async () => {
    const round = await createDecidedRound(server, [1, 2])

    expectRefusal(await round.postEntry(round.organizer, round.buildAgreement()), 403, 'forbidden')
  })

  it('must list exactly the committed members', async () => {
    const round = await createDecidedRound(server)
    const agreement = buildAgreement(round.document, round.members)

    expectRefusal(await round.postEntry(round.organizer, agreement), 409, 'conflict')
  })

  it('must choose an option of the round', async () => {
    const round = await createDecidedRound(server)
    const agreement = { ...round.buildAgreement(), chosenOptionId: randomUUID() }

    expectRefusal(await round.postEntry(round.organizer, agreement), 409, 'conflict')
  })

  it.each([
    ['an impossible review date', { reviewDate: '2027-02-30' }],
    ['a blank note', { note: ' \n ' }],
    ['a note of 1,001 code points', { note: 'a'.repeat(1001) }],
    ['a note with a NUL', { note: 'a\0b' }],
  ])('is refused with %s', async (_description, changes) => {
    const round = await createDecidedRound(server)
    const agreement = { ...round.buildAgreement(), ...changes }

    expectRefusal(await round.postEntry(round.organizer, agreement), 400, 'invalid_request')
  })

  it('is refused if its result is not keyed by option ID', async () => {
    const round = await createDecidedRound(server)
    const agreement = round.buildAgreement()
    agreement.result.feasible = { '\0': true }

    expectRefusal(await round.postEntry(round.organizer, agreement), 400, 'invalid_request')
  })

  it('must be entry 1', async () => {
    const round = await createDecidedRound(server)

    expectRefusal(await round.postEntry(round.organizer, SIGNATURE), 409, 'invalid_state')
  })

  it('is accepted once', async () => {
    const round = await createAgreedRound(server)

    expectRefusal(await round.postEntry(round.organizer, round.buildAgreement()), 409, 'conflict')
  })
})

describe('the chain', () => {
  it.each([
    ['a seq that skips', { seq: 3 }],
    ['a seq that is taken', { seq: 1 }],
    ['a wrong prevHash', { prevHash: '0'.repeat(64) }],
  ])('refuses %s', async (_description, overrides) => {
    const round = await createAgreedRound(server)

    expectRefusal(await round.postEntry(round.organizer, SIGNATURE, overrides), 422, 'broken_chain')
  })

  it('is returned in order to a member who did not commit', async () => {
    const round = await createSealedRound(server)

    expect((await round.sendGet(round.getMember(2), '/records')).body).toEqual({
      entries: round.entries,
    })
  })

  it('is returned from after the given seq', async () => {
    const round = await createSealedRound(server)
    const { body } = await round.sendGet(round.organizer, '/records?after=2')

    expect(body).toEqual({ entries: [round.entries[2]] })
  })

  it('refuses entry 501', async () => {
    const round = await createAgreedRound(server)

    expectRefusal(
      await round.postEntry(round.organizer, CORRECTION, { seq: 501 }),
      400,
      'invalid_request',
    )
  })
})

describe('a signature', () => {
  it("leaves the round decided while the agreement's author has not signed", async () => {
    const round = await createAgreedRound(server)
    await round.postEntry(round.getMember(1), SIGNATURE)

    expect(await round.getView()).toMatchObject({ state: 'decided', recordCount: 2 })
  })

  it('seals the round once every committed member has signed', async () => {
    const round = await createSealedRound(server)

    expect(await round.getView()).toMatchObject({ state: 'sealed', recordCount: 3 })
  })

  it('is accepted once per member', async () => {
    const round = await createAgreedRound(server)
    await round.postEntry(round.organizer, SIGNATURE)

    expectRefusal(await round.postEntry(round.organizer, SIGNATURE), 409, 'conflict')
  })

  it('is refused from a member who did not commit', async () => {
    const round = await createAgreedRound(server)

    expectRefusal(await round.postEntry(round.getMember(2), SIGNATURE), 403, 'forbidden')
  })
})

describe('a room acceptance', () => {
  it('is accepted after sealing', async () => {
    const round = await createSealedRound(server)

    expectCreated(await round.postEntry(round.getMember(1), ROOM_ACCEPTANCE))
  })

  it('is accepted once per round', async () => {
    const round = await createAgreedRound(server)
    await round.postEntry(round.getMember(1), ROOM_ACCEPTANCE)

    expectRefusal(await round.postEntry(round.organizer, ROOM_ACCEPTANCE), 409, 'conflict')
  })

  it('is refused if the chosen option needs no room', async () => {
    const round = await createDecidedRound(server)
    const chosenOptionId = round.document.snapshot.options[1]!.id
    await round.postEntry(round.organizer, { ...round.buildAgreement(), chosenOptionId })

    expectRefusal(await round.postEntry(round.organizer, ROOM_ACCEPTANCE), 409, 'invalid_state')
  })
})

describe('a correction', () => {
  it('extends a sealed record, which stays sealed', async () => {
    const round = await createSealedRound(server)
    await round.postEntry(round.getMember(1), CORRECTION)

    expect(await round.getView()).toMatchObject({ state: 'sealed', recordCount: 4 })
  })

  it('holds 1,000 code points', async () => {
    const round = await createAgreedRound(server)

    expectCreated(
      await round.postEntry(round.organizer, { ...CORRECTION, text: '🏠'.repeat(1000) }),
    )
  })

  it.each([
    ['blank text', { text: '\n' }],
    ['a correctsSeq that is not an earlier entry', { correctsSeq: 2 }],
  ])('is refused with %s', async (_description, changes) => {
    const round = await createAgreedRound(server)

    expectRefusal(
      await round.postEntry(round.organizer, { ...CORRECTION, ...changes }),
      400,
      'invalid_request',
    )
  })

  it('is refused with an impossible createdAt', async () => {
    const round = await createAgreedRound(server)
    const overrides = { createdAt: '2027-02-30T12:00:00.000Z' }

    expectRefusal(
      await round.postEntry(round.organizer, CORRECTION, overrides),
      400,
      'invalid_request',
    )
  })
})
