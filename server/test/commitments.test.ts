import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { expectCreated, expectRefusal } from './support/api-client.js'
import { buildShare } from './support/document-builders.js'
import { commitMembers, createOpenRound, createRevealingRound } from './support/round-fixtures.js'
import { useTestServer } from './support/test-server.js'

const OTHER_HASH = '0'.repeat(64)

const server = useTestServer()

describe('a commitment', () => {
  it("sets only its author's committedAt", async () => {
    const round = await createOpenRound(server, 2)
    await round.postCommitment(round.getMember(1))

    const { members } = await round.getView()

    expect(members.map((member) => member.committedAt)).toEqual([
      undefined,
      server.getTime().toISOString(),
    ])
  })

  it('is accepted 1 ms before the deadline', async () => {
    const round = await createOpenRound(server, 1)
    await round.reachDeadline(-1)

    expectCreated(await round.postCommitment(round.organizer))
  })

  it('is refused at the deadline, with no timer running', async () => {
    const round = await createRevealingRound(server)

    expectRefusal(await round.postCommitment(round.getMember(2)), 409, 'closed')
  })

  it('is refused if the clock steps back after the round has closed', async () => {
    const round = await createRevealingRound(server)
    await round.postCommitment(round.getMember(2))
    await round.reachDeadline(-1000)

    expectRefusal(await round.postCommitment(round.getMember(2)), 409, 'closed')
  })

  it.each([
    ['omits a committed member', [1]],
    ['omits its author', [0]],
    ['addresses a member who has not committed', [0, 1, 2]],
    ['addresses a member twice', [0, 1, 1]],
  ])('is refused if it %s', async (_description, recipientIndexes) => {
    const round = await createOpenRound(server)
    await round.postCommitment(round.organizer)
    const shares = recipientIndexes.map((index) => buildShare(round.getMember(index).publicKey))

    expectRefusal(
      await round.postCommitment(round.getMember(1), { shares }),
      409,
      'recipients_changed',
    )
  })

  it('is refused with a wrong roundHash', async () => {
    const round = await createOpenRound(server, 1)

    expectRefusal(
      await round.postCommitment(round.organizer, { roundHash: OTHER_HASH }),
      409,
      'conflict',
    )
  })

  it('is refused if it names another round', async () => {
    const round = await createOpenRound(server, 1)

    expectRefusal(
      await round.postCommitment(round.organizer, { roundId: randomUUID() }),
      400,
      'invalid_request',
    )
  })

  it('is refused from a member other than its author', async () => {
    const round = await createOpenRound(server, 2)
    const commitment = round.buildCommitment(round.organizer)

    expectRefusal(
      await round.sendPost(round.getMember(1), '/commitments', commitment),
      403,
      'forbidden',
    )
  })

  it('is refused if it reuses a stored signature over other content', async () => {
    const round = await createOpenRound(server, 1)
    const { document } = await round.postCommitment(round.organizer)
    const altered = { ...document, gradesHash: OTHER_HASH }

    expectRefusal(
      await round.sendPost(round.organizer, '/commitments', altered),
      401,
      'invalid_signature',
    )
  })
})

describe('a recommit', () => {
  it('must keep its gradesHash', async () => {
    const round = await createOpenRound(server, 2)
    await commitMembers(round)

    expectRefusal(
      await round.postCommitment(round.organizer, { gradesHash: OTHER_HASH }),
      409,
      'commitment_locked',
    )
  })

  it('must add a recipient', async () => {
    const round = await createOpenRound(server, 2)
    await commitMembers(round)

    expectRefusal(await round.postCommitment(round.getMember(1)), 409, 'commitment_locked')
  })

  it('is not undone by a replay of the first commitment', async () => {
    const round = await createOpenRound(server, 2)
    const { document } = await round.postCommitment(round.organizer)
    await commitMembers(round, [round.getMember(1), round.organizer])

    expectRefusal(
      await round.sendPost(round.organizer, '/commitments', document),
      409,
      'recipients_changed',
    )
  })
})

describe('the final commitment set', () => {
  it('is refused while the round is open', async () => {
    const round = await createOpenRound(server, 1)

    expectRefusal(await round.sendGet(round.organizer, '/commitments'), 409, 'invalid_state')
  })

  it("holds each member's latest commitment, ordered by key", async () => {
    const round = await createOpenRound(server, 5)
    await commitMembers(round, [...round.members, round.organizer])
    await round.reachDeadline()
    const memberKeys = [...round.commitmentsByKey.keys()].sort()

    expect((await round.sendGet(round.organizer, '/commitments')).body).toEqual({
      commitments: memberKeys.map((key) => round.commitmentsByKey.get(key)),
    })
  })
})
