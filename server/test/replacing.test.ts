import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { expectCreated, expectRefusal } from './support/api-client.js'
import {
  createAgreedRound,
  createDecidedRound,
  createOpenRound,
  createRevealingRound,
  createSealedRound,
  postRound,
  postRoundDocument,
} from './support/round-fixtures.js'
import { createSigner } from './support/signer.js'
import type { TestRound } from './support/test-round.js'
import { useTestServer } from './support/test-server.js'

const server = useTestServer()

function replaceRound(round: TestRound, member = round.organizer, previousMemberKeys?: string[]) {
  return postRound(server, member, { previousRoundId: round.document.id, previousMemberKeys })
}

function listCommittedKeys(round: TestRound) {
  return [...round.commitmentsByKey.keys()].sort()
}

async function createTimedOutRound() {
  const round = await createRevealingRound(server)
  await round.reachRevealWindowEnd()
  return round
}

describe('an open round', () => {
  it("stalls with its successor's code when the organizer replaces it", async () => {
    const round = await createOpenRound(server, 1)
    const { body } = await replaceRound(round)

    expect(await round.getView()).toMatchObject({
      state: 'stalled',
      stalledReason: 'replaced',
      nextJoinCode: body.joinCode,
    })
  })

  it('cannot be replaced by another member', async () => {
    const round = await createOpenRound(server, 2)

    expectRefusal(await replaceRound(round, round.getMember(1)), 403, 'forbidden')
  })

  it('stays open if its successor is refused', async () => {
    const round = await createOpenRound(server, 1)
    await postRound(server, round.organizer, {
      previousRoundId: round.document.id,
      optionsSnapshotHash: '0'.repeat(64),
    })

    expect((await round.getView()).state).toBe('open')
  })
})

describe('a stalled round', () => {
  it('reads as replaced after any member replaces it', async () => {
    const round = await createTimedOutRound()
    await replaceRound(round, round.getMember(2))

    expect(await round.getView()).toMatchObject({ state: 'stalled', stalledReason: 'replaced' })
  })

  it('cannot be replaced by a non-member', async () => {
    expectRefusal(await replaceRound(await createTimedOutRound(), createSigner()), 403, 'forbidden')
  })

  it('gets one successor when its members replace it simultaneously', async () => {
    const round = await createTimedOutRound()

    const responses = await Promise.all(round.members.map((member) => replaceRound(round, member)))

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409])
  })
})

describe('a decided round', () => {
  it("stays decided, with its successor's code, when a committed member replaces it", async () => {
    const round = await createDecidedRound(server)
    const { body } = await replaceRound(round, round.getMember(1), listCommittedKeys(round))

    expect(await round.getView()).toMatchObject({ state: 'decided', nextJoinCode: body.joinCode })
  })

  it('can be replaced by an organizer who did not commit', async () => {
    const round = await createDecidedRound(server, [1, 2])

    expectCreated(await replaceRound(round, round.organizer, listCommittedKeys(round)))
  })

  it('cannot be replaced by another member who did not commit', async () => {
    const round = await createDecidedRound(server)

    expectRefusal(
      await replaceRound(round, round.getMember(2), listCommittedKeys(round)),
      403,
      'forbidden',
    )
  })
})

describe('replacing', () => {
  it.each([
    ['revealing', createRevealingRound],
    ['sealed', createSealedRound],
  ])('is refused for a %s round', async (_state, createRound) => {
    expectRefusal(await replaceRound(await createRound(server)), 409, 'invalid_state')
  })

  it('is refused for an unknown round', async () => {
    expectRefusal(
      await postRound(server, createSigner(), { previousRoundId: randomUUID() }),
      404,
      'not_found',
    )
  })

  it('answers 200 when it is repeated', async () => {
    const round = await createOpenRound(server, 1)
    const { body } = await replaceRound(round)

    expect(await postRoundDocument(server, round.organizer, body.round)).toMatchObject({
      status: 200,
      body,
    })
  })
})

describe('previousMemberKeys', () => {
  it('is required after a decided round', async () => {
    expectRefusal(await replaceRound(await createDecidedRound(server)), 409, 'conflict')
  })

  it('must be ordered by key', async () => {
    const round = await createDecidedRound(server)

    expectRefusal(
      await replaceRound(round, round.organizer, listCommittedKeys(round).reverse()),
      409,
      'conflict',
    )
  })

  it('must be absent if no round of the chain was decided', async () => {
    const round = await createTimedOutRound()

    expectRefusal(
      await replaceRound(round, round.organizer, listCommittedKeys(round)),
      409,
      'conflict',
    )
  })

  it('carries over an undecided round in the chain', async () => {
    const round = await createDecidedRound(server)
    const previousMemberKeys = listCommittedKeys(round)
    const { body } = await replaceRound(round, round.organizer, previousMemberKeys)

    expectCreated(
      await postRound(server, round.organizer, {
        previousRoundId: body.round.id,
        previousMemberKeys,
      }),
    )
  })
})

describe('a replaced round answers closed to', () => {
  it.each<[string, (round: TestRound) => ReturnType<TestRound['sendPost']>]>([
    ['a look-up', (round) => round.lookUpCode(createSigner())],
    ['a new member', (round) => round.postMember(createSigner())],
    ['a commitment', (round) => round.postCommitment(round.organizer)],
    ['a second successor', (round) => replaceRound(round)],
  ])('%s', async (_description, sendRequest) => {
    const round = await createOpenRound(server, 1)
    await replaceRound(round)

    expectRefusal(await sendRequest(round), 409, 'closed')
  })

  it('a partial sum', async () => {
    const round = await createTimedOutRound()
    await replaceRound(round)

    expectRefusal(await round.postPartialSum(round.organizer), 409, 'closed')
  })

  it('a record entry', async () => {
    const round = await createAgreedRound(server)
    await replaceRound(round, round.organizer, listCommittedKeys(round))

    expectRefusal(await round.postEntry(round.organizer, { kind: 'signature' }), 409, 'closed')
  })
})
