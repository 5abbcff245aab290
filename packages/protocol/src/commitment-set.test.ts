import { describe, expect, it } from 'vitest'
import { createMembers, createTestCommitment } from '../test/round-fixture'
import { findCommitmentSetFailure, hashCommitmentSet, sumReceivedShares } from './commitment-set'

const members = createMembers(3)
const [firstMember, secondMember, thirdMember] = members
const commitments = members.map((member, index) =>
  createTestCommitment(member, members.slice(0, index)),
)

describe('findCommitmentSetFailure', () => {
  it('accepts, for each member, commitments addressed to the earlier committers', () => {
    const failures = members.map(({ publicKey }) =>
      findCommitmentSetFailure(commitments, publicKey),
    )

    expect(failures).toEqual([null, null, null])
  })

  it("rejects a set with only the member's own commitment", () => {
    expect(findCommitmentSetFailure(commitments.slice(0, 1), firstMember.publicKey)).toBe(
      'missing_commitment',
    )
  })

  it("rejects a set without the member's own commitment", () => {
    expect(findCommitmentSetFailure(commitments.slice(0, 2), thirdMember.publicKey)).toBe(
      'missing_commitment',
    )
  })

  it("rejects a set without a recipient's commitment", () => {
    expect(findCommitmentSetFailure(commitments.slice(1), thirdMember.publicKey)).toBe(
      'missing_commitment',
    )
  })

  it('rejects a set that repeats a member', () => {
    const paddedCommitments = [commitments[0], commitments[1], commitments[1]]

    expect(findCommitmentSetFailure(paddedCommitments, firstMember.publicKey)).toBe(
      'invalid_commitment',
    )
  })

  it('rejects a set in which no share passed between the member and another', () => {
    const isolatedCommitment = createTestCommitment(thirdMember, [secondMember])

    expect(
      findCommitmentSetFailure(
        [...commitments.slice(0, 2), isolatedCommitment],
        firstMember.publicKey,
      ),
    ).toBe('invalid_commitment')
  })
})

describe('hashCommitmentSet', () => {
  it('does not depend on the order of the commitments', () => {
    expect(hashCommitmentSet([...commitments].reverse())).toBe(hashCommitmentSet(commitments))
  })

  it('changes when a member recommits', () => {
    const recommitment = createTestCommitment(firstMember, members)

    expect(hashCommitmentSet([recommitment, ...commitments.slice(1)])).not.toBe(
      hashCommitmentSet(commitments),
    )
  })
})

describe('sumReceivedShares', () => {
  it('returns null if one share was encrypted under the wrong key', () => {
    const corruptCommitment = createTestCommitment(secondMember, [firstMember], {
      shareKeys: thirdMember.shareKeys,
    })

    expect(
      sumReceivedShares(
        [commitments[0], corruptCommitment],
        firstMember.publicKey,
        firstMember.shareKeys,
      ),
    ).toBeNull()
  })
})
