import type { RoundView } from '@kinpact/api'
import { describe, expect, it } from 'vitest'
import {
  alterResponses,
  dropAllRequests,
  dropRequests,
  runBeforeRequest,
} from './support/interceptors'
import { advanceClockPast, restartPhone } from './support/phone'
import {
  ANA,
  BEN,
  createAnsweredRound,
  createClosedRound,
  EXPECTED_TOTALS,
  expectNoReveal,
} from './support/rounds'

describe('the reveal', () => {
  it('does not happen before the deadline, even on a phone whose clock is past it', async () => {
    const { ana, round } = await createAnsweredRound()
    const phone = restartPhone(ana, { clock: { now: () => Date.parse(round.deadline) + 1000 } })

    expect(await phone.syncRound(round.id)).toHaveProperty('state', 'open')
    expectNoReveal(phone)
  })

  it('happens by itself with three committed members', async () => {
    const { ana, ben, carla, roundId } = await createClosedRound()
    await ana.syncRound(roundId)
    await ben.syncRound(roundId)

    expect(await carla.syncRound(roundId)).toMatchObject({
      state: 'decided',
      outcome: { result: { totals: EXPECTED_TOTALS }, invalidGradesCount: 0 },
    })
  })

  it('is a queued write while the phone is offline', async () => {
    const { ana, roundId } = await createClosedRound()
    ana.setInterceptor(dropAllRequests)

    expect(await ana.syncRound(roundId)).toMatchObject({
      state: 'revealing',
      hasQueuedWrites: true,
    })
  })

  it('never happens with one committed member', async () => {
    const { ana, roundId } = await createClosedRound([ANA])

    await ana.client.consentToReveal(roundId, ['two_members', 'reveal_timeout'])

    expect(await ana.syncRound(roundId)).toMatchObject({
      stalledReason: 'too_few_members',
      nextAction: 'run_again',
      canDelete: true,
    })
    expectNoReveal(ana)
  })

  it('sends the stored partial sum again after a restart', async () => {
    const { ana, roundId } = await createClosedRound()
    ana.setInterceptor(dropRequests('POST partials'))
    await ana.syncRound(roundId)
    const restartedAna = restartPhone(ana)

    await restartedAna.syncRound(roundId)

    expect(restartedAna.listRoutes().slice(0, 2)).toEqual(['GET view', 'POST partials'])
    expect(restartedAna.listBodies('POST partials')).toEqual(ana.listBodies('POST partials'))
  })

  it('holds a stored partial sum back once the round is replaced', async () => {
    const { ana, ben, round } = await createClosedRound()
    advanceClockPast(round.revealWindowEnd)
    ana.setInterceptor(dropRequests('POST partials'))
    await ana.revealAnswers(round.id)
    await ben.rerunRound(round.id)
    const restartedAna = restartPhone(ana)

    expect(await restartedAna.syncRound(round.id)).toMatchObject({
      stalledReason: 'replaced',
      hasQueuedWrites: false,
    })
    expectNoReveal(restartedAna)
  })

  it('holds the partial sum back if the round stalls while the grades are sent', async () => {
    const { ana, round } = await createClosedRound()
    ana.setInterceptor(
      runBeforeRequest('POST grades', () => advanceClockPast(round.revealWindowEnd)),
    )

    await ana.syncRound(round.id)

    expect(ana.listRoutes()).not.toContain('POST partials')
  })
})

describe('with two committed members', () => {
  it('the phone waits for consent', async () => {
    const { ana, roundId } = await createClosedRound([ANA, BEN])

    expect(await ana.syncRound(roundId)).toMatchObject({
      pendingConsentReasons: ['two_members'],
      nextAction: 'consent',
    })
    expectNoReveal(ana)
  })

  it('consent does not cover a reason that the member was not shown', async () => {
    const { ana, round } = await createClosedRound([ANA, BEN])
    const { pendingConsentReasons } = await ana.syncRound(round.id)
    advanceClockPast(round.revealWindowEnd)

    await ana.client.consentToReveal(round.id, pendingConsentReasons)

    expect(await ana.syncRound(round.id)).toHaveProperty('pendingConsentReasons', [
      'reveal_timeout',
    ])
    expectNoReveal(ana)
  })

  it('a server that claims a third one gets no reveal', async () => {
    const { ana, round } = await createClosedRound([ANA, BEN])
    ana.setInterceptor(
      alterResponses<RoundView>(
        'GET view',
        ({ members }) => (members[2]!.committedAt = round.deadline),
      ),
    )

    expect(await ana.syncRound(round.id)).toHaveProperty(
      'verificationFailure',
      'missing_commitment',
    )
    expectNoReveal(ana)
  })
})

describe('after the reveal window', () => {
  async function createStalledRound() {
    const family = await createClosedRound()
    await family.ana.syncRound(family.roundId)
    await family.ben.syncRound(family.roundId)
    advanceClockPast(family.round.revealWindowEnd)
    return family
  }

  it('the late phone waits for consent', async () => {
    const { carla, roundId } = await createStalledRound()

    expect(await carla.syncRound(roundId)).toMatchObject({
      state: 'stalled',
      pendingConsentReasons: ['reveal_timeout'],
    })
    expectNoReveal(carla)
  })

  it('the last partial sum decides the round', async () => {
    const { ana, carla, roundId } = await createStalledRound()
    await ana.syncRound(roundId)

    await carla.revealAnswers(roundId)

    expect(await ana.syncRound(roundId)).toMatchObject({
      state: 'decided',
      outcome: { result: { totals: EXPECTED_TOTALS } },
    })
  })
})
