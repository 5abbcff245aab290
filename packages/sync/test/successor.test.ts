import type { RoundView } from '@kinpact/api'
import { describe, expect, it, onTestFinished } from 'vitest'
import {
  alterResponses,
  dropAllRequests,
  dropRequests,
  refuseRequests,
} from './support/interceptors'
import { advanceClockPast, reinstallApp, restartPhone, waitUntil } from './support/phone'
import {
  createAgreedRound,
  createDecidedRound,
  createOpenRound,
  editStoredText,
} from './support/rounds'

/** Ana has replaced the round, and Ben has been offered its successor. */
async function createReplacedRound() {
  const family = await createOpenRound()
  const successor = await family.ana.rerunRound(family.roundId)
  await family.ben.syncRound(family.roundId)
  return { ...family, successor }
}

describe('a replaced round', () => {
  it('offers its successor', async () => {
    const { ana, ben, roundId } = await createOpenRound()

    const { joinCode } = await ana.rerunRound(roundId)

    expect(await ben.syncRound(roundId)).toMatchObject({
      stalledReason: 'replaced',
      successor: { joinCode },
      nextAction: 'join_successor',
      canDelete: true,
    })
  })

  it('links to its successor once that is joined', async () => {
    const { ana, ben, roundId } = await createOpenRound()
    const rerun = await ana.rerunRound(roundId)
    await ben.syncRound(roundId)

    await ben.client.joinSuccessor(roundId)

    expect(ben.events.at(-1)).toEqual({ type: 'decision_changed', id: roundId })
    expect(await ben.getRound(roundId)).toMatchObject({
      successor: { roundId: rerun.id },
      nextAction: undefined,
    })
  })

  it('passes the display name to its successor', async () => {
    const { ana, ben, roundId } = await createOpenRound()
    await ana.rerunRound(roundId)
    await ben.syncRound(roundId)

    const successorId = await ben.client.joinSuccessor(roundId)

    expect((await ben.getRound(successorId)).members[1]).toMatchObject({
      displayName: 'Ben',
      isSelf: true,
    })
  })

  it('passes no answers to its successor', async () => {
    const { ana, ben, roundId } = await createDecidedRound()
    await ana.rerunRound(roundId)
    await ben.syncRound(roundId)

    const successorId = await ben.client.joinSuccessor(roundId)

    expect(await ben.client.getAnswerDraft(successorId)).toBeNull()
  })

  it('discards a queued signature and says why', async () => {
    const { ana, ben, roundId } = await createAgreedRound()
    ben.setInterceptor(dropAllRequests)
    await ben.signRecord(roundId)

    await ana.rerunRound(roundId)

    const { record } = await restartPhone(ben).syncRound(roundId)
    expect(record.discardedEntries).toEqual([
      { body: { kind: 'signature' }, cause: 'round_replaced' },
    ])
  })

  it('refuses an unrelated round as its successor', async () => {
    const { ana, ben, roundId } = await createOpenRound()
    const { joinCode } = await ana.openRound()
    ben.setInterceptor(
      alterResponses<RoundView>('GET view', (view) => (view.nextJoinCode = joinCode)),
    )
    await ben.syncRound(roundId)

    await expect(ben.client.joinSuccessor(roundId)).rejects.toHaveProperty('code', 'invalid_round')
  })
})

