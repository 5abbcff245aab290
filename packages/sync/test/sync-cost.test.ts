import type * as Curves from '@noble/curves/ed25519.js'
import { describe, expect, it, vi } from 'vitest'
import { createMemorySecureStorage, createMemoryStorage } from '../src/testing'
import { dropResponses } from './support/interceptors'
import { createPhone, restartPhone } from './support/phone'
import {
  createAgreedRound,
  createClosedRound,
  createOpenRound,
  createSealedRound,
} from './support/rounds'

const operations = vi.hoisted((): string[] => [])

vi.mock('@noble/curves/ed25519.js', async (importOriginal) => {
  const { ed25519, x25519, ...otherExports } = await importOriginal<typeof Curves>()
  const logCalls =
    (name: string, operation: (...parameters: never[]) => unknown) =>
    (...parameters: never[]) => {
      operations.push(name)
      return operation(...parameters)
    }
  return {
    ...otherExports,
    ed25519: {
      ...ed25519,
      getPublicKey: logCalls('derive_public_key', ed25519.getPublicKey),
      sign: logCalls('sign', ed25519.sign),
      verify: logCalls('verify', ed25519.verify),
    },
    x25519: { ...x25519, getSharedSecret: logCalls('agree_key', x25519.getSharedSecret) },
  }
})

async function countOperations(action: () => Promise<unknown>) {
  operations.length = 0
  await action()
  const counts: Record<string, number> = {}
  for (const name of operations) counts[name] = (counts[name] ?? 0) + 1
  return counts
}

describe('curve operations', () => {
  it('are not needed to read rounds after a restart', async () => {
    const { ana, roundId } = await createSealedRound()

    const counts = await countOperations(() => {
      const { client } = restartPhone(ana)
      return Promise.all([
        client.listDecisions(),
        client.getRound(roundId),
        client.getOwnAnswers(roundId),
      ])
    })

    expect(counts).toEqual({})
  })

  it('are two verifications and two signatures from the last partial sum to the result', async () => {
    const { ben, phones, roundId } = await createClosedRound()
    for (const phone of phones) await phone.syncRound(roundId)

    expect(await countOperations(() => restartPhone(ben).syncRound(roundId))).toEqual({
      sign: 2,
      verify: 2,
    })
  })

  it('skip the own documents in a reveal', async () => {
    const { ben, roundId } = await createClosedRound()

    expect(await countOperations(() => restartPhone(ben).syncRound(roundId))).toHaveProperty(
      'verify',
      2,
    )
  })

  it('skip the key agreements of the commit in a reveal', async () => {
    const { ben, roundId } = await createClosedRound()

    expect(await countOperations(() => restartPhone(ben).syncRound(roundId))).toHaveProperty(
      'agree_key',
      1,
    )
  })

  it('skip an own entry whose response was lost', async () => {
    const { ben, roundId } = await createAgreedRound()
    ben.setInterceptor(dropResponses('POST records'))

    const counts = await countOperations(() =>
      ben.signRecord(roundId).then(() => ben.syncRound(roundId)),
    )

    expect(await ben.getRound(roundId)).toHaveProperty('signingStatus', 'signed')
    expect(counts).not.toHaveProperty('verify')
  })

  it('are only the request signatures in an audit', async () => {
    const { ana, roundId } = await createSealedRound()

    expect(await countOperations(() => restartPhone(ana).client.auditRecord(roundId))).toEqual({
      sign: 2,
    })
  })

  it('each follow a yield to the event loop', async () => {
    const { ana, ben, carla, roundId } = await createClosedRound()
    await ben.syncRound(roundId)
    await carla.syncRound(roundId)
    const phone = restartPhone(ana, { yieldToEventLoop: async () => void operations.push('yield') })

    const counts = await countOperations(() => phone.syncRound(roundId))

    expect(counts.verify).toBe(6)
    expect(
      operations.filter((name, index) => name !== 'yield' && operations[index - 1] !== 'yield'),
    ).toEqual([])
  })

  it('report their progress, and clear it at the end', async () => {
    const { carla, roundId } = await createClosedRound()
    const reports: unknown[] = []
    carla.client.subscribe(({ type }) => {
      if (type === 'sync_status_changed') reports.push(carla.client.getSyncStatus().progress)
    })

    await carla.syncRound(roundId)

    expect(reports).toEqual([
      { roundId, completedCount: 0, totalCount: 2 },
      { roundId, completedCount: 1, totalCount: 2 },
      undefined,
    ])
  })
})

describe.each([
  ['an open', createOpenRound],
  ['a revealing', () => createClosedRound()],
  ['a sealed', createSealedRound],
])('a refetch of %s round with nothing new', (_, createRound) => {
  async function restartSyncedPhone() {
    const { ana, roundId } = await createRound()
    await ana.syncRound(roundId)
    return { phone: restartPhone(ana), roundId }
  }

  it('is one request and no verification', async () => {
    const { phone, roundId } = await restartSyncedPhone()

    expect(await countOperations(() => phone.syncRound(roundId))).toEqual({ sign: 1 })
    expect(phone.listRoutes()).toEqual(['GET view'])
  })

  it('changes no object and emits no event', async () => {
    const { phone, roundId } = await restartSyncedPhone()
    const round = await phone.getRound(roundId)

    expect(await phone.syncRound(roundId)).toBe(round)
    expect(phone.events).toEqual([])
  })
})

describe('the client', () => {
  it('reads no storage until it is asked', async () => {
    const [storage, secureStorage] = [createMemoryStorage(), createMemorySecureStorage()]
    const reads = [
      vi.spyOn(storage, 'getItem'),
      vi.spyOn(storage, 'getAllKeys'),
      vi.spyOn(secureStorage, 'getItem'),
    ]

    createPhone('Ana', { storage, secureStorage })
    await new Promise((resolve) => setImmediate(resolve))

    for (const read of reads) expect(read).not.toHaveBeenCalled()
  })

  it('merges simultaneous syncs of one round', async () => {
    const { ana, roundId } = await createOpenRound()
    const phone = restartPhone(ana)

    await Promise.all(Array.from({ length: 10 }, () => phone.syncRound(roundId)))

    expect(phone.listRoutes()).toEqual(['GET view'])
  })

  it('keeps no commitment once the set is verified', async () => {
    const { ana, roundId } = await createClosedRound()

    await ana.syncRound(roundId)

    expect([...ana.storage.items.values()].join()).not.toContain('ciphertext')
  })
})
