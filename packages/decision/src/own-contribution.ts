import { calculateCosts } from './costs'
import { divideRoundingUp } from './integer-division'
import type { Capacity, OptionCostInputs, Totals } from './types'

export interface OwnContribution {
  /** The member's share of the running cost. */
  monthlyShare: number
  upfrontShare: number
  /** One payment per month, each at most `capacity.money`. */
  monthlyPayments: number[]
  daysPerMonth: number
  /** The number of months that take one day more than `daysPerMonth`. */
  extraDayCount: number
}

interface ContributionInputs {
  capacity: Capacity
  totals: Totals
  option: OptionCostInputs
  periodMonths: number
}

type MoneyContribution = Pick<OwnContribution, 'monthlyShare' | 'upfrontShare' | 'monthlyPayments'>
type DayContribution = Pick<OwnContribution, 'daysPerMonth' | 'extraDayCount'>

export function calculateOwnContribution(inputs: ContributionInputs): OwnContribution {
  return { ...calculateMoneyContribution(inputs), ...calculateDayContribution(inputs) }
}

function calculateMoneyContribution(inputs: ContributionInputs): MoneyContribution {
  const { capacity, totals, option, periodMonths } = inputs
  const { laterMonthCost } = calculateCosts(option, periodMonths)
  const monthlyShare = Math.min(
    capacity.money,
    calculateProportionalShare(laterMonthCost, capacity.money, totals.money),
  )
  const upfrontShare = calculateProportionalShare(option.upfront, capacity.money, totals.money)

  // The upfront share fills the capacity that monthlyShare leaves, earliest month first.
  const monthlyPayments: number[] = []
  let unpaidUpfrontShare = upfrontShare
  for (let monthIndex = 0; monthIndex < periodMonths; monthIndex++) {
    const installment = Math.min(unpaidUpfrontShare, capacity.money - monthlyShare)
    monthlyPayments.push(monthlyShare + installment)
    unpaidUpfrontShare -= installment
  }

  return { monthlyShare, upfrontShare, monthlyPayments }
}

function calculateDayContribution(inputs: ContributionInputs): DayContribution {
  const { capacity, totals, option, periodMonths } = inputs
  if (totals.days === 0) return { daysPerMonth: 0, extraDayCount: 0 }
  if (option.presenceDays >= totals.days) return { daysPerMonth: capacity.days, extraDayCount: 0 }

  const monthlyRemainder = (capacity.days * option.presenceDays) % totals.days
  const periodRemainder = BigInt(monthlyRemainder * periodMonths)
  return {
    daysPerMonth: calculateProportionalShare(option.presenceDays, capacity.days, totals.days),
    extraDayCount: Number(divideRoundingUp(periodRemainder, BigInt(totals.days))),
  }
}

/** Returns floor(required * ownCapacity / groupCapacity), or 0 if `groupCapacity` is 0. */
function calculateProportionalShare(
  required: number,
  ownCapacity: number,
  groupCapacity: number,
): number {
  if (groupCapacity === 0) return 0
  // A dishonest member's shares can lower the total below one honest member's capacity.
  if (ownCapacity > groupCapacity) return required
  return Number((BigInt(required) * BigInt(ownCapacity)) / BigInt(groupCapacity))
}
