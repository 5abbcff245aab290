import { describe, expect, it } from 'vitest'
import { expectCreated, expectRefusal } from './support/api-client.js'
import {
  buildOption,
  buildRoundDocument,
  buildSnapshot,
  DAY_MS,
  MINUTE_MS,
} from './support/document-builders.js'
import { createOpenRound, postRound, postRoundDocument } from './support/round-fixtures.js'
import { createSigner } from './support/signer.js'
import { useTestServer } from './support/test-server.js'

const server = useTestServer()
const organizer = createSigner('Asha')
const firstOption = buildOption(0)

function postRoundWithDeadline(offsetMs: number) {
  const deadline = new Date(server.getTime().getTime() + offsetMs).toISOString()
  return postRound(server, organizer, { deadline })
}

describe('opening a round', () => {
  it('returns the unchanged document, with the organizer as the first member', async () => {
    const document = buildRoundDocument(organizer, server.getTime())

    expect((await postRoundDocument(server, organizer, document)).body).toEqual({
      round: document,
      joinCode: expect.any(String),
      revealWindowEnd: new Date(Date.parse(document.deadline) + DAY_MS).toISOString(),
      state: 'open',
      recordCount: 0,
      serverTime: server.getTime().toISOString(),
      members: [{ publicKey: organizer.publicKey, displayName: 'Asha', hasGrades: false }],
    })
  })

  it('stores one round for simultaneous copies of the request', async () => {
    const document = buildRoundDocument(organizer, server.getTime())

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => postRoundDocument(server, organizer, document)),
    )

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 201])
    expect(new Set(responses.map(({ body }) => body.joinCode)).size).toBe(1)
  })

  it('refuses another document with a stored ID', async () => {
    const round = await createOpenRound(server, 1)

    expectRefusal(await postRound(server, organizer, { id: round.document.id }), 409, 'conflict')
  })

  it("refuses another key's document", async () => {
    const document = buildRoundDocument(organizer, server.getTime())

    expectRefusal(await postRoundDocument(server, createSigner(), document), 403, 'forbidden')
  })

  it('refuses a document that was altered after signing', async () => {
    const document = buildRoundDocument(organizer, server.getTime())
    document.snapshot.periodMonths += 1

    expectRefusal(await postRoundDocument(server, organizer, document), 401, 'invalid_signature')
  })

  it('refuses a wrong optionsSnapshotHash', async () => {
    const overrides = { optionsSnapshotHash: '0'.repeat(64) }

    expectRefusal(await postRound(server, organizer, overrides), 409, 'conflict')
  })
})

describe('the deadline', () => {
  it.each([58 * MINUTE_MS, 30 * DAY_MS + 2 * MINUTE_MS])(
    'is accepted %i ms ahead',
    async (offsetMs) => {
      expectCreated(await postRoundWithDeadline(offsetMs))
    },
  )

  it.each([-1, 58 * MINUTE_MS - 1, 30 * DAY_MS + 2 * MINUTE_MS + 1])(
    'is refused %i ms ahead',
    async (offsetMs) => {
      expectRefusal(await postRoundWithDeadline(offsetMs), 400, 'invalid_request')
    },
  )

  it.each(['2027-01-15T24:00:00.000Z', '2027-01-32T12:00:00.000Z'])(
    'is refused as the impossible time %s',
    async (deadline) => {
      expectRefusal(await postRound(server, organizer, { deadline }), 400, 'invalid_request')
    },
  )
})

describe('the snapshot', () => {
  it.each([`<b>Mom & "Dad"</b>'); drop table rounds; -- \\u0000`, '🏠'.repeat(80)])(
    'keeps the title %s as text',
    async (title) => {
      const document = buildRoundDocument(organizer, server.getTime(), {
        snapshot: buildSnapshot({ title }),
      })
      await postRoundDocument(server, organizer, document)

      const storedResponse = await postRoundDocument(server, organizer, document)

      expect(storedResponse.body.round).toEqual(document)
    },
  )

  it.each([
    ['a blank title', { title: ' \u00a0' }],
    ['a title of 81 code points', { title: 'a'.repeat(81) }],
    ['a NUL', { title: 'a\0b' }],
    ['a newline', { title: 'a\nb' }],
    ['an unknown field', { comment: 'a' }],
    ['one option', { options: [firstOption] }],
    ['seven options', { options: Array.from({ length: 7 }, (_, index) => buildOption(index)) }],
    ['a duplicate option ID', { options: [firstOption, buildOption(1, { id: firstOption.id })] }],
    ['a position that differs from its index', { options: [buildOption(1), firstOption] }],
  ])('is refused with %s', async (_description, changes) => {
    const snapshot = { ...buildSnapshot(), ...changes }

    expectRefusal(await postRound(server, organizer, { snapshot }), 400, 'invalid_request')
  })

  it('is refused with a lone surrogate, which has no canonical JSON', async () => {
    const document = buildRoundDocument(organizer, server.getTime())
    document.snapshot.title = 'a\ud800'

    expectRefusal(await postRoundDocument(server, organizer, document), 400, 'invalid_request')
  })

  it.each([
    ['a blank name', { name: ' ' }],
    ['an ID in URN form', { id: `urn:uuid:${firstOption.id}` }],
    ['an unsafe integer', { monthly: 2 ** 53 }],
    ['a fraction', { monthly: 0.5 }],
    ['a negative amount', { monthly: -1 }],
  ])('is refused if an option has %s', async (_description, changes) => {
    const snapshot = buildSnapshot({ options: [firstOption, buildOption(1, changes)] })

    expectRefusal(await postRound(server, organizer, { snapshot }), 400, 'invalid_request')
  })
})