describe('the offer of a successor', () => {
  it('ends when the successor passes its deadline', async () => {
    const { ben, roundId, successor } = await createReplacedRound()

    advanceClockPast(successor.deadline)

    expect(await ben.syncRound(roundId)).toMatchObject({
      nextAction: undefined,
      successor: { isClosed: true },
    })
  })

  it('ends when the successor is replaced in turn', async () => {
    const { ana, ben, roundId, successor } = await createReplacedRound()

    await ana.rerunRound(successor.id)

    expect(await ben.syncRound(roundId)).toHaveProperty('nextAction', undefined)
  })

  it('ends by automatic sync alone', async () => {
    const { ben, roundId, successor } = await createReplacedRound()
    advanceClockPast(successor.deadline)
    const phone = restartPhone(ben)

    onTestFinished(phone.client.startAutomaticSync())

    await waitUntil(async () =>
      expect(await phone.getRound(roundId)).toHaveProperty('nextAction', undefined),
    )
  })

  it.each(['closed', 'member_limit_reached'])('ends when joining fails with %s', async (code) => {
    const { ben, roundId } = await createReplacedRound()
    ben.setInterceptor(refuseRequests('POST members', 409, code))

    await expect(ben.client.joinSuccessor(roundId)).rejects.toHaveProperty('cause.code', code)

    expect(await restartPhone(ben).getRound(roundId)).toHaveProperty('nextAction', undefined)
  })

  it('stays after a network failure', async () => {
    const { ben, roundId } = await createReplacedRound()
    ben.setInterceptor(dropRequests('GET by-code'))

    await expect(ben.client.joinSuccessor(roundId)).rejects.toHaveProperty('code', 'offline')

    expect(await ben.syncRound(roundId)).toHaveProperty('nextAction', 'join_successor')
  })

  it('stays after the deadline for a member of the successor who reinstalled', async () => {
    const { ben, round, successor } = await createReplacedRound()
    await ben.client.joinSuccessor(round.id)
    advanceClockPast(successor.deadline)
    const phone = reinstallApp(ben)

    await phone.client.findInvitation(round.joinCode)

    expect(await phone.syncRound(round.id)).toHaveProperty('nextAction', 'join_successor')
  })

  it('is not made without a join code', async () => {
    const { ana, ben, roundId } = await createOpenRound()
    await ana.rerunRound(roundId)

    ben.setInterceptor(alterResponses<RoundView>('GET view', (view) => delete view.nextJoinCode))

    expect(await ben.syncRound(roundId)).toHaveProperty('nextAction', undefined)
  })

  it('costs no further look-up once it has ended', async () => {
    const { ben, roundId, successor } = await createReplacedRound()
    advanceClockPast(successor.deadline)
    await ben.syncRound(roundId)
    const phone = restartPhone(ben)

    await phone.syncRound(roundId)

    expect(phone.listRoutes()).toEqual(['GET view'])
  })
})

describe('a successor that was joined', () => {
  /** The successor has stalled, so Ben may delete it. */
  async function joinStalledSuccessor() {
    const family = await createReplacedRound()
    await family.ben.client.joinSuccessor(family.roundId)
    advanceClockPast(family.successor.deadline)
    await family.ben.client.syncAllRounds()
    return family
  }

  const removeSuccessorStatus = (text: string) => text.replace(',"successorStatus":"joined"', '')

  it('is not offered again after it is deleted', async () => {
    const { ben, roundId, successor } = await joinStalledSuccessor()

    await ben.client.deleteRound(successor.id)

    expect(await restartPhone(ben).getRound(roundId)).toHaveProperty('nextAction', undefined)
  })

  it('announces the replaced round when it is deleted', async () => {
    const { ben, roundId, successor } = await joinStalledSuccessor()
    await ben.getRound(roundId)

    await ben.client.deleteRound(successor.id)

    expect(ben.events.at(-1)).toEqual({ type: 'decision_changed', id: roundId })
  })

  it('is recognized by its tombstone if the replaced round has no successorStatus', async () => {
    const { ben, roundId, successor } = await joinStalledSuccessor()
    await ben.client.deleteRound(successor.id)
    editStoredText(ben, roundId, removeSuccessorStatus)
    const phone = restartPhone(ben)

    expect(await phone.syncRound(roundId)).toHaveProperty('nextAction', undefined)
    expect(phone.listRoutes()).toContain('GET by-code')
  })

  it('is recognized by its unreadable entry', async () => {
    const { ben, roundId, successor } = await joinStalledSuccessor()
    editStoredText(ben, successor.id, (text) => text.slice(0, 50))
    editStoredText(ben, roundId, removeSuccessorStatus)
    const phone = restartPhone(ben)

    expect(await phone.syncRound(roundId)).toHaveProperty('nextAction', undefined)
    expect(phone.listRoutes()).toContain('GET by-code')
  })
})
