/** Amounts are integer minor units of the decision's currency. */
export interface OptionCostInputs {
  upfront: number
  monthly: number
  travelMonthly: number
  foodStayMonthly: number
  presenceDays: number
  lostEarningsPerDay: number
}

export interface CareOption extends OptionCostInputs {
  id: string
  name: string
  roomNeeded: boolean
  position: number
}

/** What one member declares: minor units and days per month, and whether they offer a room. */
export interface Capacity {
  money: number
  days: number
  room: boolean
}

/** The sum of every committed member's capacity. */
export interface Totals {
  money: number
  days: number
  rooms: number
}
