import { createApiClient } from '@kinpact/api'
import { createGradesDocument, signRequest } from '@kinpact/protocol'
import { LOW_CAPACITY_FAMILY } from '@kinpact/simulation'
import { describe, expect, it, vi } from 'vitest'
import { server, type Phone } from './support/phone'
import {
  ANA,
  BEN,
  createClosedRound,
  createDecidedRound,
  EXPECTED_TOTALS,
  readKeyPair,
} from './support/rounds'

function createApiClientFor(phone: Phone) {
  return createApiClient({
    apiUrl: server.url,
    clock: { now: phone.client.getServerTime },
    signRequest: (request) => signRequest(request, readKeyPair(phone)),
    fetch,
    createWebSocket: vi.fn(),
  })
}

describe('the outcome', () => {
  it('lists grades best first, whatever the order of the reveals', async () => {
    const { ana, round } = await createDecidedRound()

    const { outcome } = await ana.getRound(round.id)

    expect(outcome?.gradesByOptionId[round.snapshot.options[2]!.id]).toEqual([
      'Good',
      'Poor',
      'Reject',
    ])
  })

  it('leaves out grades that differ from the committed ones', async () => {
    const { ana, ben, carla, round } = await createClosedRound()
    const grades = round.snapshot.options.map(({ id }) => ({
      optionId: id,
      value: 'Reject' as const,
    }))
    const document = createGradesDocument(
      { roundId: round.id, salt: '0'.repeat(64), grades },
      readKeyPair(ben),
    )
    await createApiClientFor(ben).publishGrades(document)
    await ben.syncRound(round.id)
    await carla.syncRound(round.id)

    const { outcome } = await ana.syncRound(round.id)

    expect(outcome).toMatchObject({ invalidGradesCount: 1, result: { totals: EXPECTED_TOTALS } })
    expect(outcome?.gradesByOptionId[round.snapshot.options[1]!.id]).toEqual([
      'Excellent',
      'VeryGood',
    ])
  })

  it('offers a rerun and no signing if no option is feasible', async () => {
    const { ana, roundId } = await createDecidedRound([...LOW_CAPACITY_FAMILY])

    expect(await ana.getRound(roundId)).toMatchObject({
      signingStatus: 'unavailable',
      nextAction: 'run_again',
      canDelete: true,
    })
  })
})

describe('a member who did not commit', () => {
  it('reads the result', async () => {
    const { carla, roundId } = await createDecidedRound([ANA, BEN])

    const { outcome } = await carla.getRound(roundId)

    expect(outcome?.result.totals).toEqual({ money: 2100_00, days: 7, rooms: 1 })
  })

  it('has no answers from which to calculate a part', async () => {
    const { carla, roundId } = await createDecidedRound([ANA, BEN])

    expect(await carla.client.getOwnAnswers(roundId)).toBeNull()
  })

  it('is not needed for signing, and can delete the round', async () => {
    const { carla, roundId } = await createDecidedRound([ANA, BEN])

    expect(await carla.getRound(roundId)).toMatchObject({
      signingStatus: 'unavailable',
      canDelete: true,
    })
  })
})
