import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { describe, expect, it } from 'vitest'
import { expectRefusal, sendRequest } from './support/api-client.js'
import { openSocket } from './support/live-client.js'
import {
  commitMembers,
  createDecidedRound,
  createOpenRound,
  postRound,
} from './support/round-fixtures.js'
import { createLivePath, createSigner } from './support/signer.js'
import type { TestRound } from './support/test-round.js'
import { createTestDatabase, startTestServer, useTestServer } from './support/test-server.js'

const server = useTestServer()

/** An event can follow its write's response, so those of the set-up are delivered first. */
async function openSocketAfterDelivery(round: TestRound) {
  const markerId = randomUUID()
  await new Promise<void>((resolve) => {
    server.eventBus.subscribe({
      onEvent: ({ roundId }) => roundId === markerId && resolve(),
      onReconnect() {},
    })
    server.eventBus.publish({ roundId: markerId, event: { type: 'committed' } })
  })
  return round.openSocket(round.organizer)
}

describe('live events', () => {
  it('reach only the sockets of their own round', async () => {
    const [round, otherRound] = [await createOpenRound(server), await createOpenRound(server)]
    const { events } = await openSocketAfterDelivery(round)

    await otherRound.postMember(createSigner('Stranger'))
    await round.postMember(createSigner('Cousin'))

    await expect.poll(() => events).toEqual([{ type: 'member_joined', displayName: 'Cousin' }])
  })

  it('are not sent for a repeated or refused write', async () => {
    const round = await createOpenRound(server)
    const { document } = await round.postCommitment(round.organizer)
    const { events } = await openSocketAfterDelivery(round)

    await round.sendPost(round.organizer, '/commitments', document)
    await round.postCommitment(round.organizer)
    await round.postMember(createSigner('Cousin'))

    await expect.poll(() => events).toEqual([{ type: 'member_joined', displayName: 'Cousin' }])
  })

  it('announce the deadline when a refused request closes the round', async () => {
    const round = await createOpenRound(server)
    const { events } = await openSocketAfterDelivery(round)

    await round.reachDeadline()
    await round.postCommitment(round.organizer)

    await expect.poll(() => events).toEqual([{ type: 'state_changed', state: 'stalled' }])
  })

  it('announce the replacement of a round whose state stays the same', async () => {
    const round = await createDecidedRound(server)
    const { events } = await openSocketAfterDelivery(round)

    await postRound(server, round.organizer, {
      previousRoundId: round.document.id,
      previousMemberKeys: [...round.commitmentsByKey.keys()].sort(),
    })

    await expect.poll(() => events).toEqual([{ type: 'state_changed', state: 'decided' }])
  })

  it('come from the timer at the deadline and at the end of the reveal window', async () => {
    const database = await createTestDatabase()
    const round = await createOpenRound(await startTestServer({ DATABASE_URL: database.url }))
    await commitMembers(round)
    const { events } = await round.openSocket(round.organizer)

    await round.reachDeadline()
    await expect.poll(() => events.at(-1)).toEqual({ type: 'state_changed', state: 'revealing' })
    await round.reachRevealWindowEnd()
    await expect.poll(() => events.at(-1)).toEqual({ type: 'state_changed', state: 'stalled' })
  })

  it('arrive in order when a burst exceeds one NOTIFY payload', async () => {
    const round = await createOpenRound(server, 1)
    const { events } = await round.openSocket(round.organizer)
    const burst = Array.from({ length: 200 }, (_, index) => ({
      type: 'partial_published' as const,
      displayName: String.fromCodePoint(0x1f300 + index).repeat(40),
    }))

    for (const event of burst) server.eventBus.publish({ roundId: round.document.id, event })

    await expect.poll(() => events).toEqual(burst)
  })
})

describe('a live socket', () => {
  it('is terminated when it stops answering pings', async () => {
    const round = await createOpenRound(await startTestServer({ HEARTBEAT_INTERVAL_MS: '50' }), 1)
    const { closeCode } = await round.openSocket(round.organizer, { autoPong: false })

    expect(await closeCode).toBe(1006)
  })

  it('stays open while it answers pings', async () => {
    const round = await createOpenRound(await startTestServer({ HEARTBEAT_INTERVAL_MS: '1000' }), 1)
    const { socket } = await round.openSocket(round.organizer)

    await once(socket, 'ping')
    await once(socket, 'ping')

    expect(socket.readyState).toBe(socket.OPEN)
  })

  it('is closed when its client sends an oversized frame', async () => {
    const round = await createOpenRound(server, 1)
    const { socket, closeCode } = await round.openSocket(round.organizer)

    socket.send('x'.repeat(1000))

    expect(await closeCode).toBe(1009)
  })

  it('is refused for a malformed round ID', async () => {
    const { response } = await openSocket(
      server,
      createLivePath(createSigner(), 'abc', server.getTime()),
    )

    expectRefusal(response, 400, 'invalid_request')
  })

  it('is refused on another path', async () => {
    const { response } = await openSocket(server, '/healthz')

    expectRefusal(response, 404, 'not_found')
  })

  it('is refused for an incomplete handshake', async () => {
    const round = await createOpenRound(server, 1)
    const path = createLivePath(round.organizer, round.document.id, server.getTime())
    const headers = { Connection: 'Upgrade', Upgrade: 'websocket' }

    expectRefusal(
      await sendRequest(server, { method: 'GET', path, headers }),
      400,
      'invalid_request',
    )
  })
})
