import fc from 'fast-check'
import { describe, expect, it, vi } from 'vitest'
import { capacityArbitrary, createSeededRandomBytes } from '../test/round-fixture'
import { calculateBalancingShare, generateRandomShare, sumShares } from './shares'

function generateShares(shareCount, seed) {
  const generateRandomBytes = createSeededRandomBytes(seed)
  return Array.from({ length: shareCount }, () => generateRandomShare(generateRandomBytes))
}

describe('calculateBalancingShare', () => {
  it('makes the shares sum to the capacity', () => {
    fc.assert(
      fc.property(capacityArbitrary, fc.nat(29), fc.nat(), (capacity, shareCount, seed) => {
        const randomShares = generateShares(shareCount, seed)

        expect(
          sumShares([...randomShares, calculateBalancingShare(capacity, randomShares)]),
        ).toEqual({
          money: BigInt(capacity.money),
          days: BigInt(capacity.days),
          room: capacity.room ? 1n : 0n,
        })
      }),
      { seed: 1, numRuns: 500 },
    )
  })

  it.each([{ money: -1 }, { money: 1e12 }, { money: 0.5 }, { days: -1 }, { days: 32 }])(
    'throws for the capacity %o',
    (overrides) => {
      const capacity = { money: 0, days: 0, room: false, ...overrides }

      expect(() => calculateBalancingShare(capacity, [])).toThrow(RangeError)
    },
  )
})

describe('generateRandomShare', () => {
  it('sets each of the 61 bits in about half of the elements', () => {
    const elements = generateShares(2000, 1).flatMap(Object.values)

    for (let bitIndex = 0n; bitIndex < 61n; bitIndex++) {
      const setBitCount = elements.filter((element) => (element >> bitIndex) & 1n).length
      expect(setBitCount / elements.length).toBeCloseTo(0.5, 1)
    }
  })

  it('samples again when the random bits equal the modulus', () => {
    const generateRandomBytes = vi
      .fn(() => Uint8Array.of(0, 0, 0, 0, 0, 0, 0, 7))
      .mockReturnValueOnce(new Uint8Array(8).fill(0xff))

    expect(generateRandomShare(generateRandomBytes).money).toBe(7n)
  })
})
