import { SAMPLE_DECISION } from '@kinpact/simulation'
import { describe, expect, it } from 'vitest'
import { dropAllRequests, dropResponses, runBeforeRequest } from './support/interceptors'
import {
  createPhone,
  getDeadline,
  restartPhone,
  setServerTime,
  type Interceptor,
  type Phone,
} from './support/phone'

async function prepareOpening() {
  const phone = createPhone()
  const input = { draftId: await phone.createDraft(), displayName: 'Ana', deadline: getDeadline(2) }
  return { phone, client: phone.client, input }
}

async function restartAfterFailedOpening(interceptor: Interceptor) {
  const { phone, input } = await prepareOpening()
  phone.setInterceptor(interceptor)
  await expect(phone.client.openRound(input)).rejects.toHaveProperty('code', 'offline')
  const restartedPhone = restartPhone(phone)
  return {
    phone: restartedPhone,
    client: restartedPhone.client,
    input,
    firstRoundId: listPostedRounds(phone)[0].id,
  }
}

function listPostedRounds(phone: Phone) {
  return phone.listBodies('POST rounds').map(({ round }) => round)
}

describe('openRound', () => {
  it('replaces the draft with an open round', async () => {
    const { client, input } = await prepareOpening()

    const roundId = await client.openRound(input)

    expect(await client.listDecisions()).toMatchObject({
      drafts: [],
      rounds: [{ id: roundId, state: 'open', deadline: input.deadline, nextAction: 'answer' }],
    })
  })

  it('normalizes typed text', async () => {
    const { phone, client, input } = await prepareOpening()
    await client.updateDraft(input.draftId, { title: ' Care\tfor Rene\u0301\u0000 ' })

    const round = await phone.getRound(await client.openRound({ ...input, displayName: ' Ana\n' }))

    expect(round).toMatchObject({
      snapshot: { title: 'Care for René' },
      members: [{ displayName: 'Ana' }],
    })
  })

  it.each([
    ['a blank title', { title: '  ' }],
    ['a title of 81 characters', { title: 'a'.repeat(81) }],
    ['a period of 61 months', { periodMonths: 61 }],
    ['an unknown currency', { currency: 'ZZZ' }],
    ['one option', { options: SAMPLE_DECISION.options.slice(0, 1) }],
  ])('refuses %s before any request', async (_, changes) => {
    const phone = createPhone()

    const opening = phone.openRound({ decision: { ...SAMPLE_DECISION, ...changes } })

    await expect(opening).rejects.toHaveProperty('code', 'invalid_input')
    expect(phone.requests).toEqual([])
  })

  it.each([0.5, 31 * 24])('refuses a deadline in %d hours', async (hourCount) => {
    const opening = createPhone().openRound({ deadline: getDeadline(hourCount) })

    await expect(opening).rejects.toHaveProperty('code', 'deadline_out_of_range')
  })

  it('posts one round for a double tap', async () => {
    const { phone, client, input } = await prepareOpening()

    const [firstId, secondId] = await Promise.all([
      client.openRound(input),
      client.openRound(input),
    ])

    expect(secondId).toBe(firstId)
    expect(listPostedRounds(phone)).toHaveLength(1)
  })

  it('keeps an edit made during the request as a rerun draft', async () => {
    const { phone, client, input } = await prepareOpening()
    phone.setInterceptor(
      runBeforeRequest('POST rounds', () => client.updateDraft(input.draftId, { title: 'Edited' })),
    )

    const roundId = await client.openRound(input)

    const { drafts } = await restartPhone(phone).client.listDecisions()
    expect(drafts).toMatchObject([{ title: 'Edited', previousRoundId: roundId }])
  })
})

describe('a retry of openRound', () => {
  it('opens the edited draft if the first request never arrived', async () => {
    const { phone, client, input, firstRoundId } = await restartAfterFailedOpening(dropAllRequests)
    await client.updateDraft(input.draftId, { title: 'Edited' })

    await client.openRound(input)

    expect(listPostedRounds(phone)).toMatchObject([
      { id: firstRoundId, snapshot: { title: 'Edited' } },
    ])
  })

  it('returns the same round after a lost response, also close to the deadline', async () => {
    const { client, input, firstRoundId } = await restartAfterFailedOpening(
      dropResponses('POST rounds'),
    )
    setServerTime(input.deadline, -60_000)

    expect(await client.openRound(input)).toBe(firstRoundId)
  })

  it('replaces the unseen round if the draft was edited after a lost response', async () => {
    const { phone, client, input, firstRoundId } = await restartAfterFailedOpening(
      dropResponses('POST rounds'),
    )
    await client.updateDraft(input.draftId, { title: 'Edited' })

    await client.openRound(input)

    expect(listPostedRounds(phone).at(-1).previousRoundId).toBe(firstRoundId)
    expect(await client.listDecisions()).toMatchObject({
      drafts: [],
      rounds: [{ snapshot: { title: 'Edited' } }],
    })
  })

  it('applies another deadline after a lost response', async () => {
    const { client, input } = await restartAfterFailedOpening(dropResponses('POST rounds'))
    const deadline = getDeadline(48)

    await client.openRound({ ...input, deadline })

    expect((await client.listDecisions()).rounds).toMatchObject([{ state: 'open', deadline }])
  })

  it('applies another display name after a lost response', async () => {
    const { client, input } = await restartAfterFailedOpening(dropResponses('POST rounds'))

    await client.openRound({ ...input, displayName: 'Anna' })

    expect((await client.listDecisions()).rounds).toMatchObject([
      { members: [{ displayName: 'Anna' }] },
    ])
  })
})
