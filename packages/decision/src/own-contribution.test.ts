import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { createOption } from '../test/option-fixture'
import { calculateCosts } from './costs'
import { findInfeasibilityReasons } from './feasibility'
import { calculateOwnContribution } from './own-contribution'

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0)

const amountArbitrary = fc.oneof(fc.nat(20), fc.nat(5000_00), fc.nat(999_999_999_999))
const roundArbitrary = fc
  .record({
    capacities: fc.array(fc.record({ money: amountArbitrary, days: fc.nat(31) }), {
      minLength: 2,
      maxLength: 30,
    }),
    option: fc
      .record({ upfront: amountArbitrary, monthly: amountArbitrary, presenceDays: fc.nat(31) })
      .map(createOption),
    periodMonths: fc.integer({ min: 1, max: 60 }),
  })
  .map((round) => ({
    ...round,
    totals: {
      money: sumValues(round.capacities.map((capacity) => capacity.money)),
      days: sumValues(round.capacities.map((capacity) => capacity.days)),
    },
  }))
const feasibleRoundArbitrary = roundArbitrary.filter(
  ({ option, totals, periodMonths }) =>
    findInfeasibilityReasons(option, totals, periodMonths).length === 0,
)
const propertyOptions = { seed: 1, numRuns: 500 }

function calculateContributions(round) {
  return round.capacities.map((capacity) => ({
    capacity,
    ...calculateOwnContribution({ ...round, capacity }),
  }))
}

function calculateYearlyContribution({ capacity, totals, option }) {
  return calculateOwnContribution({
    capacity: { money: 0, days: 0, room: false, ...capacity },
    totals: { money: 0, days: 0, rooms: 0, ...totals },
    option: createOption(option),
    periodMonths: 12,
  })
}

describe('calculateOwnContribution', () => {
  it('pays the upfront share from spare capacity, earliest month first', () => {
    expect(
      calculateYearlyContribution({
        capacity: { money: 200_00 },
        totals: { money: 1000_00 },
        option: { upfront: 5000_00, monthly: 500_00 },
      }),
    ).toMatchObject({
      monthlyShare: 100_00,
      upfrontShare: 1000_00,
      monthlyPayments: [...Array(10).fill(200_00), 100_00, 100_00],
    })
  })

  it('rounds a share down', () => {
    const inputs = {
      capacity: { money: 200_00 },
      totals: { money: 300_00 },
      option: { monthly: 100_00 },
    }

    expect(calculateYearlyContribution(inputs).monthlyShare).toBe(66_66)
  })

  it('is exact when the product exceeds the safe integer range', () => {
    const inputs = {
      capacity: { money: 3_000_001_00 },
      totals: { money: 6_000_002_00 },
      option: { monthly: 5_000_001_00 },
    }

    expect(calculateYearlyContribution(inputs).monthlyShare).toBe(2_500_000_50)
  })

  it("assigns at most the whole cost when the total is below the member's capacity", () => {
    const inputs = {
      capacity: { money: 500_00 },
      totals: { money: 100_00 },
      option: { monthly: 80_00 },
    }

    expect(calculateYearlyContribution(inputs).monthlyShare).toBe(80_00)
  })

  it('spreads the remainder of the days over the months', () => {
    const inputs = { capacity: { days: 1 }, totals: { days: 3 }, option: { presenceDays: 2 } }

    expect(calculateYearlyContribution(inputs)).toMatchObject({ daysPerMonth: 0, extraDayCount: 8 })
  })

  it('assigns nothing when the group totals are zero', () => {
    expect(calculateYearlyContribution({})).toEqual({
      monthlyShare: 0,
      upfrontShare: 0,
      monthlyPayments: Array(12).fill(0),
      daysPerMonth: 0,
      extraDayCount: 0,
    })
  })

  it("never makes a month's payment exceed the declared money", () => {
    fc.assert(
      fc.property(roundArbitrary, (round) => {
        for (const { capacity, monthlyPayments } of calculateContributions(round)) {
          expect(Math.max(...monthlyPayments)).toBeLessThanOrEqual(capacity.money)
        }
      }),
      propertyOptions,
    )
  })

  it("never makes a month's days exceed the declared days", () => {
    fc.assert(
      fc.property(roundArbitrary, (round) => {
        for (const { capacity, daysPerMonth, extraDayCount } of calculateContributions(round)) {
          const maxDayCount = daysPerMonth + Math.ceil(extraDayCount / round.periodMonths)
          expect(maxDayCount).toBeLessThanOrEqual(capacity.days)
        }
      }),
      propertyOptions,
    )
  })

  it("covers a feasible option's cost, apart from rounding each share down", () => {
    fc.assert(
      fc.property(feasibleRoundArbitrary, (round) => {
        const payments = calculateContributions(round).flatMap(
          ({ monthlyPayments }) => monthlyPayments,
        )
        const unassignedCost =
          calculateCosts(round.option, round.periodMonths).totalCost - sumValues(payments)

        expect(unassignedCost).toBeGreaterThanOrEqual(0)
        expect(unassignedCost).toBeLessThan(round.capacities.length * (round.periodMonths + 1))
      }),
      propertyOptions,
    )
  })

  it("covers all of a feasible option's presence days", () => {
    fc.assert(
      fc.property(feasibleRoundArbitrary, (round) => {
        const dayCounts = calculateContributions(round).map(
          ({ daysPerMonth, extraDayCount }) => daysPerMonth * round.periodMonths + extraDayCount,
        )

        expect(sumValues(dayCounts)).toBeGreaterThanOrEqual(
          round.option.presenceDays * round.periodMonths,
        )
      }),
      propertyOptions,
    )
  })
})
