import type { RoundInvitation } from '@kinpact/api'
import { MAX_RECORD_ENTRY_COUNT } from '@kinpact/protocol'
import { describe, expect, it } from 'vitest'
import { alterResponses, dropResponses, refuseRequests } from './support/interceptors'
import { advanceClockPast, getDeadline, restartPhone, type Phone } from './support/phone'
import {
  ANA,
  BEN,
  CARLA,
  createAgreedRound,
  createClosedRound,
  createDecidedRound,
  createOpenRound,
  createSealedRound,
  editStoredText,
  expectNoReveal,
  forgeDocument,
} from './support/rounds'

/** Ana reruns the round, all three commit, and the new deadline passes. */
async function closeRerun({
  ana,
  ben,
  carla,
  roundId,
}: Record<'ana' | 'ben' | 'carla', Phone> & { roundId: string }) {
  const rerun = await ana.rerunRound(roundId)
  await ben.joinRound(rerun.joinCode)
  await carla.joinRound(rerun.joinCode)
  await ana.commitAnswers(rerun.id, ANA)
  await ben.commitAnswers(rerun.id, BEN)
  await carla.commitAnswers(rerun.id, CARLA)
  advanceClockPast(rerun.deadline)
  return rerun.id
}

describe('canRunAgain', () => {
  it.each([
    ['the organizer of an open round', createOpenRound, [true, false, false]],
    ['any member of a stalled round', () => createClosedRound([]), [true, true, true]],
    [
      'nobody while the round is revealing',
      () => createClosedRound([ANA, BEN]),
      [false, false, false],
    ],
    [
      'the committed members of a decided round',
      () => createDecidedRound([ANA, BEN]),
      [true, true, false],
    ],
    [
      'an organizer who did not commit',
      () => createDecidedRound([null, BEN, CARLA]),
      [true, true, true],
    ],
    ['nobody once the round is sealed', createSealedRound, [false, false, false]],
  ])('holds for %s', async (_, createRound, expected) => {
    const { phones, roundId } = await createRound()

    const rounds = await Promise.all(phones.map((phone) => phone.syncRound(roundId)))

    expect(rounds.map(({ canRunAgain }) => canRunAgain)).toEqual(expected)
  })
})

describe('the next action', () => {
  it('is a rerun and not a signature if the record is full', async () => {
    const { ben, roundId } = await createAgreedRound()
    editStoredText(ben, roundId, (text) => {
      const stored = JSON.parse(text)
      const { record } = stored.data
      record.entries = Array.from({ length: MAX_RECORD_ENTRY_COUNT }, () => record.entries[0])
      return JSON.stringify(stored)
    })

    expect(await restartPhone(ben).getRound(roundId)).toHaveProperty('nextAction', 'run_again')
  })

  it('is not a rerun if the server has lost the round', async () => {
    const { ben, roundId } = await createAgreedRound()
    ben.setInterceptor(refuseRequests('GET view', 404, 'not_found'))

    expect(await ben.syncRound(roundId)).toHaveProperty('nextAction', undefined)
  })
})

describe('a rerun draft', () => {
  it('copies the options once for a double tap', async () => {
    const { ana, round } = await createOpenRound()

    await Promise.all([
      ana.client.createRerunDraft(round.id),
      ana.client.createRerunDraft(round.id),
    ])

    expect((await ana.client.listDecisions()).drafts).toMatchObject([
      { ...round.snapshot, previousRoundId: round.id },
    ])
  })

  it('is refused and kept if someone else replaced the round first', async () => {
    const { ana, ben, roundId } = await createClosedRound([])
    await ben.rerunRound(roundId)

    await expect(ana.rerunRound(roundId)).rejects.toHaveProperty('code', 'rerun_refused')
    expect((await ana.client.listDecisions()).drafts).toHaveLength(1)
  })

  it('leaves one open round if it gets another deadline after a lost response', async () => {
    const { ana, roundId } = await createClosedRound([])
    ana.setInterceptor(dropResponses('POST rounds'))
    await expect(ana.rerunRound(roundId)).rejects.toHaveProperty('code', 'offline')
    const { client } = restartPhone(ana)
    const { id: draftId } = await client.createRerunDraft(roundId)
    const deadline = getDeadline(5)

    await client.openRound({ draftId, displayName: 'Ana', deadline })
    await client.syncAllRounds()

    const { rounds } = await client.listDecisions()
    expect(rounds.filter(({ nextAction }) => nextAction)).toMatchObject([
      { state: 'open', deadline },
    ])
  })
})

describe('a rerun of a decided round', () => {
  it('reveals by itself if the same members committed', async () => {
    const family = await createDecidedRound()

    const { members } = await family.ana.syncRound(await closeRerun(family))

    expect(members[0]?.hasRevealed).toBe(true)
  })

  it('waits for consent if other members committed', async () => {
    const family = await createDecidedRound([ANA, BEN])

    const round = await family.carla.syncRound(await closeRerun(family))

    expect(round.pendingConsentReasons).toEqual(['members_changed'])
    expectNoReveal(family.carla)
  })

  it('waits for that consent also with a replaced round in between', async () => {
    const family = await createDecidedRound([ANA, BEN])
    const { id: roundId } = await family.ana.rerunRound(family.roundId)

    const round = await family.carla.syncRound(await closeRerun({ ...family, roundId }))

    expect(round.pendingConsentReasons).toEqual(['members_changed'])
  })

  it('cannot be joined if it conceals the earlier members', async () => {
    const { ana, ben, roundId } = await createDecidedRound()
    const { joinCode } = await ana.rerunRound(roundId)
    ben.setInterceptor(
      alterResponses<RoundInvitation>('GET by-code', ({ round }) =>
        forgeDocument(round, { previousMemberKeys: undefined }, ana),
      ),
    )

    await expect(ben.client.findInvitation(joinCode)).rejects.toHaveProperty(
      'code',
      'invalid_round',
    )
  })
})
