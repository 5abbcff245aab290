import { verifyRecordExport } from '@kinpact/protocol'
import { createAnswers } from '@kinpact/simulation'
import { describe, expect, it, vi } from 'vitest'
import { createMemorySecureStorage, createMemoryStorage } from '../src/testing'
import version1 from './fixtures/storage-version-1.json'
import { dropAllRequests } from './support/interceptors'
import { advanceClockPast, createPhone, getDeadline, restartPhone } from './support/phone'
import {
  ANA,
  createClosedRound,
  createOpenRound,
  createSealedRound,
  editStoredText,
  EXPECTED_TOTALS,
  getStorageKey,
} from './support/rounds'

describe('storage of format version 1', () => {
  function openFixture() {
    return createPhone('Ana', {
      storage: createMemoryStorage(version1.storage),
      secureStorage: createMemorySecureStorage(version1.secureStorage),
      clock: { now: () => version1.deviceTime },
    }).client
  }

  it('lists its draft and its rounds', async () => {
    expect(await openFixture().listDecisions()).toMatchObject({
      drafts: [{ title: 'Care for Mom after the fall', options: { length: 3 } }],
      rounds: [
        { state: 'open', answerStatus: 'queued' },
        { state: 'revealing', hasQueuedWrites: true },
        { state: 'sealed', hasQueuedWrites: true },
      ],
      unreadableIds: [],
    })
  })

  it('decrypts the own answers', async () => {
    const answers = await openFixture().getOwnAnswers(version1.sealedRoundId)

    expect(answers?.capacity).toEqual({ money: 900_00, days: 5, room: true })
  })

  it('exports a record that verifies', async () => {
    const file = await openFixture().exportRecord(version1.sealedRoundId)

    expect(verifyRecordExport(file)).toMatchObject({ ok: true, isSealed: true })
  })
})

describe.each([
  ['a truncated entry', (text: string) => text.slice(0, 50)],
  ['an entry of a newer format', (text: string) => text.replace('"version":1', '"version":2')],
  ['an entry that lacks a field', (text: string) => text.replace('"title"', '"other"')],
])('%s', (_, corrupt) => {
  async function restartWithUnreadableDraft() {
    const phone = createPhone()
    const [unreadableId, readableId] = [await phone.createDraft(), await phone.createDraft()]
    editStoredText(phone, unreadableId, corrupt)
    return { ...restartPhone(phone), unreadableId, readableId }
  }

  it('is flagged without hiding the other decisions', async () => {
    const { client, unreadableId, readableId } = await restartWithUnreadableDraft()

    expect(await client.listDecisions()).toMatchObject({
      drafts: [{ id: readableId }],
      unreadableIds: [unreadableId],
    })
  })

  it('is never removed', async () => {
    const { client, storage, unreadableId } = await restartWithUnreadableDraft()

    await expect(client.deleteDraft(unreadableId)).rejects.toHaveProperty(
      'code',
      'unreadable_decision',
    )
    expect(storage.items.has(getStorageKey(unreadableId))).toBe(true)
  })
})

