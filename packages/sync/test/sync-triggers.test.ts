import { createAnswers } from '@kinpact/simulation'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { dropAllRequests } from './support/interceptors'
import {
  advanceClockPast,
  restartPhone,
  setServerTime,
  waitUntil,
  type Phone,
} from './support/phone'
import {
  ANA,
  BEN,
  createAnsweredRound,
  createOpenRound,
  createSealedRound,
  EXPECTED_TOTALS,
} from './support/rounds'

/** The phone's sockets deliver no event and never close by themselves. */
function restartWithDeadSockets(phone: Phone) {
  const close = vi.fn()
  const createWebSocket = vi.fn(() => ({ close }) as unknown as WebSocket)
  return { ...restartPhone(phone, { createWebSocket }), createWebSocket, close }
}

/** Resolves once the first sync has finished. */
async function startAutomaticSync(phone: Phone) {
  const stop = phone.client.startAutomaticSync()
  onTestFinished(stop)
  await phone.client.syncAllRounds()
  return stop
}

function expectRoundToBecome(phone: Phone, roundId: string, expected: object) {
  return waitUntil(async () => expect(await phone.getRound(roundId)).toMatchObject(expected))
}

const BEN_HAS_COMMITTED = { members: [{}, { hasCommitted: true }, {}] }

describe('startAutomaticSync', () => {
  it('carries a family from the deadline to the result on live events', async () => {
    const { ana, phones, round } = await createAnsweredRound()
    await Promise.all(phones.map(startAutomaticSync))

    advanceClockPast(round.deadline)

    await expectRoundToBecome(ana, round.id, { outcome: { result: { totals: EXPECTED_TOTALS } } })
  })

  it('covers a round that is opened later', async () => {
    const { ana, ben } = await createOpenRound()
    await startAutomaticSync(ana)
    const round = await ana.openRound()

    await ben.joinRound(round.joinCode)

    await expectRoundToBecome(ana, round.id, { members: { length: 2 } })
  })

  it('shows on resume what a watched round missed on a dead socket', async () => {
    const { ana, ben, roundId } = await createOpenRound()
    const phone = restartWithDeadSockets(ana)
    onTestFinished(phone.client.watchRound(roundId))
    const stop = await startAutomaticSync(phone)
    stop()
    await ben.commitAnswers(roundId, BEN)

    onTestFinished(phone.client.startAutomaticSync())

    expect(phone.close).toHaveBeenCalled()
    await expectRoundToBecome(phone, roundId, BEN_HAS_COMMITTED)
  })

  it('signs with the corrected time after clock skew refused its socket', async () => {
    const { ana, round } = await createAnsweredRound()
    const createWebSocket = vi.fn((_url: string) => ({ close() {} }) as unknown as WebSocket)
    const phone = restartPhone(ana, { createWebSocket, clock: Date })
    await startAutomaticSync(phone)
    advanceClockPast(round.deadline)

    createWebSocket.mock.results[0].value.onerror()

    await waitUntil(() => {
      const timestamp = new URL(createWebSocket.mock.lastCall[0]).searchParams.get('timestamp')
      expect(Date.parse(timestamp)).toBeGreaterThan(Date.parse(round.deadline))
    })
  })

  it('polls after 30 s without a live event', async () => {
    const { ana, ben, roundId } = await createOpenRound()
    const phone = restartWithDeadSockets(ana)
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
    onTestFinished(() => void vi.useRealTimers())
    await startAutomaticSync(phone)
    await ben.commitAnswers(roundId, BEN)

    vi.advanceTimersByTime(30_000)

    await expectRoundToBecome(phone, roundId, BEN_HAS_COMMITTED)
  })

  it('reveals at the deadline without a live event', async () => {
    const { ana, round } = await createAnsweredRound()
    const phone = restartWithDeadSockets(ana)
    setServerTime(round.deadline, -2000)

    await startAutomaticSync(phone)

    await expectRoundToBecome(phone, round.id, { members: [{ hasRevealed: true }, {}, {}] })
  })

  it('retries a commit in time with 30 s left', async () => {
    const { ana, round } = await createOpenRound()
    const phone = restartWithDeadSockets(ana)
    phone.setInterceptor(dropAllRequests)
    await phone.client.commitAnswers(round.id, createAnswers(round, ANA))
    setServerTime(round.deadline, -30_000)
    await startAutomaticSync(phone)

    phone.setInterceptor(undefined)

    await expectRoundToBecome(phone, round.id, { answerStatus: 'committed' })
  })

  it('opens no socket for a sealed round', async () => {
    const phone = restartWithDeadSockets((await createSealedRound()).ana)

    await startAutomaticSync(phone)

    expect(phone.createWebSocket).not.toHaveBeenCalled()
  })

  it('closes the socket of a replaced round that no longer offers its successor', async () => {
    const { ana, ben, roundId } = await createOpenRound()
    const phone = restartWithDeadSockets(ben)
    await startAutomaticSync(phone)
    const successor = await ana.rerunRound(roundId)
    advanceClockPast(successor.deadline)

    await phone.syncRound(roundId)

    expect(phone.close).toHaveBeenCalledTimes(phone.createWebSocket.mock.calls.length)
  })

  it('leaves no timer running once it is stopped', async () => {
    const phone = restartWithDeadSockets((await createOpenRound()).ana)
    phone.setInterceptor(dropAllRequests)
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] })
    onTestFinished(() => void vi.useRealTimers())
    const stop = await startAutomaticSync(phone)
    const requestCount = phone.requests.length

    stop()
    await vi.advanceTimersByTimeAsync(120_000)

    expect(phone.requests).toHaveLength(requestCount)
    expect(phone.createWebSocket).toHaveBeenCalledOnce()
  })
})

describe('watchRound', () => {
  it('receives a correction to a sealed round', async () => {
    const { ana, ben, roundId } = await createSealedRound()
    onTestFinished(ana.client.watchRound(roundId))
    await ana.syncRound(roundId)

    await ben.addCorrection(roundId, 'From March')

    await expectRoundToBecome(ana, roundId, { record: { entries: { length: 5 } } })
  })
})

describe('syncAllRounds', () => {
  it('sends a queued commit although the last sync was offline', async () => {
    const { ana, roundId } = await createOpenRound()
    ana.setInterceptor(dropAllRequests)
    await ana.commitAnswers(roundId, ANA)
    ana.setInterceptor(undefined)

    await ana.client.syncAllRounds()

    expect(await ana.getRound(roundId)).toHaveProperty('answerStatus', 'committed')
    expect(ana.client.getSyncStatus().isOffline).toBe(false)
  })

  it('syncs an older active round before a finished one', async () => {
    const { ana, roundId: olderRoundId } = await createOpenRound()
    const { id: replacedRoundId } = await ana.openRound()
    const { id: rerunId } = await ana.rerunRound(replacedRoundId)
    await ana.syncRound(replacedRoundId)
    const phone = restartPhone(ana)

    await phone.client.syncAllRounds()

    expect(phone.requests.map(({ url }) => url.split('/').at(-1))).toEqual([
      rerunId,
      olderRoundId,
      replacedRoundId,
    ])
  })

  it('announces a passed deadline although the phone is offline', async () => {
    const { ana, round } = await createOpenRound()
    const phone = restartPhone(ana)
    phone.setInterceptor(dropAllRequests)
    await phone.client.listDecisions()
    advanceClockPast(round.deadline)

    await phone.client.syncAllRounds()

    expect(phone.events).toContainEqual({ type: 'decision_changed', id: round.id })
  })
})
