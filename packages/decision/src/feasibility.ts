import { calculateCosts } from './costs'
import { divideRoundingUp } from './integer-division'
import type { CareOption, OptionCostInputs, Totals } from './types'

const INFEASIBILITY_REASONS = ['money', 'days', 'room'] as const
export type InfeasibilityReason = (typeof INFEASIBILITY_REASONS)[number]

/** What `totals` lack: minor units over the whole period, days per month, and rooms. */
export type Shortfall = Record<InfeasibilityReason, number>

export function calculateShortfall(
  option: CareOption,
  totals: Totals,
  periodMonths: number,
): Shortfall {
  const availableMoney = Number(BigInt(totals.money) * BigInt(periodMonths))
  return {
    money: Math.max(0, calculateCosts(option, periodMonths).totalCost - availableMoney),
    days: Math.max(0, option.presenceDays - totals.days),
    room: option.roomNeeded && totals.rooms === 0 ? 1 : 0,
  }
}

/** Returns an empty array for a feasible option. */
export function findInfeasibilityReasons(
  option: CareOption,
  totals: Totals,
  periodMonths: number,
): InfeasibilityReason[] {
  const shortfall = calculateShortfall(option, totals, periodMonths)
  return INFEASIBILITY_REASONS.filter((reason) => shortfall[reason] > 0)
}

/**
 * Returns how many months `totals.money` takes to cover `option.upfront` on top of the running
 * cost. Returns null if the first month covers it, or if the running cost leaves no surplus.
 */
export function calculateUpfrontMonthCount(
  option: OptionCostInputs,
  totals: Totals,
): number | null {
  const { firstMonthCost, laterMonthCost } = calculateCosts(option, 1)
  const monthlySurplus = totals.money - laterMonthCost
  if (firstMonthCost <= totals.money || monthlySurplus <= 0) return null
  return Number(divideRoundingUp(BigInt(option.upfront), BigInt(monthlySurplus)))
}
