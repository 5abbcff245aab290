import { describe, expect, it } from 'vitest'
import vectors from '../../../server/test/protocol-vectors.json'
import { calculateSafetyCode } from './members'

const { members, roundHash, safetyCode } = vectors

describe('calculateSafetyCode', () => {
  it('does not depend on the order of the members', () => {
    expect(calculateSafetyCode(roundHash, members.toReversed())).toBe(safetyCode)
  })

  it('changes when a member is hidden', () => {
    expect(calculateSafetyCode(roundHash, members.slice(1))).not.toBe(safetyCode)
  })

  it('changes when a member is renamed', () => {
    expect(
      calculateSafetyCode(roundHash, members.with(0, { ...members[0], displayName: 'Sam' })),
    ).not.toBe(safetyCode)
  })
})