describe('a failing storage', () => {
  it('rejects a write and keeps showing the stored state', async () => {
    const { ana, round } = await createOpenRound()
    vi.spyOn(ana.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full.'))

    const commit = ana.client.commitAnswers(round.id, createAnswers(round, ANA))

    await expect(commit).rejects.toHaveProperty('code', 'storage_failed')
    expect(await ana.getRound(round.id)).toEqual(await restartPhone(ana).getRound(round.id))
  })

  it('shows in the sync status', async () => {
    const { ana, roundId } = await createOpenRound()
    vi.spyOn(ana.storage, 'setItem').mockRejectedValue(new Error('Disk full.'))

    await ana.syncRound(roundId)

    expect(ana.client.getSyncStatus().failure).toBe('storage_failed')
  })

  it('is read again after a failed load', async () => {
    const phone = createPhone()
    await phone.createDraft()
    vi.spyOn(phone.storage, 'multiGet').mockRejectedValueOnce(new Error('Database busy.'))
    const { client } = restartPhone(phone)

    await expect(client.listDecisions()).rejects.toHaveProperty('code', 'storage_failed')
    expect((await client.listDecisions()).drafts).toHaveLength(1)
  })
})

describe('a kill between two writes', () => {
  it('leaves no draft beside the round that it opened', async () => {
    const phone = createPhone()
    const input = {
      draftId: await phone.createDraft(),
      displayName: 'Ana',
      deadline: getDeadline(2),
    }
    vi.spyOn(phone.storage, 'removeItem').mockRejectedValueOnce(new Error('Killed.'))
    await expect(phone.client.openRound(input)).rejects.toHaveProperty('code', 'storage_failed')

    const decisions = await restartPhone(phone).client.listDecisions()

    expect(decisions).toMatchObject({ drafts: [], rounds: [{ state: 'open' }] })
  })

  it('lets a reveal finish with one write per start', async () => {
    const { ana, ben, carla, roundId } = await createClosedRound()
    await ben.syncRound(roundId)
    await carla.syncRound(roundId)

    for (let startCount = 0; startCount < 8; startCount++) {
      const setItem = vi
        .fn()
        .mockImplementationOnce(ana.storage.setItem)
        .mockRejectedValue(new Error('Killed.'))
      await restartPhone(ana, { storage: { ...ana.storage, setItem } }).syncRound(roundId)
    }

    const { outcome } = await restartPhone(ana).getRound(roundId)
    expect(outcome?.result.totals).toEqual(EXPECTED_TOTALS)
  })
})

describe('private answers', () => {
  const answerDraft = { moneyText: '8,765,432.10', days: 5, room: true, gradeByOptionId: {} }
  const corruptSecrets = (text: string) => text.replace('"encryptedSecrets":"', '$&AAAA')

  it('survive a restart before they are committed', async () => {
    const { ana, roundId } = await createOpenRound()

    await ana.client.saveAnswerDraft(roundId, answerDraft)

    expect(await restartPhone(ana).client.getAnswerDraft(roundId)).toEqual(answerDraft)
  })

  it('are encrypted as a draft', async () => {
    const { ana, roundId } = await createOpenRound()

    await ana.client.saveAnswerDraft(roundId, answerDraft)

    expect([...ana.storage.items.values()].join()).not.toContain(answerDraft.moneyText)
  })

  it('are encrypted in the outbox', async () => {
    const { ana, roundId } = await createOpenRound()
    ana.setInterceptor(dropAllRequests)

    await ana.commitAnswers(roundId, { ...ANA, capacity: { ...ANA.capacity, money: 876543210987 } })

    expect([...ana.storage.items.values()].join()).not.toMatch(/876543210987|Excellent|"salt"/)
  })

  it('are asked for again if they are corrupt before they are sent', async () => {
    const { ana, roundId } = await createOpenRound()
    ana.setInterceptor(dropAllRequests)
    await ana.commitAnswers(roundId, ANA)

    editStoredText(ana, roundId, corruptSecrets)

    expect(await restartPhone(ana).syncRound(roundId)).toHaveProperty('nextAction', 'answer')
  })

  it('are recovered from the commitment if they are corrupt before the reveal', async () => {
    const { ana, round } = await createClosedRound()
    advanceClockPast(round.revealWindowEnd)
    await ana.syncRound(round.id)
    editStoredText(ana, round.id, corruptSecrets)
    const restartedAna = restartPhone(ana)

    const { members } = await restartedAna.revealAnswers(round.id)

    expect(members[0]?.hasRevealed).toBe(true)
    expect(await restartedAna.client.getOwnAnswers(round.id)).toHaveProperty(
      'capacity',
      ANA.capacity,
    )
  })
})

describe('deleteRound', () => {
  it('removes the title, the names and the answers of a sealed round', async () => {
    const { ana, roundId } = await createSealedRound()

    await ana.client.deleteRound(roundId)

    expect(await restartPhone(ana).client.getRound(roundId)).toBeNull()
    expect([...ana.storage.items.values()].join()).not.toMatch(/Care for|"Carla"|encryptedSecrets/)
  })

  it('refuses a round that still needs this member', async () => {
    const { ana, roundId } = await createClosedRound()

    await expect(ana.client.deleteRound(roundId)).rejects.toHaveProperty(
      'code',
      'action_unavailable',
    )
  })
})
