import { describe, expect, it } from 'vitest'
import { calculateCostComponents, calculateCosts } from './costs'

const option = {
  upfront: 1000_00,
  monthly: 500_00,
  travelMonthly: 50_00,
  foodStayMonthly: 30_00,
  presenceDays: 4,
  lostEarningsPerDay: 100_00,
}

describe('calculateCosts', () => {
  it('adds lost earnings for each presence day to the running cost', () => {
    expect(calculateCosts(option, 12).laterMonthCost).toBe(980_00)
  })

  it('adds the upfront cost to the first month', () => {
    expect(calculateCosts(option, 12).firstMonthCost).toBe(1980_00)
  })

  it('counts the upfront cost once in the total', () => {
    expect(calculateCosts(option, 12).totalCost).toBe(12760_00)
  })

  it('is exact at the largest amounts and the longest period', () => {
    const amount = 999_999_999_999
    const largestOption = {
      upfront: amount,
      monthly: amount,
      travelMonthly: amount,
      foodStayMonthly: amount,
      presenceDays: 31,
      lostEarningsPerDay: amount,
    }

    expect(calculateCosts(largestOption, 60).totalCost).toBe(2_040_999_999_997_959)
  })
})

describe('calculateCostComponents', () => {
  it('sums each component over the period', () => {
    expect(calculateCostComponents(option, 12)).toEqual({
      monthly: 6000_00,
      travel: 600_00,
      foodStay: 360_00,
      lostEarnings: 4800_00,
      upfront: 1000_00,
    })
  })
})
