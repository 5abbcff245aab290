import { describe, expect, it } from 'vitest'
import { dropRequests } from './support/interceptors'
import { createPhone, reinstallApp, restartPhone, restartWithoutKey } from './support/phone'
import {
  ANA,
  CARLA,
  createAnsweredRound,
  createClosedRound,
  createOpenRound,
  createSealedRound,
  EXPECTED_TOTALS,
  expectNoReveal,
} from './support/rounds'

describe('a locked secure storage', () => {
  async function restartLocked() {
    const family = await createClosedRound()
    family.ana.secureStorage.isLocked = true
    return { ...family, ana: restartPhone(family.ana) }
  }

  it('lets the list load, with no key marked as lost', async () => {
    const { ana } = await restartLocked()

    expect((await ana.client.listDecisions()).rounds).toMatchObject([{ isKeyLost: false }])
  })

  it('delays the reveal until a later sync, which uses the same key', async () => {
    const { ana, roundId } = await restartLocked()
    await ana.syncRound(roundId)
    expect(ana.client.getSyncStatus().failure).toBe('secure_storage_unavailable')

    ana.secureStorage.isLocked = false

    expect((await ana.syncRound(roundId)).members[0]).toMatchObject({
      isSelf: true,
      hasRevealed: true,
    })
    expect(ana.client.getSyncStatus().failure).toBeUndefined()
  })

  it('does not read as missing answers', async () => {
    const { ana, roundId } = await restartLocked()

    await expect(ana.client.getOwnAnswers(roundId)).rejects.toHaveProperty(
      'code',
      'secure_storage_unavailable',
    )
  })
})

describe('the device key', () => {
  it.each([
    ['throws', () => Promise.reject(new Error('Locked.'))],
    ['returns a newer format', async () => '{"version":2}'],
  ])('is not replaced when a read %s', async (_, getItem) => {
    const { ana } = await createOpenRound()
    const expectedItems = new Map(ana.secureStorage.items)
    const phone = restartPhone(ana, { secureStorage: { ...ana.secureStorage, getItem } })

    await expect(phone.openRound()).rejects.toHaveProperty('code', 'secure_storage_unavailable')
    expect(ana.secureStorage.items).toEqual(expectedItems)
  })

  it('is created once when two actions need it at the same time', async () => {
    const phone = createPhone()

    const [first, second] = await Promise.all([phone.openRound(), phone.openRound()])

    expect(second.members).toEqual(first.members)
  })
})

describe('a round whose key is lost', () => {
  it('stays readable, apart from the own answers', async () => {
    const { ana, roundId } = await createSealedRound()
    const phone = restartWithoutKey(ana)

    expect(await phone.getRound(roundId)).toMatchObject({
      state: 'sealed',
      isKeyLost: true,
      outcome: { result: { totals: EXPECTED_TOTALS } },
    })
    expect(await phone.client.getOwnAnswers(roundId)).toBeNull()
  })

  it('has no next action, and can be deleted', async () => {
    const { ana, roundId } = await createOpenRound()

    expect(await restartWithoutKey(ana).syncRound(roundId)).toMatchObject({
      nextAction: undefined,
      canDelete: true,
    })
  })

  it('sends no request', async () => {
    const { ana, roundId } = await createOpenRound()
    const phone = restartWithoutKey(ana)

    await phone.syncRound(roundId)

    expect(phone.requests).toEqual([])
  })

  it('takes no answers under a new key', async () => {
    const { ana, roundId } = await createOpenRound()
    const phone = restartWithoutKey(ana)
    await phone.openRound()

    await expect(phone.commitAnswers(roundId, ANA)).rejects.toHaveProperty('code', 'key_lost')
  })

  it('cannot be joined again', async () => {
    const { ben, round } = await createOpenRound()

    await expect(
      restartWithoutKey(ben).client.findInvitation(round.joinCode),
    ).rejects.toHaveProperty('code', 'key_lost')
  })

  it('cannot be joined again after it is deleted', async () => {
    const { ben, round } = await createOpenRound()
    const { client } = restartWithoutKey(ben)
    await client.deleteRound(round.id)

    await expect(
      client.joinRound({ joinCode: round.joinCode, displayName: 'Benny' }),
    ).rejects.toHaveProperty('code', 'key_lost')
  })
})

describe('a reinstall with the same key', () => {
  it('skips the answers if the member had committed', async () => {
    const { ana, round } = await createAnsweredRound()
    const phone = reinstallApp(ana)

    await phone.client.findInvitation(round.joinCode)

    expect(await phone.getRound(round.id)).toMatchObject({
      answerStatus: 'committed',
      nextAction: undefined,
      canRecommit: false,
    })
  })

  it('publishes the partial sum without grades after the deadline', async () => {
    const { ana, ben, carla, round } = await createClosedRound()
    await ana.syncRound(round.id)
    await ben.syncRound(round.id)
    const phone = reinstallApp(carla)

    await phone.client.findInvitation(round.joinCode)

    expect((await phone.syncRound(round.id)).outcome).toMatchObject({
      result: { totals: EXPECTED_TOTALS },
      invalidGradesCount: 1,
    })
  })

  it('keeps grades that the earlier install had published', async () => {
    const { ana, ben, carla, round } = await createClosedRound()
    carla.setInterceptor(dropRequests('POST partials'))
    for (const phone of [ana, ben, carla]) await phone.syncRound(round.id)
    const phone = reinstallApp(carla)

    await phone.client.findInvitation(round.joinCode)

    expect((await phone.syncRound(round.id)).outcome?.invalidGradesCount).toBe(0)
  })

  it('recovers the own capacity from the own commitment', async () => {
    const { carla, round } = await createClosedRound()
    const phone = reinstallApp(carla)

    await phone.client.findInvitation(round.joinCode)
    await phone.syncRound(round.id)

    expect(await phone.client.getOwnAnswers(round.id)).toEqual({
      capacity: CARLA.capacity,
      gradeByOptionId: {},
    })
  })

  it('gets a sealed record back without a second reveal', async () => {
    const { ana, round } = await createSealedRound()
    const phone = reinstallApp(ana)

    await phone.client.findInvitation(round.joinCode)

    expect((await phone.syncRound(round.id)).record).toEqual((await ana.getRound(round.id)).record)
    expectNoReveal(phone)
  })
})
