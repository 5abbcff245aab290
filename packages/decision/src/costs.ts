import type { OptionCostInputs } from './types'

export interface Costs {
  firstMonthCost: number
  laterMonthCost: number
  totalCost: number
}

export const COST_COMPONENTS = ['monthly', 'travel', 'foodStay', 'lostEarnings', 'upfront'] as const
export type CostComponent = (typeof COST_COMPONENTS)[number]

/** The largest `totalCost` is about 2.1e15, so each result converts to a number exactly. */
export function calculateCosts(option: OptionCostInputs, periodMonths: number): Costs {
  const upfront = BigInt(option.upfront)
  const runningCost =
    BigInt(option.monthly) +
    BigInt(option.travelMonthly) +
    BigInt(option.foodStayMonthly) +
    calculateMonthlyLostEarnings(option)

  return {
    firstMonthCost: Number(upfront + runningCost),
    laterMonthCost: Number(runningCost),
    totalCost: Number(upfront + runningCost * BigInt(periodMonths)),
  }
}

/** Splits `totalCost` into its components, each summed over `periodMonths`. */
export function calculateCostComponents(
  option: OptionCostInputs,
  periodMonths: number,
): Record<CostComponent, number> {
  const monthCount = BigInt(periodMonths)
  return {
    monthly: Number(BigInt(option.monthly) * monthCount),
    travel: Number(BigInt(option.travelMonthly) * monthCount),
    foodStay: Number(BigInt(option.foodStayMonthly) * monthCount),
    lostEarnings: Number(calculateMonthlyLostEarnings(option) * monthCount),
    upfront: option.upfront,
  }
}

function calculateMonthlyLostEarnings(option: OptionCostInputs): bigint {
  return BigInt(option.presenceDays) * BigInt(option.lostEarningsPerDay)
}
