import { describe, expect, it } from 'vitest'
import { expectCreated, expectRefusal } from './support/api-client.js'
import {
  commitMembers,
  createDecidedRound,
  createOpenRound,
  createRevealingRound,
  revealAll,
} from './support/round-fixtures.js'
import { useTestServer } from './support/test-server.js'

const OTHER_HEX = '0'.repeat(64)

const server = useTestServer()

describe('after the deadline, a round', () => {
  it.each([[[]], [[0]]])('stalls with the committed members %j', async (committedIndexes) => {
    const round = await createRevealingRound(server, committedIndexes)

    expect(await round.getView()).toMatchObject({
      state: 'stalled',
      stalledReason: 'too_few_members',
    })
  })

  it('is revealing while a partial sum is missing', async () => {
    const round = await createRevealingRound(server)
    await round.postPartialSum(round.organizer)
    await round.reachRevealWindowEnd(-1)

    expect((await round.getView()).state).toBe('revealing')
  })

  it('stalls at the end of the reveal window', async () => {
    const round = await createRevealingRound(server)
    await round.reachRevealWindowEnd()

    expect(await round.getView()).toMatchObject({
      state: 'stalled',
      stalledReason: 'reveal_timeout',
    })
  })

  it('is decided by partial sums that arrive after it has stalled', async () => {
    const round = await createRevealingRound(server)
    await round.reachRevealWindowEnd()
    await revealAll(round)

    expect((await round.getView()).state).toBe('decided')
  })

  it('stays decided after the reveal window', async () => {
    const round = await createDecidedRound(server)
    await round.reachRevealWindowEnd()

    expect((await round.getView()).state).toBe('decided')
  })
})

describe.each([
  ['a grades document', 'postGrades'],
  ['a partial sum', 'postPartialSum'],
] as const)('%s', (_description, postMethod) => {
  it('is refused before the deadline', async () => {
    const round = await createOpenRound(server, 2)
    await commitMembers(round)

    expectRefusal(await round[postMethod](round.organizer), 409, 'invalid_state')
  })

  it('is refused from the only committed member', async () => {
    const round = await createRevealingRound(server, [0])

    expectRefusal(await round[postMethod](round.organizer), 409, 'invalid_state')
  })

  it('is refused from a member who did not commit', async () => {
    const round = await createRevealingRound(server)

    expectRefusal(await round[postMethod](round.getMember(2)), 403, 'forbidden')
  })
})

describe('grades', () => {
  it('are stored even if they do not match their hash', async () => {
    const round = await createRevealingRound(server)

    expectCreated(await round.postGrades(round.organizer, { salt: OTHER_HEX }))
  })

  it('cannot be replaced', async () => {
    const round = await createRevealingRound(server)
    await round.postGrades(round.organizer)

    expectRefusal(await round.postGrades(round.organizer, { salt: OTHER_HEX }), 409, 'conflict')
  })

  it("are refused after their author's partial sum", async () => {
    const round = await createRevealingRound(server)
    await round.postPartialSum(round.organizer)

    expectRefusal(await round.postGrades(round.organizer), 409, 'invalid_state')
  })
})

describe('publishing a partial sum', () => {
  it('cannot replace a stored one', async () => {
    const round = await createRevealingRound(server)
    await round.postPartialSum(round.organizer)

    expectRefusal(await round.postPartialSum(round.organizer, { daysSum: '18' }), 409, 'conflict')
  })

  it('requires the hash of the final commitment set', async () => {
    const round = await createRevealingRound(server)

    expectRefusal(
      await round.postPartialSum(round.organizer, { commitmentSetHash: OTHER_HEX }),
      409,
      'conflict',
    )
  })

  it('cannot claim grades that are not stored', async () => {
    const round = await createRevealingRound(server)

    expectRefusal(await round.postPartialSum(round.organizer, { hasGrades: true }), 409, 'conflict')
  })

  it('cannot deny grades that are stored', async () => {
    const round = await createRevealingRound(server)
    await round.postGrades(round.organizer)

    expectRefusal(
      await round.postPartialSum(round.organizer, { hasGrades: false }),
      409,
      'conflict',
    )
  })

  it.each(['moneySum', 'daysSum', 'roomSum'])(
    'refuses a %s equal to the modulus',
    async (field) => {
      const round = await createRevealingRound(server)
      const overrides = { [field]: String(2n ** 61n - 1n) }

      expectRefusal(await round.postPartialSum(round.organizer, overrides), 400, 'invalid_request')
    },
  )
})

describe('the list of partial sums', () => {
  it('is in publication order', async () => {
    const round = await createRevealingRound(server)
    const first = await round.postPartialSum(round.getMember(1))
    const second = await round.postPartialSum(round.organizer)

    expect((await round.sendGet(round.getMember(2), '/partials')).body).toEqual({
      partialSums: [first.document, second.document],
      grades: [],
    })
  })

  it('holds the grades of only those members whose partial sums follow the offset', async () => {
    const round = await createRevealingRound(server, [0, 1, 2])
    const [grades] = await Promise.all(round.members.map((member) => round.postGrades(member)))
    await round.postPartialSum(round.getMember(1), { hasGrades: true })
    const partialSum = await round.postPartialSum(round.organizer, { hasGrades: true })

    expect((await round.sendGet(round.organizer, '/partials?offset=1')).body).toEqual({
      partialSums: [partialSum.document],
      grades: [grades!.document],
    })
  })
})
