import { SAMPLE_DECISION } from '@kinpact/simulation'
import { describe, expect, it } from 'vitest'
import { advanceClockPast, createPhone, getDeadline, restartPhone } from './support/phone'

const [OPTION] = SAMPLE_DECISION.options

async function createPhoneWithDraft() {
  const phone = createPhone()
  const draftId = await phone.createDraft()
  const getDraft = async () => (await phone.client.getDraft(draftId))!
  return { phone, client: phone.client, draftId, getDraft }
}

describe('drafts', () => {
  it('need no request and no device key', async () => {
    const { phone } = await createPhoneWithDraft()

    expect(phone.requests).toEqual([])
    expect(phone.secureStorage.items.size).toBe(0)
  })

  it('keep incomplete fields as typed across a restart', async () => {
    const { phone, draftId } = await createPhoneWithDraft()

    await phone.client.updateDraft(draftId, { title: ' Care ', periodMonths: null })

    const draft = await restartPhone(phone).client.getDraft(draftId)
    expect(draft).toMatchObject({ title: ' Care ', periodMonths: null })
  })

  it('are listed newest first', async () => {
    const { phone, draftId } = await createPhoneWithDraft()
    advanceClockPast(getDeadline(1))

    const newerDraftId = await phone.createDraft()

    const { drafts } = await phone.client.listDecisions()
    expect(drafts.map(({ id }) => id)).toEqual([newerDraftId, draftId])
  })

  it('replace an edited option at its position', async () => {
    const { client, draftId, getDraft } = await createPhoneWithDraft()
    const { options } = await getDraft()

    await client.saveOption(draftId, { ...options[1]!, name: 'Edited' })

    expect((await getDraft()).options).toEqual(options.with(1, { ...options[1]!, name: 'Edited' }))
  })

  it('renumber the options after a deletion', async () => {
    const { client, draftId, getDraft } = await createPhoneWithDraft()

    await client.deleteOption(draftId, (await getDraft()).options[0]!.id)

    expect((await getDraft()).options).toMatchObject([
      { name: 'Move in with family', position: 0 },
      { name: 'Assisted living', position: 1 },
    ])
  })

  it('refuse a seventh option', async () => {
    const phone = createPhone()
    const draftId = await phone.createDraft({ ...SAMPLE_DECISION, options: Array(6).fill(OPTION) })

    await expect(phone.client.saveOption(draftId, OPTION)).rejects.toHaveProperty(
      'code',
      'invalid_input',
    )
  })

  it('keep every one of several simultaneous edits', async () => {
    const { client, draftId, getDraft } = await createPhoneWithDraft()

    await Promise.all([
      client.updateDraft(draftId, { title: 'Edited' }),
      client.saveOption(draftId, OPTION),
      client.updateDraft(draftId, { periodMonths: 6 }),
    ])

    expect(await getDraft()).toMatchObject({
      title: 'Edited',
      periodMonths: 6,
      options: { length: 4 },
    })
  })

  it('leave a duplicate in place when the original is deleted', async () => {
    const { client, draftId } = await createPhoneWithDraft()
    const duplicate = await client.duplicateDraft(draftId)

    await client.deleteDraft(draftId)

    expect((await client.listDecisions()).drafts).toEqual([duplicate])
  })

  it('open a round of their own when duplicated', async () => {
    const { client, draftId } = await createPhoneWithDraft()
    const duplicate = await client.duplicateDraft(draftId)
    const input = { displayName: 'Ana', deadline: getDeadline(2) }

    await client.openRound({ ...input, draftId })
    await client.openRound({ ...input, draftId: duplicate.id })

    expect((await client.listDecisions()).rounds).toMatchObject([
      { state: 'open' },
      { state: 'open' },
    ])
  })
})
