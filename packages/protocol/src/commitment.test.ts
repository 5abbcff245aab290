import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  capacityArbitrary,
  createMembers,
  createSeededRandomBytes,
  createTestCommitment,
  roundHash,
  roundId,
} from '../test/round-fixture'
import { listRecipientKeys, recoverOwnCapacity, verifyCommitment } from './commitment'
import { sumReceivedShares } from './commitment-set'
import { signDocument } from './signatures'

const members = createMembers(3)
const [author, ...otherMembers] = members
const commitment = createTestCommitment(author, otherMembers)

function signCommitmentAgain(overrides) {
  return signDocument({ ...commitment, ...overrides, signature: undefined }, author)
}

describe('createCommitment', () => {
  it.each([
    ['omit', otherMembers],
    ['include', members],
  ])('addresses the author once when the recipients %s the author', (_, recipients) => {
    expect(listRecipientKeys(createTestCommitment(author, recipients))).toEqual(
      members.map((member) => member.publicKey).sort(),
    )
  })

  it('sends another member a share that does not depend on the capacity', () => {
    const [{ publicKey, shareKeys }] = otherMembers
    const [firstShare, secondShare] = [0, 500_00].map((money) => {
      const capacity = { money, days: 0, room: false }
      return sumReceivedShares(
        [createTestCommitment(author, members, { capacity })],
        publicKey,
        shareKeys,
      )!
    })

    expect(firstShare.money).toBe(secondShare.money)
  })

  it('generates fresh shares for a recommit', () => {
    const generateRandomBytes = createSeededRandomBytes(1)
    const [firstShare, secondShare] = [1, 2].map(() => {
      const commitments = [createTestCommitment(author, members, { generateRandomBytes })]
      return sumReceivedShares(commitments, author.publicKey, author.shareKeys)
    })

    expect(firstShare).not.toEqual(secondShare)
  })

  it('throws if a recipient has no share key', () => {
    expect(() => createTestCommitment(author, members, { shareKeys: {} })).toThrow(
      'shareKeys has no entry',
    )
  })
})

describe('verifyCommitment', () => {
  const ownShare = commitment.shares.find((share) => share.toMemberKey === author.publicKey)

  it('accepts a commitment for the round', () => {
    expect(verifyCommitment(commitment, { roundId, roundHash })).toBe(true)
  })

  it('rejects a commitment that was changed after signing', () => {
    expect(verifyCommitment({ ...commitment, shares: [ownShare] }, { roundId, roundHash })).toBe(
      false,
    )
  })

  it.each([
    ['another round ID', { roundId: '00000000-0000-4000-8000-000000000000' }],
    ['another round hash', { roundHash: '0'.repeat(64) }],
    ['a duplicate recipient', { shares: [...commitment.shares, ownShare] }],
    [
      'no share for its author',
      { shares: commitment.shares.filter((share) => share !== ownShare) },
    ],
  ])('rejects a signed commitment with %s', (_, overrides) => {
    expect(verifyCommitment(signCommitmentAgain(overrides), { roundId, roundHash })).toBe(false)
  })
})

describe('recoverOwnCapacity', () => {
  it('returns the committed capacity', () => {
    fc.assert(
      fc.property(capacityArbitrary, fc.subarray(otherMembers), (capacity, recipients) => {
        const ownCommitment = createTestCommitment(author, recipients, { capacity })

        expect(recoverOwnCapacity(ownCommitment, author.shareKeys)).toEqual(capacity)
      }),
      { seed: 1 },
    )
  })

  it("returns null with another member's share keys", () => {
    expect(recoverOwnCapacity(commitment, otherMembers[0].shareKeys)).toBeNull()
  })
})
