import { createAnswers } from '@kinpact/simulation'
import { describe, expect, it } from 'vitest'
import {
  dropAllRequests,
  dropResponses,
  refuseRequests,
  replaceResponses,
  runBeforeRequest,
} from './support/interceptors'
import { advanceClockPast, restartPhone, server, setServerTime } from './support/phone'
import {
  ANA,
  BEN,
  createAnsweredRound,
  createClosedRound,
  createOpenRound,
  EXPECTED_TOTALS,
} from './support/rounds'

const MINUTE_MS = 60_000

describe('commitAnswers', () => {
  it('stays queued while offline', async () => {
    const { ana, roundId } = await createOpenRound()
    ana.setInterceptor(dropAllRequests)

    const round = await ana.commitAnswers(roundId, ANA)

    expect(round).toMatchObject({ answerStatus: 'queued', hasQueuedWrites: true })
    expect(ana.client.getSyncStatus().isOffline).toBe(true)
  })

  it('counts after 2 hours in the queue and a restart', async () => {
    const { ana, roundId } = await createOpenRound()
    ana.setInterceptor(dropAllRequests)
    await ana.commitAnswers(roundId, ANA)

    setServerTime(server.clock.now().toISOString(), 120 * MINUTE_MS)

    expect(await restartPhone(ana).syncRound(roundId)).toMatchObject({
      answerStatus: 'committed',
      hasQueuedWrites: false,
    })
  })

  it('stays queued when a Wi-Fi login page answers with 200', async () => {
    const { ana, roundId } = await createOpenRound()
    ana.setInterceptor(
      replaceResponses('POST commitments', () => new Response('<html>Sign in</html>')),
    )

    expect(await ana.commitAnswers(roundId, ANA)).toHaveProperty('answerStatus', 'queued')
  })

  it('stays queued while the server is unavailable', async () => {
    const { ana, roundId } = await createOpenRound()
    ana.setInterceptor(refuseRequests('POST commitments', 503, 'unavailable'))

    expect(await ana.commitAnswers(roundId, ANA)).toHaveProperty('answerStatus', 'queued')
    expect(ana.client.getSyncStatus().failure).toBe('server_unavailable')
  })

  it('counts if its response was lost and the retry comes after the deadline', async () => {
    const { ana, round } = await createOpenRound()
    ana.setInterceptor((request, forward) => {
      if (request.route === 'POST commitments') ana.setInterceptor(dropAllRequests)
      return dropResponses('POST commitments')(request, forward)
    })
    expect(await ana.commitAnswers(round.id, ANA)).toHaveProperty('answerStatus', 'queued')

    advanceClockPast(round.deadline)

    expect(await restartPhone(ana).syncRound(round.id)).toHaveProperty('answerStatus', 'committed')
  })

  it('is too late if it arrives 1 s after the deadline', async () => {
    const { ana, round } = await createOpenRound()
    ana.setInterceptor(
      runBeforeRequest('POST commitments', () => setServerTime(round.deadline, 1000)),
    )

    expect(await ana.commitAnswers(round.id, ANA)).toMatchObject({
      answerStatus: 'too_late',
      hasQueuedWrites: false,
    })
    expect(await ana.client.getOwnAnswers(round.id)).toBeNull()
  })

  it('is refused after the deadline, also before a sync', async () => {
    const { ana, round } = await createClosedRound([])

    await expect(
      ana.client.commitAnswers(round.id, createAnswers(round, ANA)),
    ).rejects.toHaveProperty('code', 'round_closed')
  })

  it('builds new shares when someone else commits first', async () => {
    const { ana, ben, roundId } = await createOpenRound()
    ana.setInterceptor(runBeforeRequest('POST commitments', () => ben.commitAnswers(roundId, BEN)))

    await ana.commitAnswers(roundId, ANA)

    expect(ana.listBodies('POST commitments').map(({ shares }) => shares.length)).toEqual([1, 2])
  })

  it('keeps the first answers of a double tap', async () => {
    const { ana, round } = await createOpenRound()
    const [firstAnswers, secondAnswers] = [createAnswers(round, ANA), createAnswers(round, BEN)]

    await Promise.all([
      ana.client.commitAnswers(round.id, firstAnswers),
      ana.client.commitAnswers(round.id, secondAnswers),
    ])
    await ana.syncRound(round.id)

    expect(ana.listBodies('POST commitments')).toHaveLength(1)
    expect(await ana.client.getOwnAnswers(round.id)).toEqual(firstAnswers)
  })

  it('is stored while a sync waits for the network', async () => {
    const { ana, round } = await createOpenRound()
    ana.setInterceptor(
      runBeforeRequest('GET view', () =>
        ana.client.commitAnswers(round.id, createAnswers(round, ANA)),
      ),
    )

    expect(await ana.syncRound(round.id)).toHaveProperty('answerStatus', 'committed')
  })

  it.each([
    ['negative money', { capacity: { ...ANA.capacity, money: -1 } }],
    ['32 days', { capacity: { ...ANA.capacity, days: 32 } }],
    ['a missing grade', { gradeByOptionId: {} }],
  ])('refuses %s', async (_, changes) => {
    const { ana, round } = await createOpenRound()

    const commit = ana.client.commitAnswers(round.id, { ...createAnswers(round, ANA), ...changes })

    await expect(commit).rejects.toHaveProperty('code', 'invalid_input')
  })
})

