import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { MAX_BATCH_LENGTH } from '../src/storage/read-decisions'
import { createPhone, restartPhone, waitUntil, type Phone } from './support/phone'
import { createOpenRound, editStoredText } from './support/rounds'

/** Resolves to the IDs of the new drafts, each of which is `batchFraction` of a batch long. */
async function addLongDrafts({ client }: Phone, draftCount: number, batchFraction: number) {
  const fields = {
    title: 'x'.repeat(MAX_BATCH_LENGTH * batchFraction),
    periodMonths: 1,
    currency: 'USD',
  }
  const drafts = await Promise.all(
    Array.from({ length: draftCount }, () => client.createDraft(fields)),
  )
  return drafts.map(({ id }) => id)
}

/** Resolves once the load has parsed its first batch. It continues after `resumeLoad`. */
async function restartWithPausedLoad(phone: Phone) {
  let resumeLoad = () => {}
  const pause = new Promise<void>((resolve) => (resumeLoad = resolve))
  const yieldToEventLoop = vi.fn(() => pause)
  const createWebSocket = vi.fn(() => ({ close: () => {} }) as unknown as WebSocket)
  const restartedPhone = restartPhone(phone, { yieldToEventLoop, createWebSocket })

  void restartedPhone.client.listDecisions()
  await waitUntil(() => expect(yieldToEventLoop).toHaveBeenCalled())
  return { ...restartedPhone, resumeLoad }
}

describe('loading the stored decisions', () => {
  it.each([
    ['never for drafts that fit one batch', 4, 0.2, 0],
    ['between batches', 6, 0.4, 2],
    ['between drafts that are longer than a batch', 2, 1.5, 1],
  ])('yields %s', async (_, draftCount, batchFraction, expectedYieldCount) => {
    const phone = createPhone()
    await addLongDrafts(phone, draftCount, batchFraction)
    const yieldToEventLoop = vi.fn(async () => {})

    await restartPhone(phone, { yieldToEventLoop }).client.listDecisions()

    expect(yieldToEventLoop).toHaveBeenCalledTimes(expectedYieldCount)
  })

  it('lists the decisions of every batch', async () => {
    const phone = createPhone()
    const draftIds = await addLongDrafts(phone, 5, 0.4)

    const { drafts } = await restartPhone(phone).client.listDecisions()

    expect(drafts.map(({ id }) => id).sort()).toEqual(draftIds.sort())
  })

  it('validates the entries of a later batch', async () => {
    const phone = createPhone()
    await addLongDrafts(phone, 1, 1)
    const draftId = await phone.createDraft()
    editStoredText(phone, draftId, (text) => text.replace('"title"', '"other"'))

    const { unreadableIds } = await restartPhone(phone).client.listDecisions()

    expect(unreadableIds).toEqual([draftId])
  })
})

describe('between two batches of the load', () => {
  it('a write to a decision that is not yet parsed waits, and is kept', async () => {
    const phone = createPhone()
    await addLongDrafts(phone, 1, 1)
    const draftId = await phone.createDraft()
    const { client, resumeLoad } = await restartWithPausedLoad(phone)

    const write = client.updateDraft(draftId, { title: 'Care for Dad' })
    resumeLoad()
    await write

    expect(await client.getDraft(draftId)).toHaveProperty('title', 'Care for Dad')
  })

  it('a watched round that is already parsed syncs only after the load', async () => {
    const { ana, roundId } = await createOpenRound()
    await addLongDrafts(ana, 1, 1)
    const phone = await restartWithPausedLoad(ana)
    const readDeviceKey = vi.spyOn(phone.secureStorage, 'getItem')

    onTestFinished(phone.client.watchRound(roundId))
    await new Promise((resolve) => setImmediate(resolve))

    expect(readDeviceKey).not.toHaveBeenCalled()
    phone.resumeLoad()
    await waitUntil(() => expect(phone.listRoutes()).toEqual(['GET view']))
  })
})
