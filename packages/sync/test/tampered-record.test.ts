import type { RecordEntry, RoundView } from '@kinpact/api'
import { describe, expect, it } from 'vitest'
import type { RecordFlag } from '../src'
import { alterResponses, dropAllRequests, refuseRequests } from './support/interceptors'
import { restartPhone, type Phone } from './support/phone'
import {
  createAgreedRound,
  createDecidedRound,
  createSealedRound,
  editStoredText,
  forgeDocument,
  readKeyPair,
} from './support/rounds'

/** `alter` also gets Ana's phone, for entries that she signs in collusion with the server. */
type Alteration = [
  title: string,
  expected: RecordFlag[],
  alter: (entries: RecordEntry[], ana: Phone) => unknown,
]

const OTHER_TIME = '2020-01-01T00:00:00.000Z'

function alterEntries(alter: (entries: RecordEntry[]) => unknown) {
  return alterResponses<{ entries: RecordEntry[] }>('GET records', ({ entries }) => alter(entries))
}

function alterSecondEntry(entries: RecordEntry[]) {
  entries[1]!.createdAt = OTHER_TIME
}

function swapSecondAndThird(entries: RecordEntry[]) {
  entries.splice(1, 2, entries[2]!, entries[1]!)
}

describe('a phone that fetches a tampered record', () => {
  /** The server holds the agreement and two signatures. Carla holds no entry. */
  async function createPartlySignedRound() {
    const family = await createDecidedRound()
    await family.ana.startSigning(family.roundId)
    await family.ana.signRecord(family.roundId)
    await family.ben.signRecord(family.roundId)
    return family
  }

  it.each<Alteration>([
    ['an altered entry', [{ seq: 2, cause: 'invalid_signature' }], alterSecondEntry],
    [
      'an entry with an added field',
      [{ seq: 2, cause: 'invalid_signature' }],
      (entries) => Object.assign(entries[1]!.body, { text: 'Added' }),
    ],
    ['reordered entries', [{ seq: 2, cause: 'broken_chain' }], swapSecondAndThird],
    ['a gap', [{ seq: 2, cause: 'broken_chain' }], (entries) => entries.splice(1, 1)],
    ['a withheld last entry', [{ seq: 3, cause: 'missing_on_server' }], (entries) => entries.pop()],
    [
      'a second signature of one member',
      [{ seq: 3, cause: 'signer_not_allowed' }],
      (entries, ana) => forgeDocument(entries[2]!, { signerKey: readKeyPair(ana).publicKey }, ana),
    ],
  ])('flags %s, and keeps only the entries before', async (_, expected, alter) => {
    const { ana, carla, roundId } = await createPartlySignedRound()
    carla.setInterceptor(alterEntries((entries) => alter(entries, ana)))

    const { record } = await carla.syncRound(roundId)

    expect(record.flags).toEqual(expected)
    expect(record.entries).toHaveLength(expected[0]!.seq - 1)
  })

  it('signs nothing while the record is flagged', async () => {
    const { carla, roundId } = await createPartlySignedRound()
    carla.setInterceptor(alterEntries(alterSecondEntry))

    expect(await carla.syncRound(roundId)).toMatchObject({
      isRecordFlagged: true,
      signingStatus: 'unavailable',
      canAddCorrection: false,
    })
  })

  it('goes on once the server serves the originals', async () => {
    const { carla, roundId } = await createPartlySignedRound()
    carla.setInterceptor(alterEntries(alterSecondEntry))
    await carla.syncRound(roundId)

    carla.setInterceptor(undefined)

    expect(await carla.signRecord(roundId)).toMatchObject({
      state: 'sealed',
      isRecordFlagged: false,
    })
  })

  it('does not believe that a round is sealed without every signature', async () => {
    const { carla, roundId } = await createPartlySignedRound()
    carla.setInterceptor(alterResponses<RoundView>('GET view', (view) => (view.state = 'sealed')))

    expect(await carla.syncRound(roundId)).toHaveProperty('state', 'decided')
  })
})

describe('a phone that already holds the record', () => {
  it.each<Alteration>([
    ['nothing in an intact record', [], () => {}],
    ['an altered entry', [{ seq: 2, cause: 'differs_from_copy' }], alterSecondEntry],
    [
      'a withheld entry',
      [{ seq: 2, cause: 'missing_on_server' }],
      (entries) => entries.splice(1, 1),
    ],
    [
      'reordered entries',
      [
        { seq: 2, cause: 'differs_from_copy' },
        { seq: 3, cause: 'differs_from_copy' },
      ],
      swapSecondAndThird,
    ],
  ])('flags %s in an audit, and keeps its copy', async (_, expected, alter) => {
    const { ana, ben, roundId } = await createSealedRound()
    const { entries } = (await ben.getRound(roundId)).record
    ben.setInterceptor(alterEntries((serverEntries) => alter(serverEntries, ana)))

    await ben.client.auditRecord(roundId)

    expect(await ben.syncRound(roundId)).toMatchObject({
      state: 'sealed',
      record: { entries, flags: expected },
    })
  })

  it('flags a truncated record without an audit', async () => {
    const { ben, roundId } = await createSealedRound()
    const alterView = alterResponses<RoundView>('GET view', (view) => view.recordCount--)
    const truncateEntries = alterEntries((entries) => entries.pop())
    ben.setInterceptor((request, forward) =>
      alterView(request, () => truncateEntries(request, forward)),
    )

    expect((await ben.syncRound(roundId)).record.flags).toEqual([
      { seq: 4, cause: 'missing_on_server' },
    ])
  })

  it('keeps its copy when the server has lost the whole round', async () => {
    const { ben, roundId } = await createAgreedRound()
    ben.setInterceptor(refuseRequests('GET view', 404, 'not_found'))

    expect(await ben.syncRound(roundId)).toMatchObject({
      verificationFailure: 'round_changed',
      record: { entries: { length: 1 }, flags: [{ seq: 1, cause: 'missing_on_server' }] },
    })
  })

  it('completes an offline audit with the next sync', async () => {
    const { ben, roundId } = await createSealedRound()
    ben.setInterceptor(dropAllRequests)
    await ben.client.auditRecord(roundId)

    ben.setInterceptor(alterEntries(alterSecondEntry))

    expect(await ben.syncRound(roundId)).toHaveProperty('isRecordFlagged', true)
  })

  it.each([
    ['an entry', 3, '"seq":3', '"seq":9'],
    ['the last entry', 4, '"seq":4', '"seq":9'],
    ['the round document', 1, '"periodMonths":12', '"periodMonths":24'],
  ])(
    'flags %s that changed in its own storage, also offline',
    async (_, seq, original, altered) => {
      const { ben, roundId } = await createSealedRound()
      editStoredText(ben, roundId, (text) => text.replace(original, altered))
      const phone = restartPhone(ben)
      phone.setInterceptor(dropAllRequests)

      await phone.client.auditRecord(roundId)

      expect((await phone.getRound(roundId)).record.flags).toEqual([{ seq, cause: 'broken_chain' }])
    },
  )
})