describe('a phone whose clock is 10 minutes slow', () => {
  const clock = { now: () => server.clock.now().getTime() - 10 * MINUTE_MS }

  it('commits', async () => {
    const { ana, roundId } = await createOpenRound()

    expect(await restartPhone(ana, { clock }).commitAnswers(roundId, ANA)).toHaveProperty(
      'answerStatus',
      'committed',
    )
  })

  it('knows the server time after a restart, without a request', async () => {
    const { ana, round } = await createOpenRound()
    await restartPhone(ana, { clock }).syncRound(round.id)

    advanceClockPast(round.deadline)

    expect(await restartPhone(ana, { clock }).getRound(round.id)).toHaveProperty(
      'state',
      'revealing',
    )
  })
})

describe('recommitAnswers', () => {
  it('is offered to each member after whom someone else committed', async () => {
    const { phones, roundId } = await createAnsweredRound()

    const rounds = await Promise.all(phones.map((phone) => phone.syncRound(roundId)))

    expect(rounds.map(({ canRecommit }) => canRecommit)).toEqual([true, true, false])
  })

  it('keeps the totals exact', async () => {
    const { ana, ben, carla, round } = await createAnsweredRound()
    await ana.syncRound(round.id)
    await ana.client.recommitAnswers(round.id)
    await ana.syncRound(round.id)

    advanceClockPast(round.deadline)
    await ana.syncRound(round.id)
    await ben.syncRound(round.id)

    expect(ana.listBodies('POST commitments').at(-1).shares).toHaveLength(3)
    expect((await carla.syncRound(round.id)).outcome?.result.totals).toEqual(EXPECTED_TOTALS)
  })

  it('leaves the outbox after a lost response', async () => {
    const { ana, roundId } = await createAnsweredRound()
    await ana.syncRound(roundId)
    ana.setInterceptor(dropResponses('POST commitments'))
    await ana.client.recommitAnswers(roundId)
    await ana.syncRound(roundId)

    expect(await restartPhone(ana).syncRound(roundId)).toMatchObject({
      hasQueuedWrites: false,
      canRecommit: false,
    })
  })

  it('leaves the earlier commitment in force if it comes too late', async () => {
    const { ana, round } = await createAnsweredRound()
    await ana.syncRound(round.id)
    ana.setInterceptor(runBeforeRequest('POST commitments', () => advanceClockPast(round.deadline)))

    await ana.client.recommitAnswers(round.id)

    expect((await ana.syncRound(round.id)).members[0]).toMatchObject({
      hasCommitted: true,
      hasRevealed: true,
    })
  })
})
