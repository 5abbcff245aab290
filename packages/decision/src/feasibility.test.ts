import { describe, expect, it } from 'vitest'
import { createOption } from '../test/option-fixture'
import {
  calculateShortfall,
  calculateUpfrontMonthCount,
  findInfeasibilityReasons,
} from './feasibility'

const option = createOption({
  upfront: 1200_00,
  monthly: 900_00,
  presenceDays: 10,
  roomNeeded: true,
})
const exactTotals = { money: 1000_00, days: 10, rooms: 1 }

describe('findInfeasibilityReasons', () => {
  it('finds none when the totals exactly cover the option', () => {
    expect(findInfeasibilityReasons(option, exactTotals, 12)).toEqual([])
  })

  it.each([
    ['money', { money: 999_99 }],
    ['days', { days: 9 }],
    ['room', { rooms: 0 }],
  ])('finds %s when that total is one unit short', (reason, overrides) => {
    expect(findInfeasibilityReasons(option, { ...exactTotals, ...overrides }, 12)).toEqual([reason])
  })

  it('lists the reasons in the order money, days, room', () => {
    expect(findInfeasibilityReasons(option, { money: 0, days: 0, rooms: 0 }, 12)).toEqual([
      'money',
      'days',
      'room',
    ])
  })

  it('finds none for an option that needs nothing', () => {
    expect(findInfeasibilityReasons(createOption(), { money: 0, days: 0, rooms: 0 }, 12)).toEqual(
      [],
    )
  })
})

describe('calculateShortfall', () => {
  it('measures money over the period and days per month', () => {
    expect(calculateShortfall(option, { money: 950_00, days: 7, rooms: 0 }, 12)).toEqual({
      money: 600_00,
      days: 3,
      room: 1,
    })
  })

  it('is zero for a surplus', () => {
    expect(calculateShortfall(option, { money: 2000_00, days: 20, rooms: 2 }, 12)).toEqual({
      money: 0,
      days: 0,
      room: 0,
    })
  })
})

describe('calculateUpfrontMonthCount', () => {
  it.each([
    [5000_00, 10],
    [5000_01, 11],
  ])('spreads an upfront cost of %i over %i months of surplus', (upfront, expectedMonthCount) => {
    expect(
      calculateUpfrontMonthCount(createOption({ upfront, monthly: 500_00 }), exactTotals),
    ).toBe(expectedMonthCount)
  })

  it('returns null when the first month covers the upfront cost', () => {
    expect(
      calculateUpfrontMonthCount(createOption({ upfront: 500_00, monthly: 500_00 }), exactTotals),
    ).toBeNull()
  })

  it('returns null when the running cost leaves no surplus', () => {
    expect(
      calculateUpfrontMonthCount(createOption({ upfront: 1, monthly: 1000_00 }), exactTotals),
    ).toBeNull()
  })
})
