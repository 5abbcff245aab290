import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import vectors from '../../../server/test/protocol-vectors.json'
import {
  capacityArbitrary,
  createMembers,
  createSeededRandomBytes,
  createTestCommitment,
  roundId,
} from '../test/round-fixture'
import { findCommitmentSetFailure, hashCommitmentSet, sumReceivedShares } from './commitment-set'
import { calculateTotals, createPartialSum, findPartialSumFailure } from './partial-sum'
import { signDocument } from './signatures'

const members = createMembers(30)

/** A repeated index in `commitOrder` is a recommit. A member whose index is absent never commits. */
function commitInOrder(commitOrder, capacities) {
  const generateRandomBytes = createSeededRandomBytes(commitOrder)
  const commitmentByMember = new Map()
  for (const index of commitOrder) {
    const overrides = { capacity: capacities[index], generateRandomBytes }
    const commitment = createTestCommitment(
      members[index],
      [...commitmentByMember.keys()],
      overrides,
    )
    commitmentByMember.set(members[index], commitment)
  }
  return commitmentByMember
}

function revealPartialSums(commitmentByMember) {
  const commitments = [...commitmentByMember.values()]
  const commitmentSetHash = hashCommitmentSet(commitments)
  return Array.from(commitmentByMember.keys(), (member) => {
    expect(findCommitmentSetFailure(commitments, member.publicKey)).toBeNull()
    const shareSum = sumReceivedShares(commitments, member.publicKey, member.shareKeys)!
    return createPartialSum({ roundId, commitmentSetHash, hasGrades: true, shareSum }, member)
  })
}

describe('calculateTotals', () => {
  it('is exact for any order of commits and recommits, whoever never commits', () => {
    const capacitiesArbitrary = fc.array(capacityArbitrary, { minLength: 8, maxLength: 8 })
    const commitOrderArbitrary = fc
      .array(fc.nat(7), { maxLength: 14, size: 'max' })
      .filter((indexes) => new Set(indexes).size >= 2)

    fc.assert(
      fc.property(capacitiesArbitrary, commitOrderArbitrary, (capacities, commitOrder) => {
        const committedCapacities = capacities.filter((_, index) => commitOrder.includes(index))

        expect(calculateTotals(revealPartialSums(commitInOrder(commitOrder, capacities)))).toEqual({
          money: committedCapacities.reduce((sum, { money }) => sum + money, 0),
          days: committedCapacities.reduce((sum, { days }) => sum + days, 0),
          rooms: committedCapacities.filter(({ room }) => room).length,
        })
      }),
      { seed: 1 },
    )
  })

  it('is exact for 30 members at the largest capacity', () => {
    const capacities = members.map(() => ({ money: 999_999_999_999, days: 31, room: true }))

    expect(
      calculateTotals(revealPartialSums(commitInOrder([...members.keys()], capacities))),
    ).toEqual({
      money: 29_999_999_999_970,
      days: 930,
      rooms: 30,
    })
  })

  it.each([{ moneySum: '1999999999999' }, { daysSum: '63' }, { roomSum: '3' }])(
    'returns null when two members total %o',
    (overrides) => {
      const zeroSum = { moneySum: '0', daysSum: '0', roomSum: '0' }

      expect(calculateTotals([zeroSum, { ...zeroSum, ...overrides }])).toBeNull()
    },
  )

  it('returns null when a partial sum is missing', () => {
    expect(calculateTotals(vectors.documents.partialSums.slice(1))).toBeNull()
  })
})

describe('findPartialSumFailure', () => {
  const [partialSum] = vectors.documents.partialSums
  const expected = { roundId, commitmentSetHash: vectors.commitmentSetHash }

  it('accepts a partial sum over the same commitment set', () => {
    expect(findPartialSumFailure(partialSum, expected)).toBeNull()
  })

  it('rejects a sum that was changed after signing', () => {
    expect(findPartialSumFailure({ ...partialSum, moneySum: '1' }, expected)).toBe(
      'invalid_partial_sum',
    )
  })

  it.each([
    [{ commitmentSetHash: '0'.repeat(64) }, 'commitment_set_mismatch'],
    [{ roundId: '00000000-0000-4000-8000-000000000000' }, 'invalid_partial_sum'],
    [{ moneySum: '2305843009213693951' }, 'invalid_partial_sum'],
    [{ daysSum: '-1' }, 'invalid_partial_sum'],
    [{ roomSum: '0x1' }, 'invalid_partial_sum'],
  ])('rejects a signed partial sum with %o', (overrides, expectedFailure) => {
    const fields = { ...partialSum, ...overrides, signature: undefined }

    expect(findPartialSumFailure(signDocument(fields, vectors.members[0]), expected)).toBe(
      expectedFailure,
    )
  })
})
